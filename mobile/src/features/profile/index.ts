export { ProfileScreen } from './ProfileScreen';
export { OnboardingScreen } from './OnboardingScreen';
