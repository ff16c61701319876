export { DeletionScreen } from './DeletionScreen';
export { CreditsScreen, PrivacyScreen, TermsScreen } from './LegalScreens';
