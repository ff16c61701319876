import { accountRoutes as routes, DONE } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { Refusal } from '../../errors';
import { handle } from '../../http/endpoint';
import { changePassword, mailResetCode, resetPassword } from './passwords';
import { refreshSession, signOut } from './sessions';
import { signIn, signUp } from './signIn';
import { readUser, saveNotifications, savePushToken } from './user';

export const endpoints = [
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
  handle(routes.signUp, ({ ctx, body, ip }) => signUp(ctx, body, ip)),
  handle(routes.signIn, ({ ctx, body, ip }) => signIn(ctx, body, ip)),
  handle(routes.refresh, ({ ctx, body }) => refreshSession(ctx, body.refreshToken)),
  handle(routes.signOut, ({ ctx, body }) => signOut(ctx, body.refreshToken).then(() => DONE)),
  handle(routes.forgotPassword, ({ ctx, body, ip }) => mailResetCode(ctx, body.email, ip).then(() => DONE)),
  handle(routes.resetPassword, ({ ctx, body, ip }) => resetPassword(ctx, body, ip)),
  handle(routes.me, ({ ctx, caller }) => readUser(ctx, caller.id)),
  handle(routes.changePassword, ({ ctx, caller, body }) => changePassword(ctx, caller, body).then(() => DONE)),
  handle(routes.saveNotifications, ({ ctx, caller, body }) => saveNotifications(ctx, caller.id, body)),
  handle(routes.savePushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx, caller.id, body.pushToken).then(() => DONE),
  ),
];
