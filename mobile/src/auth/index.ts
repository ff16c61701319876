export {
  accessToken,
  beginSession,
  currentUser,
  resumeSession,
  signOut,
  updateUser,
  wasSignedOutByServer,
  wipeSession,
} from './session';
export { SignedIn, useOptionalUser, useUser } from './SignedIn';
export { useFreshUser } from './useFreshUser';
