import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { toShareRow } from './shares';
export { changeDetails, holdAddress, readSharedAddress, releaseAddress } from './sharing';

export const detailsFeature: Feature = { endpoints, memberData };
