import { API_PREFIX, DAY_MS, type Photo } from '@movematch/domain';
import type { AppContext } from '../../context';

export type Signer = Pick<AppContext, 'clock' | 'keys'>;

const WEEK_SECONDS = (7 * DAY_MS) / 1000;

const secondsNow = ({ clock }: Signer): number => Math.floor(clock.now().getTime() / 1000);

export interface PhotoLink {
  viewer: string;
  expires: string;
  signature: string;
}

/**
 * An address names the member that it was given to, so that it can stop working for them alone. Its expiry moves once a
 * week, so it stays the same for caches and works for 7 to 14 days.
 */
export function linkPhoto(signer: Signer, id: string, viewerId: string): Photo {
  const expires = (Math.floor(secondsNow(signer) / WEEK_SECONDS) + 2) * WEEK_SECONDS;
  const signature = signer.keys.sign('photo-url', `${id}:${viewerId}:${expires}`);
  const query = `?viewer=${viewerId}&expires=${expires}&signature=${signature}`;
  return { id, url: `${API_PREFIX}/photos/${id}/full${query}`, thumbUrl: `${API_PREFIX}/photos/${id}/thumb${query}` };
}

/** How many more seconds an address works for: 0 if it has expired or is not one of ours. */
export function linkSecondsLeft(signer: Signer, id: string, { viewer, expires, signature }: PhotoLink): number {
  if (!signer.keys.isSigned('photo-url', `${id}:${viewer}:${expires}`, signature)) return 0;
  return Math.max(0, Number(expires) - secondsNow(signer));
}
