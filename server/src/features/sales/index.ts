import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { acceptOffer } from './accepting';
export { tickStep } from './steps';

export const salesFeature: Feature = { endpoints, memberData };
