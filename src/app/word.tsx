export { WordScreen as default } from '../companion/features/word/word-screen';
