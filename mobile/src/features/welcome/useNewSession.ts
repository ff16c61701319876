import { accountRoutes, type SignedIn } from '@movematch/domain';
import { useState } from 'react';
import { request, trueOutcomeOf } from '@/api';
import { beginSession } from '@/auth';

interface Credentials {
  email: string;
  password: string;
}

/** For a call that sets a password and signs in. If its reply is lost, signing in shows whether it worked. */
export function useNewSession<Body extends Credentials>(
  send: (body: Body) => Promise<SignedIn>,
): (body: Body) => Promise<void> {
  const [attempt] = useState(() =>
    trueOutcomeOf(send, ({ email, password }) => request(accountRoutes.signIn, { body: { email, password } })),
  );
  return async (body) => beginSession(await attempt(body));
}
