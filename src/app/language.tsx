export { LanguageScreen as default } from '../companion/features/settings/language-screen';
