export { UpgradeScreen as default } from '../companion/features/upgrade/upgrade-screen';
