export { ConversationsScreen as default } from '@/features/chat';
