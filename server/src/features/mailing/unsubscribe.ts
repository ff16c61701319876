import { mailRoutes, NOTICE_SWITCHES, routeUrl, type NoticeSwitch, type ParsedInput } from '@movematch/domain';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { notFound } from '../../errors';
import { setNotifications } from '../accounts';

/** It never expires, since old mail stays in an inbox, and all that it can do is switch these kinds off. */
export function unsubscribePath(ctx: AppContext, id: string, kinds: NoticeSwitch[]): string {
  const switches = kinds.join('-');
  return routeUrl(mailRoutes.unsubscribe, { id, switches, signature: ctx.keys.sign('unsubscribe', id + switches) });
}

export async function unsubscribe(
  ctx: AppContext,
  { id, switches, signature }: ParsedInput<typeof mailRoutes.unsubscribe>['params'],
): Promise<{ switchedOff: NoticeSwitch[] }> {
  if (!ctx.keys.isSigned('unsubscribe', id + switches, signature)) throw notFound('link');
  const switchedOff = NOTICE_SWITCHES.filter((kind) => switches.split('-').includes(kind));
  await transact(ctx, (work) =>
    setNotifications(work, id, Object.fromEntries(switchedOff.map((kind) => [kind, false]))),
  );
  return { switchedOff };
}
