import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { closeOpenRequests, followProfileFinance, syncBrokerRequest } from './followMember';

export const teamFeature: Feature = { endpoints };
