import { addEventListener, getInitialURL, parse } from 'expo-linking';
import type { Href } from 'expo-router';
import { currentUser } from '@/auth';
import { observable } from '@/lib';

/** Where mail leads. Any other address is public, or no place to start from. */
const LINKED_SCREENS = /^(chat|property|move|circles|team|verify|edit-profile|matches|admin)(\/|$)/;

/** The screen that a link asked for while nobody was signed in. */
export const wantedScreen = observable<Href | null>(null);

function remember(url: string | null): void {
  if (!url || currentUser.get()) return;
  const { path, queryParams } = parse(url);
  if (path && LINKED_SCREENS.test(path)) wantedScreen.set({ pathname: `/${path}`, params: queryParams ?? {} } as Href);
}

/** The first link is judged once it is known whether anyone is signed in. */
export function followLinks(sessionResumed: Promise<unknown>): void {
  void Promise.all([getInitialURL(), sessionResumed]).then(([url]) => remember(url));
  addEventListener('url', ({ url }) => remember(url));
}
