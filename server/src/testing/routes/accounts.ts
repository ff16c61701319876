import { randomUUID } from 'node:crypto';
import { accountRoutes, type ErrorCode } from '@movematch/domain';
import { confirmationCode, issueResetCode } from '../../features/accounts';
import { TEST_PASSWORD as password } from '../members';
import { sending, type Prepare, type RouteCase } from './examples';
import { EVERYONE, MEMBERS, SIGNED_IN, type Outcomes } from './outcomes';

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

const correctingName: Prepare = async (scenes) => ({
  client: await scenes.newcomer(false),
  body: { firstName: 'Corrected', lastInitial: 'C' },
});

const changingEmail: Prepare = async (scenes) => ({
  client: await scenes.newcomer(),
  body: { email: `${randomUUID()}@example.com`, password },
});

const alreadyConfirmed: Prepare = async (scenes) => {
  const client = await scenes.newcomer();
  await client.update({ emailConfirmedAt: new Date() });
  return { client };
};

const confirmingEmail: Prepare = async (scenes) => {
  const client = await scenes.newcomer();
  return { client, body: { code: confirmationCode(scenes.stage.server.ctx, client) } };
};

const forOthers = (outcome: ErrorCode): Outcomes => ({
  ...SIGNED_IN,
  unverified: outcome,
  stranger: outcome,
  admin: outcome,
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
  [accountRoutes.correctName, { ...MEMBERS, stranger: 'name_verified', admin: 'name_verified' }, correctingName],
  [accountRoutes.changeEmail, SIGNED_IN, changingEmail],
  // This server has no mail, which only the member who is already confirmed does not need.
  [accountRoutes.resendEmailCode, forOthers('mail_unavailable'), alreadyConfirmed],
  [accountRoutes.confirmEmail, forOthers('invalid_input'), confirmingEmail],
  [accountRoutes.changePassword, SIGNED_IN, changingPassword],
  [accountRoutes.saveNotifications, MEMBERS, sending({ offer: false })],
  [accountRoutes.savePushToken, MEMBERS, sending({ pushToken: 'token' })],
];
