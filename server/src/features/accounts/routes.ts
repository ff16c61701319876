import { accountRoutes as routes, DONE } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { Refusal } from '../../errors';
import { handle, type Endpoint } from '../../http/endpoint';
import { identifySource } from './deviceCookie';
import { changeEmail, confirmEmail, resendConfirmationCode } from './email';
import { correctOwnName } from './names';
import { changePassword, resetPassword, type BirthDateReader } from './passwords';
import { mailResetCode } from './resetCodes';
import { refreshSession, signOut } from './sessions';
import { signIn, signUp } from './signIn';
import { readUser, saveNotifications, savePushToken } from './user';

export const endpointsWith = (readBirthDates: BirthDateReader): Endpoint[] => [
  handle(routes.health, async ({ ctx }) => {
    await ctx.db.execute(sql`select 1`).catch(() => {
      throw new Refusal('unavailable', 'The database is not answering.');
    });
    return DONE;
  }),
  handle(routes.service, ({ ctx }) => ({
    supportContact: ctx.config.SUPPORT_CONTACT ?? null,
    canSendMail: ctx.mailer !== null,
  })),
  handle(routes.signUp, ({ ctx, body, reply }) => signUp(ctx, body, identifySource(reply))),
  handle(routes.signIn, ({ ctx, body, reply }) => signIn(ctx, body, identifySource(reply))),
  handle(routes.refresh, ({ ctx, body, reply }) => refreshSession(ctx, body.refreshToken, identifySource(reply))),
  handle(routes.signOut, ({ ctx, body }) => signOut(ctx, body.refreshToken).then(() => DONE)),
  handle(routes.forgotPassword, ({ ctx, body, reply }) =>
    mailResetCode(ctx, body.email, identifySource(reply)).then(() => DONE),
  ),
  handle(routes.resetPassword, ({ ctx, body, reply }) =>
    resetPassword(ctx, body, identifySource(reply), readBirthDates),
  ),
  handle(routes.me, ({ ctx, caller }) => readUser(ctx, caller.id)),
  handle(routes.correctName, ({ ctx, caller, body }) => correctOwnName(ctx, caller.id, body)),
  handle(routes.changeEmail, ({ ctx, caller, body }) => changeEmail(ctx, caller.id, body)),
  handle(routes.resendEmailCode, ({ ctx, caller }) => resendConfirmationCode(ctx, caller.id).then(() => DONE)),
  handle(routes.confirmEmail, ({ ctx, caller, body }) => confirmEmail(ctx, caller.id, body.code)),
  handle(routes.changePassword, ({ ctx, caller, body }) => changePassword(ctx, caller, body).then(() => DONE)),
  handle(routes.saveNotifications, ({ ctx, caller, body }) => saveNotifications(ctx, caller.id, body)),
  handle(routes.savePushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx, caller.id, body.pushToken).then(() => DONE),
  ),
];
