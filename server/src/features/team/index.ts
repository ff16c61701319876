import type { Feature } from '../../feature';

export { closeOpenRequests, syncBrokerRequest } from './followMember';

export const teamFeature: Feature = { endpoints: [] };
