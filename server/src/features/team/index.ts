import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { readAgent } from './agent';
export { followProfileFinance, syncBrokerRequest } from './followMember';

export const teamFeature: Feature = { endpoints, memberData };
