export { EditProfileScreen } from './EditProfileScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { ProfileScreen } from './ProfileScreen';
export { useProfile, useSaveProfile, useSetPaused } from './useProfile';
