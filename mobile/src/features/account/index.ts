export { EmailRow, NameRow } from './AccountRows';
export { ChangeEmailScreen } from './ChangeEmailScreen';
export { ConfirmEmailPrompt } from './ConfirmEmailPrompt';
export { ConfirmEmailScreen } from './ConfirmEmailScreen';
export { NameFields } from './NameFields';
export { NameForm } from './NameForm';
export { NameScreen } from './NameScreen';
export { RemovedPhotoNotices } from './RemovedPhotoNotices';
