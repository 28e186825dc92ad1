export { PhraseScreen as default } from '../../companion/features/phrase/phrase-screen';
