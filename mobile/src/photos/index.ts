export { copyForUpload, discardPhoto } from './forUpload';
export { isPicking, recoverInterruptedPick } from './interruptedPick';
export { choosePhotos, readyToUpload, takePhoto, type PickedPhoto } from './pick';
