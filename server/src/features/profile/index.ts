import type { Feature } from '../../feature';
import { endpoints } from './routes';
import { followSuburbFile } from './suburbs';

export { loadPublicHomes, toPublicProperty, type HomeRow } from './homes';
export { destroyPhotos, storePhoto } from './photos';
export { memberToday, readProfile } from './read';
export { saveProfile, setFinanceMode } from './save';
export { storeSuburbs } from './suburbs';

export const profileFeature: Feature = {
  endpoints,
  start: (ctx) => followSuburbFile(ctx).then(() => undefined),
};
