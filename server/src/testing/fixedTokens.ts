import { requireCaller } from '../features/accounts';
import { addMember, type MemberHost } from './members';

export const FIXED_TOKENS = { member: 'fixed-member-token', admin: 'fixed-admin-token' } as const;

/** Makes a test server accept the fixed tokens. The shipped program never imports this. */
export async function acceptFixedTokens(host: MemberHost): Promise<void> {
  const real = host.ctx.accessTokens;
  const claims = new Map<string, { sub: string; sid: string }>();
  for (const role of ['member', 'admin'] as const) {
    const { token = '' } = await addMember(host, { role });
    const caller = await requireCaller(host.ctx, host.ctx.accessTokens.read(token));
    claims.set(FIXED_TOKENS[role], { sub: caller.id, sid: caller.sessionId });
  }
  host.ctx.accessTokens = { ...real, read: (token) => claims.get(token) ?? real.read(token) };
}
