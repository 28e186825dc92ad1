export { LinkScreen as default } from '../companion/features/link/link-screen';
