export { ChatOfferScreen } from './ChatOfferScreen';
export { ChatScreen } from './ChatScreen';
export { ConversationsScreen } from './ConversationsScreen';
export { HomeThumb } from './HomeThumb';
export { useChatSync, useUnreadTotal } from './useInbox';
export { useOpenChat } from './useOpenChat';
export { useChatSummary, useUnsentCount } from './useThread';
export { ChatProposalScreen, ChatViewingScreen } from './viewingScreens';
