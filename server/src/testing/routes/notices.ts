import { randomUUID } from 'node:crypto';
import { mailRoutes, noticeRoutes } from '@movematch/domain';
import { unsubscribePath } from '../../features/mailing';
import { sending, type Prepare, type RouteCase } from './examples';
import { EVERYONE, MEMBERS } from './outcomes';

const unsubscribing: Prepare = async ({ stage }) => {
  const member = await stage.homeowner();
  const [id, switches, signature] = unsubscribePath(stage.server.ctx, member.id, ['digest']).split('/').slice(-3);
  return { client: member, params: { id, switches, signature } };
};

export const noticeCases: RouteCase[] = [
  [noticeRoutes.waiting, MEMBERS, async (scenes) => ({ client: (await scenes.openOffer()).other })],
  [noticeRoutes.updates, MEMBERS, async (scenes) => ({ client: (await scenes.openOffer()).other })],
  [noticeRoutes.markSeen, MEMBERS, sending({ ids: [randomUUID()] })],
  [mailRoutes.mailStatus, MEMBERS],
  [mailRoutes.resumeMail, MEMBERS],
  // The signed address is the permission.
  [mailRoutes.unsubscribe, EVERYONE, unsubscribing],
];
