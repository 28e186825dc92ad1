export { UnknownWordsScreen as default } from '../../../companion/features/unknown-words/unknown-words-screen';
