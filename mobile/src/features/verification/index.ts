export { resumeIdentityForm } from './recoveredPhotos';
export { VERIFICATION_LOOKS, VerificationTag } from './VerificationTag';
export { VerifyScreen } from './VerifyScreen';
export { TYPICAL_BIRTH_DATE } from './IdentityForm';
