import type { AccessClaims } from '@movematch/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Clock } from '../clock';
import type { Keys } from './keys';

const LIFETIME_SECONDS = 15 * 60;

export interface AccessTokens {
  issue(claims: Pick<AccessClaims, 'sub' | 'sid' | 'role'>): string;
  /** Null for a token that is forged, malformed or expired. */
  read(token: string): Pick<AccessClaims, 'sub' | 'sid'> | null;
}

export function createAccessTokens(keys: Keys, clock: Clock): AccessTokens {
  const key = keys.for('access');
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is checked below, against the server's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const seconds = (): number => Math.floor(clock.now().getTime() / 1000);

  return {
    issue: (claims) => sign({ ...claims, iat: seconds(), exp: seconds() + LIFETIME_SECONDS }),
    read(token) {
      try {
        const claims = verify(token) as AccessClaims;
        return claims.exp > seconds() ? claims : null;
      } catch {
        return null;
      }
    },
  };
}
