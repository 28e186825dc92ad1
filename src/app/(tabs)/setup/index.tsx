export { SetupScreen as default } from '../../../companion/features/setup/setup-screen';
