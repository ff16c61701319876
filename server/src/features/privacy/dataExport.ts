import { dataExportSchema, offerStatusAt, type DataExport } from '@movematch/domain';
import { and, eq, isNotNull, notLike, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { mediaKey } from '../../media/store';
import { spend, type Limit } from '../../security/limits';
import { readUser } from '../accounts';
import { resetCodes, sessions, users } from '../accounts/tables';
import { auditLog } from '../audit/tables';
import { conversationsOf } from '../chat';
import { conversations, inboxEntries, messages } from '../chat/tables';
import { matchChoices } from '../matching/tables';
import { blocks, reports } from '../moderation/tables';
import { offers } from '../offers/tables';
import { readProfile } from '../profile';
import { settlementAgents, teamRequests } from '../team/tables';
import { readVerifications } from '../verification';

const EXPORTS: Limit = { what: 'downloads of your data', max: 20, minutes: 60 };

const NOT_INCLUDED = [
  'Your password, which we keep only as a one-way hash.',
  'Your ID photo and selfie, which only staff can open and which are destroyed once they decide.',
  "Other members' messages and details, and whether anyone has hidden, blocked or reported you. Those are theirs.",
];

type Section = (ctx: AppContext, memberId: string) => PromiseLike<unknown>;

async function readPhotos({ media }: AppContext, memberId: string): Promise<DataExport['photos']> {
  const { objects } = await media.listAll(mediaKey('photos', memberId), { recursive: true });
  const files = [...objects].filter((object) => object.isFile);
  return Promise.all(
    files.map(async (file) => ({ name: file.name, jpegBase64: Buffer.from(await file.getBytes()).toString('base64') })),
  );
}

const offersWhere =
  (party: typeof offers.fromUserId | typeof offers.toUserId): Section =>
  async ({ db, clock }, id) => {
    const rows = await db
      .select({ row: offers, sellerLeftAt: users.deletionRequestedAt })
      .from(offers)
      .leftJoin(users, eq(users.id, offers.sellerId))
      .where(eq(party, id))
      .orderBy(offers.createdAt);
    return rows.map(({ row, sellerLeftAt }) => ({
      ...row,
      home: sellerLeftAt ? null : row.home,
      status: offerStatusAt(row, clock.now()),
    }));
  };

/** Sections may read whole rows: the export's schema lets through only the fields that it names. */
const SECTIONS: Record<keyof DataExport, Section> = {
  exportedAt: async ({ clock }) => clock.now(),
  notIncluded: async () => NOT_INCLUDED,
  account: readUser,
  sessions: ({ db }, id) => db.select().from(sessions).where(eq(sessions.userId, id)),
  resetCodes: ({ db }, id) => db.select().from(resetCodes).where(eq(resetCodes.userId, id)),
  profile: readProfile,
  verifications: readVerifications,
  matchChoices: ({ db }, id) => db.select().from(matchChoices).where(eq(matchChoices.userId, id)),
  connectsReceived: ({ db }, id) =>
    db
      .select({ otherId: matchChoices.userId, connectedAt: matchChoices.connectedAt })
      .from(matchChoices)
      .where(and(eq(matchChoices.otherId, id), isNotNull(matchChoices.connectedAt))),
  conversations: ({ db }, id) =>
    db
      .select({
        id: conversations.id,
        pinsMyHome: sql`${eq(conversations.pinnedOwnerId, id)} is true`,
        readSeq: inboxEntries.readSeq,
        createdAt: conversations.createdAt,
      })
      .from(conversations)
      .leftJoin(inboxEntries, and(eq(inboxEntries.conversationId, conversations.id), eq(inboxEntries.userId, id)))
      .where(conversationsOf(id))
      .orderBy(conversations.createdAt),
  messages: ({ db }, id) =>
    db.select().from(messages).where(eq(messages.senderId, id)).orderBy(messages.conversationId, messages.seq),
  offersMade: offersWhere(offers.fromUserId),
  offersReceived: offersWhere(offers.toUserId),
  teamRequests: ({ db }, id) =>
    db.select().from(teamRequests).where(eq(teamRequests.userId, id)).orderBy(teamRequests.createdAt),
  settlementAgent: async ({ db }, id) =>
    (await db.select().from(settlementAgents).where(eq(settlementAgents.userId, id)))[0] ?? null,
  blocks: ({ db }, id) => db.select().from(blocks).where(eq(blocks.blockerId, id)),
  reports: ({ db }, id) => db.select().from(reports).where(eq(reports.reporterId, id)).orderBy(reports.createdAt),
  staffActions: ({ db }, id) =>
    db
      .select({ action: auditLog.action, byMe: sql`${eq(auditLog.staffId, id)} is true`, at: auditLog.at })
      .from(auditLog)
      // What staff did about a report would give away that there was one.
      .where(or(eq(auditLog.staffId, id), and(eq(auditLog.memberId, id), notLike(auditLog.action, 'report.%'))))
      .orderBy(auditLog.at),
  photos: readPhotos,
};

export async function exportData(ctx: AppContext, memberId: string): Promise<DataExport> {
  await spend(ctx, EXPORTS, memberId);
  const sections: Record<string, unknown> = {};
  for (const [name, read] of Object.entries(SECTIONS)) sections[name] = await read(ctx, memberId);
  // Through JSON, which writes every date as the API does.
  return dataExportSchema.parse(JSON.parse(JSON.stringify(sections)));
}
