import { MINUTE_MS } from '@movematch/domain';
import { MovableClock } from './clock';
import type { DatabaseKind } from './databases';
import type { MemberOptions, TestMember } from './members';
import { connectMembers } from './pairs';
import { addHomeowner, type ProfileOverrides, type TestHomeowner } from './profiles';
import { startTestServer, type TestServer } from './server';
import { startSmtpServer, type TestSmtpServer } from './smtp';

export const PUBLIC_URL = 'https://move.example.com';

/** A server that sends mail, and members who have confirmed their addresses. */
export class MailedMarket {
  readonly #members: TestMember[] = [];

  constructor(
    readonly server: TestServer,
    readonly smtp: TestSmtpServer,
  ) {}

  static async start(database?: DatabaseKind, env: Record<string, string> = {}): Promise<MailedMarket> {
    const smtp = await startSmtpServer();
    const clock = new MovableClock();
    return new MailedMarket(await startTestServer({ database, clock, env: { ...smtp.env, PUBLIC_URL, ...env } }), smtp);
  }

  async confirm<Member extends TestMember>(member: Member): Promise<Member> {
    await member.update({ emailConfirmedAt: this.server.clock.now() });
    this.#members.push(member);
    return member;
  }

  async homeowner(overrides: ProfileOverrides & MemberOptions = {}): Promise<TestHomeowner> {
    return this.confirm(await addHomeowner(this.server, overrides));
  }

  async pair(buyerName = 'Alex'): Promise<{ buyer: TestHomeowner; seller: TestHomeowner; id: string }> {
    const [buyer, seller] = [
      await this.homeowner({ firstName: buyerName }),
      await this.homeowner({ firstName: 'Blair' }),
    ];
    return { buyer, seller, id: await connectMembers(this.server, buyer.id, seller.id) };
  }

  /** Moves the clock on and runs what is then due. */
  async pass(minutes: number): Promise<void> {
    this.server.clock.advance(minutes * MINUTE_MS);
    await this.server.runJobs();
    for (const member of this.#members) await member.signInAgain();
  }

  subjectsFor({ email }: { email: string }): string[] {
    return this.smtp.mailsTo(email).map(({ subject }) => subject);
  }

  /** Stops keeping the members so far signed in. */
  forgetMembers(): void {
    this.#members.length = 0;
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.smtp.close();
  }
}
