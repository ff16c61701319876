import type { Feature } from '../../feature';

export { actInConversation, requireParticipant, type ChatWork, type JoinedConversation } from './access';
export { appendMessage } from './append';
export { markBlocked, openConversation } from './lifecycle';
export { readLatestMessages } from './messages';

export const chatFeature: Feature = { endpoints: [] };
