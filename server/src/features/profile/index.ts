import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpointsWith } from './routes';
import type { FinanceFollower } from './save';
import { followSuburbFile } from './suburbs';

export { setJoinsCircles } from './circleChoice';
export { homeDetailColumns, loadPublicHomes, toPublicProperty } from './homes';
export { loadHomeSummaries } from './homeSummaries';
export { dropPhoto, listPhotos, storePhoto } from './photos';
export { hasMovedOut, isCurrentHomeOf, markHome, setProgress } from './progress';
export { memberToday, readProfile } from './read';
export { saveProfile, setFinanceMode } from './save';
export { storeSuburbs } from './suburbs';

/** The team builds on profiles, so its part in a change of finance mode is handed in. */
export function profileFeature(followFinance: FinanceFollower): Feature {
  return {
    endpoints: endpointsWith(followFinance),
    memberData,
    start: (ctx) => followSuburbFile(ctx).then(() => undefined),
  };
}
