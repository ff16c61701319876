import type { Feature } from '../../feature';
import { destroyDueImages } from './images';
import { endpoints } from './routes';

export { readVerifications, sealDetails, rejectionCount } from './records';
export { destroyIdentityImages } from './status';

export const verificationFeature: Feature = {
  endpoints,
  jobs: [{ name: 'identity-images', schedule: '*/5 * * * *', run: destroyDueImages }],
};
