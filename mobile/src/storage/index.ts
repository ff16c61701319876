export { wipePictures } from './pictures';
export { refreshTokenStore } from './refreshToken';
export {
  accountStore,
  cacheStore,
  draftStore,
  openStoresFor,
  outboxStore,
  wipeStores,
  type MemberStore,
} from './stores';
