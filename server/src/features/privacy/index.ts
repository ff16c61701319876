import type { Feature } from '../../feature';
import { memberData } from './dataExport';
import { purgeDue } from './purge';
import { endpoints } from './routes';

export { cleanUp } from './cleanUp';
export { reapplyDeletions } from './restore';

export const privacyFeature: Feature = {
  endpoints,
  memberData,
  jobs: [{ name: 'deletions', schedule: '*/5 * * * *', run: purgeDue }],
};
