export { VerificationTag } from './VerificationTag';
export { VerifyScreen } from './VerifyScreen';
