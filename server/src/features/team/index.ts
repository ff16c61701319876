import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { closeOpenRequests, syncBrokerRequest } from './followMember';

export const teamFeature: Feature = { endpoints };
