export { CommentsSheet } from './components/CommentsSheet';
