export { ChangePasswordScreen } from './ChangePasswordScreen';
export { useSignOut } from './useSignOut';
export { SettingsScreen } from './SettingsScreen';
