export { PrivacyScreen as default } from '../companion/features/about/privacy-screen';
