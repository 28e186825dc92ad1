export { SettingsScreen as default } from '../../../companion/features/settings/settings-screen';
