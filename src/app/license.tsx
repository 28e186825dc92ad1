export { LicenseScreen as default } from '../companion/features/licenses/license-screen';
