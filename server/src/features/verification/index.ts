import type { Feature } from '../../feature';
import { destroyDueImages } from './images';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { readBirthDates, readMyVerification, rejectionCount, sealDetails } from './records';
export { destroyIdentityImages } from './status';

export const verificationFeature: Feature = {
  endpoints,
  memberData,
  jobs: [{ name: 'identity-images', schedule: '*/5 * * * *', run: destroyDueImages }],
};
