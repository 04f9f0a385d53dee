export { SuggestionsScreen } from './screens/SuggestionsScreen';
