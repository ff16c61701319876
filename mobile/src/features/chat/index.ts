export { ChatOfferScreen } from './ChatOfferScreen';
export { ChatScreen } from './ChatScreen';
export { ConversationsScreen } from './ConversationsScreen';
export { useLeaveForChat } from './standIn';
export { useChatSync, useUnreadTotal } from './useInbox';
export { useChatSummary, useSendText, useUnsentCount } from './useThread';
