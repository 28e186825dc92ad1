export { LicensesScreen as default } from '../companion/features/licenses/licenses-screen';
