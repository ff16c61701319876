import { randomUUID } from 'node:crypto';
import type { Role } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import { users } from '../db/schema';
import { transact } from '../db/transaction';
import { hashPassword, startSession } from '../features/accounts';
import { announceMemberChanged } from '../realtime/announce';
import { ApiClient } from './client';
import { RecordingSocket } from './socket';

export const TEST_PASSWORD = 'correct horse battery';

export interface MemberOptions {
  firstName?: string;
  lastInitial?: string;
  role?: Role;
  /** True unless said otherwise. */
  verified?: boolean;
}

export interface MemberHost {
  url: string;
  ctx: AppContext;
}

export type AccountChange = Partial<typeof users.$inferInsert>;

/** A signed-in member, with no profile yet. */
export class TestMember extends ApiClient {
  readonly password = TEST_PASSWORD;
  refreshToken = '';

  constructor(
    private readonly host: MemberHost,
    readonly id: string,
    readonly email: string,
  ) {
    super(host.url);
  }

  /** Starts a new session, as is needed once the clock has been moved past the token's expiry. */
  async signInAgain(): Promise<this> {
    ({ accessToken: this.token, refreshToken: this.refreshToken } = await startSession(this.host.ctx, this.id));
    return this;
  }

  openSocket(): Promise<RecordingSocket> {
    return RecordingSocket.open(this.baseUrl, this.token);
  }

  /** Changes the account directly, for tests that are not about how it got that way. */
  async update(change: AccountChange): Promise<void> {
    await transact(this.host.ctx, async (work) => {
      await work.db.update(users).set(change).where(eq(users.id, this.id));
      await announceMemberChanged(work, this.id);
    });
  }
}

/** Made once, since a hash costs more than the rest of a member. */
let sharedHash: Promise<string> | undefined;

export async function addMember(host: MemberHost, options: MemberOptions = {}): Promise<TestMember> {
  const { firstName = 'Alex', lastInitial = 'T', role = 'member', verified = role === 'member' } = options;
  const [id, email] = [randomUUID(), `${randomUUID()}@example.com`];
  const passwordHash = await (sharedHash ??= hashPassword(TEST_PASSWORD));
  const { db, clock } = host.ctx;
  await db.insert(users).values({ id, email, firstName, lastInitial, passwordHash, role, createdAt: clock.now() });
  const member = await new TestMember(host, id, email).signInAgain();
  if (verified) await member.update({ verificationStatus: 'verified' });
  return member;
}
