export { clearImageCache, removeCalendarFiles, sweepPickedPhotos, wipePictures } from './pictures';
export { refreshTokenStore } from './refreshToken';
export { saveFile } from './saveFile';
export {
  accountStore,
  cacheStore,
  draftStore,
  openStoresFor,
  outboxStore,
  photoQueueStore,
  wipeStores,
} from './stores';
export { waitingPhotos } from './waitingPhotos';
