import { otherMemberOf, type Match } from '@movematch/domain';
import type { AppContext } from '../../context';
import { notFound, Refusal } from '../../errors';
import type { Member } from '../accounts';
import { readCandidates, toMatch, type Candidate } from './cards';
import { isIntroduced } from './pairing';
import { readViewer, type Viewer } from './viewer';

export function requireOtherMember(matchId: string, memberId: string): string {
  const otherId = otherMemberOf(matchId, memberId);
  if (!otherId) throw notFound('match');
  return otherId;
}

/** A connection outlasts a pause, a lapsed timeframe and a drop in score, but not a block, suspension or deletion. */
function isStillConnected({ tie, row: { status } }: Candidate): boolean {
  return tie.conversationId !== undefined && !tie.blocked && (status === 'active' || status === 'paused');
}

/** Anyone can work out a match's id, so this is what keeps a profile from those it was not suggested to. */
export function mayOpen({ standing }: Viewer, candidate: Candidate): boolean {
  return isStillConnected(candidate) || (standing === 'matching' && candidate.takesPart && isIntroduced(candidate));
}

export async function openMatch(
  ctx: AppContext,
  member: Member,
  otherId: string,
): Promise<{ viewer: Viewer; candidate: Candidate }> {
  const viewer = await readViewer(ctx, member);
  const [candidate] = viewer ? await readCandidates(ctx, viewer, [otherId]) : [];
  if (viewer && candidate && mayOpen(viewer, candidate)) return { viewer, candidate };
  if (viewer?.standing !== 'matching') {
    const remedy = viewer?.standing === 'paused' ? 'Resume matching' : 'Bring your profile and dates up to date';
    throw new Refusal('not_matching', `${remedy} to see this home.`);
  }
  throw notFound('match');
}

export async function readMatch(ctx: AppContext, member: Member, matchId: string): Promise<Match> {
  const { viewer, candidate } = await openMatch(ctx, member, requireOtherMember(matchId, member.id));
  return toMatch(ctx, viewer, candidate);
}
