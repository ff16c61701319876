import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import type { Mailer } from '../../mail';

/** Runs a step that a member is waiting for, and tells them if it fails. */
export async function withMailer(ctx: AppContext, step: (mailer: Mailer) => Promise<unknown>): Promise<void> {
  const cannotSend = new Refusal(
    'mail_unavailable',
    "We can't send email just now. Try again later, or contact support.",
  );
  if (!ctx.mailer) throw cannotSend;
  await step(ctx.mailer).catch((err: unknown) => {
    ctx.log.error({ err }, 'mail failed');
    throw cannotSend;
  });
}
