export { InvalidLinkScreen as default } from '../companion/features/link/invalid-link-screen';
