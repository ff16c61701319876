export { EditProfileScreen } from './EditProfileScreen';
export { dropOnboardingDraft, OnboardingScreen } from './OnboardingScreen';
export { queueAdditions, startPhotoQueue } from './photos/queue';
export { useUnsentPhotoCount } from './photos/useMyPhotos';
export { ProfileScreen } from './ProfileScreen';
export { useProfile, useSaveProfile, useSetPaused } from './useProfile';
