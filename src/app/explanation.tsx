export { ExplanationScreen as default } from '../companion/features/explanation/explanation-screen';
