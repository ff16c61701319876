export { ConversationsScreen } from './ConversationsScreen';
export function useChatSync(): void {}
export const useUnreadTotal = (): number => 0;
