import { accountRoutes, type AccessClaims, type SignedIn, type User } from '@movematch/domain';
import { jwtDecode } from 'jwt-decode';
import { Problem, queryClient, request, restoreSavedCache, sessionEnded, signRequestsWith } from '@/api';
import { observable } from '@/lib';
import { accountStore, openStoresFor, refreshTokenStore, waitingPhotos, wipePictures, wipeStores } from '@/storage';

const USER_KEY = 'user';
const RENEW_EARLY_MS = 30_000;

/** Undefined until the saved session has been read, and null when nobody is signed in. */
export const currentUser = observable<User | null | undefined>(undefined);

/** True while nobody is signed in because the server ended the session, rather than the member. */
export const wasSignedOutByServer = observable(false);

let access: { token: string; renewAt: number } | null = null;
let renewal: Promise<string> | null = null;
let stopSavingCache: (() => void) | null = null;

async function open(user: User): Promise<void> {
  signRequestsWith((refused) => accessToken(refused));
  // A slow reply may have been stored since the last member signed out.
  queryClient.removeQueries();
  openStoresFor(user.id);
  stopSavingCache = await restoreSavedCache();
  publish(user);
}

function publish(user: User): void {
  const text = JSON.stringify(user);
  if (text === JSON.stringify(currentUser.get())) return;
  accountStore.set(USER_KEY, text);
  currentUser.set(user);
}

/** Takes in a newer copy of the signed-in user. A reply that arrives after sign-out changes nothing. */
export function updateUser(user: User): void {
  if (currentUser.get()?.id === user.id) publish(user);
}

/** Opens on the saved member without waiting for the network. */
export async function resumeSession(): Promise<void> {
  const saved = accountStore.getString(USER_KEY);
  if (saved) return open(JSON.parse(saved) as User);
  currentUser.set(null);
  // The iOS keychain outlives the app, so a reinstall can find the last member's token there.
  await refreshTokenStore.clear();
}

/** Keeps the tokens, and returns the user with the role that the access token grants. */
async function keepTokens({ accessToken: token, refreshToken, user }: SignedIn): Promise<User> {
  const { role, iat, exp } = jwtDecode<AccessClaims>(token);
  // Counted from now, because this device's clock may not agree with the server's.
  access = { token, renewAt: Date.now() + (exp - iat) * 1000 - RENEW_EARLY_MS };
  await refreshTokenStore.write(refreshToken);
  return { ...user, role };
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  await open(await keepTokens(signedIn));
  wasSignedOutByServer.set(false);
}

/** Leaves nothing of the member on this device. Writes stop first, so that none lands after the wipe. */
export async function wipeSession({ isByServer = false } = {}): Promise<void> {
  stopSavingCache?.();
  access = null;
  wipeStores();
  wasSignedOutByServer.set(isByServer);
  currentUser.set(null);
  queryClient.clear();
  await Promise.all([refreshTokenStore.clear(), wipePictures(), waitingPhotos.clear().catch(() => undefined)]);
}

/** Works offline too: with its only token destroyed, the session on the server can never be used again. */
export async function signOut(): Promise<void> {
  const refreshToken = await refreshTokenStore.read().catch(() => null);
  await wipeSession();
  if (refreshToken) await request(accountRoutes.signOut, { body: { refreshToken } }).catch(() => undefined);
}

async function renew(): Promise<string> {
  const memberId = currentUser.get()?.id;
  const isStillSignedIn = (): boolean => memberId !== undefined && currentUser.get()?.id === memberId;
  try {
    const refreshToken = await refreshTokenStore.read();
    if (!refreshToken) throw sessionEnded();
    const signedIn = await request(accountRoutes.refresh, { body: { refreshToken } });
    if (!isStillSignedIn() || signedIn.user.id !== memberId) throw sessionEnded();
    updateUser(await keepTokens(signedIn));
    return signedIn.accessToken;
  } catch (error) {
    // Only a refusal signs out. A timeout, a server fault or a locked keychain means trying again later.
    if (error instanceof Problem && error.code === 'session_ended' && isStillSignedIn())
      await wipeSession({ isByServer: true });
    throw error;
  }
}

/** HTTP and the socket share one renewal, so a spent refresh token is never replayed. */
export async function accessToken(refused?: string): Promise<string> {
  if (access && access.token !== refused && Date.now() < access.renewAt) return access.token;
  renewal ??= renew().finally(() => (renewal = null));
  return renewal;
}
