const KEY = 'refresh-token';

/** A browser has no secure store. The server's content security policy keeps other scripts off the page. */
export const refreshTokenStore = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
