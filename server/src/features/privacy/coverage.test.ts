import { privacyRoutes, privacyStaffRoutes, type DataExport } from '@movematch/domain';
import { getTableColumns, getTableName, is, sql } from 'drizzle-orm';
import { PgArray, PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { queryRows } from '../../db/database';
import { MEDIA_AREAS } from '../../media/store';
import { CANARY, liveFullLife, startTestServer, tables, type FullLife, type TestServer } from '../../testing';
import { personalTables } from './cleanUp';

type Coverage = keyof DataExport | { leftOut: string };
const THEIRS = { leftOut: 'private to the other member' };

/** Every column that refers to a member, and the section of the export that gives it to them. */
const COLUMNS: Record<string, Coverage> = {
  'sessions.user_id': 'sessions',
  'known_sources.user_id': 'knownSources',
  'photo_removals.user_id': 'photoRemovals',
  'reset_codes.user_id': 'resetCodes',
  'profiles.user_id': 'profile',
  'homes.owner_id': 'homes',
  'held_figures.user_id': 'heldFigures',
  'photos.user_id': 'photos',
  'verifications.user_id': 'verifications',
  'verifications.reviewed_by': 'staffActions',
  'match_choices.user_id': 'matchChoices',
  'match_choices.other_id': 'connectsReceived',
  'connect_notes.sender_id': 'connectNotes',
  'connect_notes.recipient_id': THEIRS,
  'saved_homes.user_id': 'savedHomes',
  'saved_homes.owner_id': THEIRS,
  'conversations.member_a_id': 'conversations',
  'conversations.member_b_id': 'conversations',
  'conversations.pinned_owner_id': 'conversations',
  'inbox_entries.user_id': 'conversations',
  'messages.sender_id': 'messages',
  'offers.from_user_id': 'offersMade',
  'offers.to_user_id': 'offersReceived',
  'offers.buyer_id': 'offersMade',
  'offers.seller_id': 'offersReceived',
  'sales.buyer_id': 'sales',
  'sales.seller_id': 'sales',
  'team_requests.user_id': 'teamRequests',
  'settlement_agents.user_id': 'settlementAgent',
  'viewings.owner_id': 'viewings',
  'viewings.visitor_id': 'viewings',
  'shared_details.user_id': 'sharedDetails',
  'shared_details.recipient_id': THEIRS,
  'worksheets.user_id': 'worksheet',
  'circle_members.user_id': 'circles',
  'notices.user_id': 'notices',
  'notices.other_id': THEIRS,
  'mail_refusals.user_id': 'mailRefusals',
  'plan_changes.user_id': 'planChanges',
  'blocks.blocker_id': 'blocks',
  'blocks.blocked_id': THEIRS,
  'reports.reporter_id': 'reports',
  'reports.reported_id': THEIRS,
  'audit_log.staff_id': 'staffActions',
  'audit_log.member_id': 'staffActions',
};

const FILE_AREAS: Record<string, Coverage> = { photos: 'photos', identity: { leftOut: 'only staff can open them' } };

const TABLES_ABOUT_NOBODY = ['deletions', 'image_disposals', 'rate_limits', 'server_state', 'suburbs', 'team_contacts'];

/** These go with a row of another table, and are exported inside it. */
const DEPENDENT_TABLES = ['circles', 'sale_steps'];

/** Ids with no foreign key. None is a member's, except in the receipt. */
const LOOSE_IDS = [
  'audit_log.record_id',
  'deletions.member_id',
  'messages.offer_id',
  'messages.viewing_id',
  'notices.conversation_id',
  'notices.record_id',
  'offers.parent_offer_id',
  'viewings.home_id',
];

/** Free text in which a canary cannot be typed. */
const NO_CANARY = [
  'audit_log.action',
  'audit_log.staff_ref',
  'known_sources.fingerprint',
  'homes.last_facts',
  'circle_members.home',
  'mail_refusals.address_hash',
  'notices.once_key',
  'offers.home',
  'plan_changes.before',
  'reset_codes.code_hash',
  'team_requests.contact',
  'users.last_initial',
  'users.notifications',
  'users.password_hash',
  'viewings.home',
  'viewings.time_zone',
];

/** What members typed, encrypted. The byte search looks for these as they are stored. */
const SEALED = ['shared_details.sealed_details', 'verifications.sealed_details', 'worksheets.sealed_figures'];

const ALL_TABLES: PgTable[] = Object.values(tables).filter((table) => is(table, PgTable));
const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const ALL_COLUMNS = ALL_TABLES.flatMap((table) =>
  Object.entries(getTableColumns(table)).map(([key, column]) => ({
    name: `${getTableName(table)}.${snakeCase(key)}`,
    type: column.getSQLType(),
    isChoice: Boolean((is(column, PgArray) ? column.baseColumn : column).enumValues),
  })),
);
const tableOf = (column: string) => column.split('.')[0]!;

let server: TestServer;
let life: FullLife;

beforeAll(async () => {
  server = await startTestServer();
  life = await liveFullLife(server, await server.addAdmin());
});
afterAll(() => server.close());

async function columnsHolding(text: string): Promise<string[]> {
  const searches = ALL_COLUMNS.map(
    ({ name }) =>
      sql`select ${name} as name from ${sql.raw(tableOf(name))} where strpos(${sql.raw(name)}::text, ${text}) > 0`,
  );
  return (await queryRows<{ name: string }>(server.ctx.db, sql.join(searches, sql` union `))).map(({ name }) => name);
}

async function storedFiles(): Promise<string[]> {
  const { objects } = await server.ctx.media.listAll('/', { recursive: true });
  return [...objects].flatMap((object) => (object.isFile ? object.key : []));
}

test('every table, id and file area is accounted for', async () => {
  const keys = await queryRows<{ name: string; target: string; onDelete: string }>(
    server.ctx.db,
    sql`select conrelid::regclass || '.' || attname as name, confrelid::regclass::text as target, confdeltype as "onDelete"
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1] where contype = 'f'`,
  );
  const toMembers = keys.filter(({ target }) => target === 'users');
  expect(toMembers.map(({ name }) => name).sort()).toEqual(Object.keys(COLUMNS).sort());
  const [cascade, setNull] = ['c', 'n'];
  expect(toMembers.filter(({ onDelete }) => onDelete !== cascade && onDelete !== setNull)).toEqual([]);

  const known = new Set(['users', ...Object.keys(COLUMNS).map(tableOf), ...DEPENDENT_TABLES, ...TABLES_ABOUT_NOBODY]);
  expect(ALL_TABLES.map(getTableName).sort()).toEqual([...known].sort());

  const isLoose = ({ name, type }: (typeof ALL_COLUMNS)[number]) =>
    type.startsWith('uuid') && !name.endsWith('.id') && !keys.some((key) => key.name === name);
  const looseIds = ALL_COLUMNS.filter(isLoose).map(({ name }) => name);
  expect(looseIds.sort()).toEqual(LOOSE_IDS);
  expect(Object.keys(FILE_AREAS)).toEqual(MEDIA_AREAS);
  for (const key of await storedFiles()) expect(key).toMatch(RegExp(`^(${MEDIA_AREAS.join('|')})/${life.member.id}/`));
});

test('the canaries fill every free-text column, and the clean-up rewrites every table that has one', async () => {
  const filled = new Set(SEALED);
  for (const canary of Object.values(life.canaries)) for (const name of await columnsHolding(canary)) filled.add(name);
  const freeText = ALL_COLUMNS.filter(
    ({ name, type, isChoice }) =>
      /^(text|json)/.test(type) && !isChoice && !TABLES_ABOUT_NOBODY.includes(tableOf(name)),
  );
  expect(freeText.map(({ name }) => name).sort()).toEqual([...filled, ...NO_CANARY].sort());
  // A former home, a former plan and a circle keep their suburbs.
  expect(
    [...new Set([...filled, 'homes.last_facts', 'plan_changes.before', 'circle_members.home'].map(tableOf))].sort(),
  ).toEqual(personalTables(server.ctx).sort());
});

test("the export has every section and every word of the member's, and nothing of anyone else's", async () => {
  const data = await life.member.call(privacyRoutes.exportData);
  for (const section of Object.values({ ...COLUMNS, ...FILE_AREAS }))
    if (typeof section === 'string') expect(Object.keys(data[section] ?? {}), section).not.toEqual([]);

  const text = JSON.stringify({ ...data, photos: [] });
  const missing = Object.keys(life.canaries).filter((field) => !text.includes(life.canaries[field]!));
  // The first draft was overwritten, and an offer's clientId is only a guard against retries.
  expect(missing).toEqual(['first description', 'first mustHave', 'offer clientId']);
  for (const secret of ["Partner's", life.partner.email, 'argon2', 'report.dismiss'])
    expect(text).not.toContain(secret);
  expect(data.connectsReceived.map(({ otherId }) => otherId)).toEqual([life.partner.id]);
  expect(data.blocks).toHaveLength(1);
  expect(Buffer.from(data.photos[0]!.jpegBase64, 'base64').subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
});

test('after the purge, only the receipt refers to the member', async () => {
  const referring = await columnsHolding(life.member.id);
  // A member is on one side of a conversation, by the order of the ids, and only staff review.
  const unused = Object.keys(COLUMNS).filter((name) => !referring.includes(name) && !/member_[ab]_id/.test(name));
  expect(unused).toEqual(['verifications.reviewed_by', 'audit_log.staff_id']);
  expect(await storedFiles()).not.toEqual([]);

  const params = await life.member.call(privacyRoutes.requestDeletion);
  await (await server.addAdmin()).call(privacyStaffRoutes.purgeNow, { params });

  expect(await columnsHolding(life.member.id)).toEqual(['deletions.member_id']);
  expect(await columnsHolding(CANARY)).toEqual([]);
  expect(await storedFiles()).toEqual([]);
});
