export { AboutScreen as default } from '../companion/features/about/about-screen';
