export { ChangePasswordScreen } from './ChangePasswordScreen';
export { useSignOut } from './useSignOut';
export { OtherMailScreen } from './NotificationRows';
export { SettingsScreen } from './SettingsScreen';
