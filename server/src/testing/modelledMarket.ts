import { matchIdOf, matchRoutes, plusDays, profileRoutes, safetyRoutes, todayIn } from '@movematch/domain';
import { distanceKm } from '@movematch/domain/suburbs';
import { eq } from 'drizzle-orm';
import { profiles, users } from '../db/schema';
import { transact } from '../db/transaction';
import { inventMembers, take, type InventedMember } from '../demo/invent';
import { memberStore } from '../demo/store';
import { announceMemberChanged } from '../realtime/announce';
import { ModelMarket, type ModelMember } from './bruteForce';
import { profileInputOf, reloadMarket, signInAs } from './market';
import type { MemberHost, TestMember } from './members';

export const EDIT_KINDS = [
  ...(['save', 'pause', 'block', 'connect', 'withdraw', 'hide', 'unhide'] as const),
  ...(['underOffer', 'sold', 'forSale', 'foundHome', 'leaveCircles'] as const),
];
export type EditKind = (typeof EDIT_KINDS)[number];

type Progress = Pick<typeof profiles.$inferInsert, 'homeState' | 'isLooking'> | { joinsCircles: boolean };

const PERTH = { lat: -31.95, lng: 115.86 };
const SPARE_PROFILES = 100;

/** Writes what a sale or a setting would leave, and tells the servers. */
export function setProgress({ ctx }: MemberHost, memberId: string, progress: Progress): Promise<void> {
  return transact(ctx, async (work) => {
    if ('joinsCircles' in progress) await work.db.update(users).set(progress).where(eq(users.id, memberId));
    else await work.db.update(profiles).set(progress).where(eq(profiles.userId, memberId));
    await announceMemberChanged(work, memberId);
  });
}

/** An invented market on a real server, and its oracle. Each edit is made to both. */
export class ModelledMarket extends ModelMarket {
  readonly #clients = new Map<ModelMember, TestMember>();

  private constructor(
    private readonly host: MemberHost,
    members: ModelMember[],
    private readonly spareProfiles: InventedMember[],
  ) {
    super(members);
  }

  /** Crowded around one city, so that areas overlap and ranks tie as they do in a large market. */
  static async fill(host: MemberHost, size: number, seed: number): Promise<ModelledMarket> {
    const source = inventMembers(seed, plusDays(todayIn('WA', host.ctx.clock.now()), 1));
    const invented: InventedMember[] = [];
    while (invented.length < size + SPARE_PROFILES)
      invented.push(...take(source, 500).filter(({ suburb }, at) => distanceKm(suburb, PERTH) < 200 || at % 100 === 0));
    const members = invented.slice(0, size);
    const store = await memberStore(host.ctx);
    await store(members);
    await reloadMarket(host.ctx);
    return new ModelledMarket(host, members, invented.slice(size));
  }

  member(id: string | undefined): ModelMember | undefined {
    return this.members.find((member) => member.id === id);
  }

  async clientOf(member: ModelMember): Promise<TestMember> {
    const client = this.#clients.get(member) ?? (await signInAs(this.host, member));
    this.#clients.set(member, client);
    return client;
  }

  /** `me` blocks, connects with or hides `them`. The other edits are `them`'s own. */
  async edit(kind: EditKind, me: ModelMember, them: ModelMember): Promise<void> {
    switch (kind) {
      case 'save':
        return this.#takeSpareProfile(them);
      case 'pause':
        them.isPaused = !them.isPaused;
        await (await this.clientOf(them)).call(profileRoutes.setPaused, { body: { paused: them.isPaused } });
        return;
      case 'forSale':
      case 'underOffer':
      case 'sold':
        them.homeState = kind;
        return setProgress(this.host, them.id, { homeState: kind });
      case 'foundHome':
        them.hasFoundHome = !them.hasFoundHome;
        return setProgress(this.host, them.id, { isLooking: !them.hasFoundHome });
      case 'leaveCircles':
        them.staysOutOfCircles = !them.staysOutOfCircles;
        return setProgress(this.host, them.id, { joinsCircles: !them.staysOutOfCircles });
      case 'block':
        if (me === them) return;
        await (await this.clientOf(me)).call(safetyRoutes.blockMember, { params: { id: them.id } });
        return this.blocks.set(me, them, true);
      default:
        return this.#choose(kind, me, them);
    }
  }

  /** A member's estimate and suburb can change only so often, and a save that is refused changes nothing. */
  async #takeSpareProfile(member: ModelMember): Promise<void> {
    const spare = this.spareProfiles.pop() as InventedMember;
    const client = await this.clientOf(member);
    const response = await client.send(profileRoutes.save, { body: profileInputOf(spare) });
    if (response.ok) Object.assign(member, spare, { id: member.id });
    else if (response.status >= 500) throw new Error(await response.text());
  }

  async #choose(kind: 'connect' | 'withdraw' | 'hide' | 'unhide', me: ModelMember, them: ModelMember): Promise<void> {
    const client = await this.clientOf(me);
    const response = await client.send(matchRoutes[kind], { params: { id: matchIdOf(me.id, them.id) } });
    if (response.status >= 500) throw new Error(await response.text());
    if (!response.ok) return;
    if (kind === 'connect' && !this.connects.has(me, them)) this.hides.set(me, them, false);
    (kind.endsWith('hide') ? this.hides : this.connects).set(me, them, kind === 'connect' || kind === 'hide');
  }
}
