export { discardPhoto } from './forUpload';
export { choosePhotos, takePhoto } from './pick';
