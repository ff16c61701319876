import { router, type Href } from 'expo-router';
import { useOpenChat } from '@/features/chat';

/** Opens a screen whose path the server gave. */
export function useOpenScreen(): (screen: string) => void {
  const openChat = useOpenChat();
  return (screen) => {
    const chatId = /^\/chat\/([^/]+)$/.exec(screen)?.[1];
    if (chatId) openChat(chatId);
    else router.navigate(screen as Href);
  };
}
