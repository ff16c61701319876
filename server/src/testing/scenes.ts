import {
  matchIdOf,
  offerRoutes,
  privacyRoutes,
  profileRoutes,
  safetyRoutes,
  teamRoutes,
  type Offer,
  type Role,
  type TeamRequest,
} from '@movematch/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { matchChoices, photos } from '../db/schema';
import { assignContact, submitIdentity } from './fullLife';
import type { TestMember } from './members';
import { offerInput } from './offers';
import { connectMembers } from './pairs';
import { addHomeowner } from './profiles';
import type { TestServer } from './server';

export interface Stage {
  server: TestServer;
  staff: TestMember;
  photo: Buffer;
  /** The role of the members that a scene makes for itself. */
  role?: Role;
  /** A verified member with a profile, who may be handed out again. No scene leaves them unable to take part. */
  homeowner(): Promise<TestMember>;
}

/** Two members, and the id of what is between them. */
interface Pair {
  member: TestMember;
  other: TestMember;
  id: string;
}

/** Brings a server to the point where a route can succeed. Each call starts afresh. */
export class Scenes {
  constructor(readonly stage: Stage) {}

  /** For a call that changes or ends the account itself. */
  newcomer(verified = true): Promise<TestMember> {
    return addHomeowner(this.stage.server, { role: this.stage.role, verified });
  }

  /** `member` has tapped Connect, and `other` has not answered. */
  async waitingMatch(): Promise<Pair> {
    const [member, other] = await this.#strangers();
    const { db, clock } = this.stage.server.ctx;
    await db.insert(matchChoices).values({ userId: member.id, otherId: other.id, connectedAt: clock.now() });
    return { member, other, id: matchIdOf(member.id, other.id) };
  }

  async conversation(first?: TestMember): Promise<Pair> {
    const [member, other] = await this.#strangers(first);
    return { member, other, id: await connectMembers(this.stage.server, member.id, other.id) };
  }

  /** A conversation in which `member` has made an offer. */
  async openOffer(first?: TestMember): Promise<Pair & { offer: Offer }> {
    const pair = await this.conversation(first);
    return { ...pair, offer: await pair.member.call(offerRoutes.make, { params: pair, body: offerInput() }) };
  }

  async withoutPhotos(): Promise<TestMember> {
    const member = await this.stage.homeowner();
    await this.stage.server.ctx.db.delete(photos).where(eq(photos.userId, member.id));
    return member;
  }

  async photo(): Promise<{ member: TestMember; id: string; url: string }> {
    const member = await this.withoutPhotos();
    return { member, ...(await member.call(profileRoutes.addPhoto, { files: { photo: this.stage.photo } })) };
  }

  async assignedRequest(): Promise<TeamRequest & { member: TestMember }> {
    const member = await this.stage.homeowner();
    const request = await member.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
    return { ...(await assignContact(this.stage.staff, request)), member };
  }

  async pendingCheck(): Promise<{ member: TestMember; id: string }> {
    const member = await this.newcomer(false);
    return { member, id: await submitIdentity(member) };
  }

  async openReport(): Promise<{ id: string; reportedId: string }> {
    const reported = await addHomeowner(this.stage.server);
    const { other, id: conversationId } = await this.openOffer(reported);
    const { id } = await other.call(safetyRoutes.report, { body: { conversationId, reason: 'Rude' } });
    return { id, reportedId: reported.id };
  }

  async waitingDeletion(): Promise<{ id: string }> {
    const { member } = await this.openOffer(await addHomeowner(this.stage.server));
    return member.call(privacyRoutes.requestDeletion);
  }

  async #strangers(first?: TestMember): Promise<[TestMember, TestMember]> {
    const member = first ?? (await this.stage.homeowner());
    for (;;) {
      const other = await this.stage.homeowner();
      const ids = [member.id, other.id];
      const between = and(inArray(matchChoices.userId, ids), inArray(matchChoices.otherId, ids));
      const haveMet = (await this.stage.server.ctx.db.$count(matchChoices, between)) > 0;
      if (other.id !== member.id && !haveMet) return [member, other];
    }
  }
}
