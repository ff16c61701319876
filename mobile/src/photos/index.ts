export { copyForUpload, discardPhoto } from './forUpload';
export { choosePhotos, takePhoto, type PickedPhoto } from './pick';
