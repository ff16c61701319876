export { ChatViewingScreen as default } from '@/features/chat';
