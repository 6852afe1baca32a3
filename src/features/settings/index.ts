export { LicensesScreen } from './licenses-screen';
export { SettingsScreen } from './settings-screen';
export { TrustedServersScreen } from './trusted-servers-screen';
