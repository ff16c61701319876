export { ProfileScreen } from './ProfileScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { useProfile, useSaveProfile } from './useProfile';
