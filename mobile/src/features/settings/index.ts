export { ChangePasswordScreen } from './ChangePasswordScreen';
export { confirmSignOut } from './confirmSignOut';
export { SettingsScreen } from './SettingsScreen';
