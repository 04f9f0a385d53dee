export { StoryScreen } from './screens/StoryScreen';
