import { accountRoutes, type SignedIn } from '@movematch/domain';
import { ApiClient } from '@movematch/server/testing';
import type { BrowserContextOptions } from '@playwright/test';

/** What the app keeps on a device after a real sign-in, so that a test can start past the sign-in screen. */
export async function signedInDevice(
  origin: string,
  { email, password }: { email: string; password: string },
): Promise<BrowserContextOptions['storageState']> {
  const { refreshToken, user }: SignedIn = await new ApiClient(origin).call(accountRoutes.signIn, {
    body: { email, password },
  });
  const localStorage = [
    { name: 'refresh-token', value: refreshToken },
    { name: 'account\\user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
