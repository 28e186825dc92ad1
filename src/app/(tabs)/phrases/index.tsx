export { PhrasesScreen as default } from '../../../companion/features/phrases/phrases-screen';
