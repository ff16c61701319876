import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@movematch/domain';
import { issueResetCode } from '../../features/accounts';
import { TEST_PASSWORD as password } from '../members';
import { sending, type Prepare, type RouteCase } from './examples';
import { EVERYONE, MEMBERS, SIGNED_IN } from './outcomes';

const withRefreshToken: Prepare = async ({ stage }) => ({
  body: { refreshToken: (await stage.homeowner()).refreshToken },
});

const signingUp: Prepare = () => ({
  body: { email: `${randomUUID()}@example.com`, password, firstName: 'New', lastInitial: 'N', acceptedTerms: true },
});

const resettingPassword: Prepare = async ({ stage: { server } }) => {
  const { id, email } = await server.addMember();
  return { body: { email, password, code: (await issueResetCode(server.ctx, id)).code } };
};

const changingPassword: Prepare = async (scenes) => ({
  client: await scenes.newcomer(),
  body: { currentPassword: password, newPassword: password },
});

export const accountsCases: RouteCase[] = [
  [accountRoutes.health, EVERYONE],
  [accountRoutes.service, EVERYONE],
  [accountRoutes.signUp, EVERYONE, signingUp],
  [accountRoutes.signIn, EVERYONE, ({ stage }) => ({ body: { email: stage.staff.email, password } })],
  [accountRoutes.refresh, EVERYONE, withRefreshToken],
  [accountRoutes.signOut, EVERYONE, withRefreshToken],
  [accountRoutes.forgotPassword, EVERYONE, ({ stage }) => ({ body: { email: stage.staff.email } })],
  [accountRoutes.resetPassword, EVERYONE, resettingPassword],
  [accountRoutes.me, SIGNED_IN],
  [accountRoutes.changePassword, SIGNED_IN, changingPassword],
  [accountRoutes.saveNotifications, MEMBERS, sending({ offer: false })],
  [accountRoutes.savePushToken, MEMBERS, sending({ pushToken: 'token' })],
];
