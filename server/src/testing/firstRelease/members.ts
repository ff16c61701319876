import { daysAgo, emailOf, IDENTITY, idOf, MARGARETS_PHOTOS, PEOPLE, RESET_CODE, type Person, type Rows } from './cast';
import { PASSWORD_HASH, sealed, signed } from './formats';

const users = Object.entries(PEOPLE).map(([person, columns]) => ({
  id: idOf(person),
  email: emailOf(person as Person),
  password_hash: PASSWORD_HASH,
  first_name: person.charAt(0).toUpperCase() + person.slice(1),
  last_initial: 'T',
  created_at: daysAgo(60),
  verification_status: 'verified',
  ...columns,
}));

const COTTESLOE = { name: 'Cottesloe', state: 'WA', postcode: '6011', lat: -31.992, lng: 115.761 };
const CLAREMONT = { name: 'Claremont', state: 'WA', postcode: '6010', lat: -31.982, lng: 115.78 };
/** As from a suburb file that the operator has since replaced. */
const UNLISTED = { name: 'Old Cable Station', state: 'WA', postcode: '6012', lat: -32.01, lng: 115.755 };

export const MUST_HAVES = ['Single level', 'lift', 'Near the grandchildren', 'strata under $1', '500 a quarter'];

function profile(person: Person, columns: object = {}): object {
  return {
    user_id: idOf(person),
    property_id: idOf(`${person}'s home`),
    type: 'unit',
    suburb_id: 2,
    beds: 2,
    baths: 1,
    cars: 1,
    land_sqm: null,
    est_value_aud: 812_000,
    wanted_types: ['house'],
    beds_min: 3,
    beds_max: 5,
    price_min_aud: 1_111_000,
    price_max_aud: 1_777_000,
    area_suburb_ids: [1],
    earliest: '2027-02-01',
    latest: '2027-08-01',
    finance_mode: 'cash',
    must_haves: [],
    description: '',
    updated_at: daysAgo(40),
    ...columns,
  };
}

const profiles = [
  profile('margaret', {
    type: 'house',
    suburb_id: 1,
    beds: 4,
    baths: 2,
    cars: 2,
    land_sqm: 607,
    est_value_aud: 1_654_000,
    wanted_types: ['unit', 'villa'],
    beds_min: 2,
    beds_max: 3,
    price_min_aud: 612_000,
    price_max_aud: 933_000,
    area_suburb_ids: [2, 3, 1],
    finance_mode: 'broker',
    must_haves: MUST_HAVES,
    description: 'Jarrah floors 🏡\n"Walk" to the beach.',
  }),
  profile('tom', { must_haves: ['Garden', 'pets ok'] }),
  profile('priya', { finance_mode: 'undecided' }),
  profile('elodie', { type: 'land', suburb_id: 3, beds: 0, baths: 0, cars: 0, land_sqm: 202_343 }),
  // That release accepted a house with no bedrooms.
  profile('nina', { type: 'house', beds: 0 }),
  profile('sam'),
  profile('lee'),
];

function check(name: string, person: Person, status: string, days: number, columns: object = {}): object {
  const details = person === 'nina' ? IDENTITY : { legalName: `${person} Invented`, dob: '1950-03-04' };
  return {
    id: idOf(name),
    user_id: idOf(person),
    sealed_details: sealed(idOf(name), Buffer.from(JSON.stringify(details))).toString('base64'),
    status,
    submitted_at: daysAgo(days),
    ...(status !== 'pending' && { reviewed_by: idOf('admin'), reviewed_at: daysAgo(days - 1) }),
    ...columns,
  };
}

const VERIFIED: Person[] = ['margaret', 'tom', 'priya', 'elodie', 'sam', 'lee'];

function report(name: string, reporter: Person, reported: Person, status: string, columns: object = {}): object {
  const parties = { reporter_id: idOf(reporter), reported_id: idOf(reported) };
  return { id: idOf(name), ...parties, reason: `The ${name}`, status, created_at: daysAgo(10), ...columns };
}

function staffAction(action: string, member: Person | null, record: string, days: number): object {
  return {
    staff_id: idOf('admin'),
    action,
    member_id: member && idOf(member),
    record_id: idOf(record),
    at: daysAgo(days),
  };
}

export const MEMBER_ROWS: Rows = {
  users,
  sessions: [{ id: idOf("margaret's session"), user_id: idOf('margaret'), generation: 3, expires_at: daysAgo(-89) }],
  reset_codes: [{ user_id: idOf('elodie'), code_hash: signed('reset-code', RESET_CODE), expires_at: daysAgo(-1 / 48) }],
  suburbs: [COTTESLOE, CLAREMONT, UNLISTED],
  profiles,
  photos: MARGARETS_PHOTOS.map((id, position) => ({
    id,
    user_id: idOf('margaret'),
    position,
    created_at: daysAgo(40),
  })),
  verifications: [
    ...VERIFIED.map((person) => check(`${person}'s check`, person, 'verified', 50)),
    check("nina's first check", 'nina', 'rejected', 5, { reason: 'The photo is blurred.' }),
    check("nina's check", 'nina', 'pending', 1),
  ],
  image_disposals: [{ folder: `identity/${idOf('nina')}/${idOf("nina's first check")}`, due_at: daysAgo(4) }],
  deletions: [
    {
      id: idOf("lee's deletion"),
      member_id: idOf('lee'),
      requested_at: daysAgo(2),
      purge_at: daysAgo(-5),
      files_erased_at: daysAgo(2),
    },
    {
      id: idOf('a receipt'),
      member_id: idOf('purged'),
      requested_at: daysAgo(27),
      purge_at: daysAgo(20),
      files_erased_at: daysAgo(27),
      purged_at: daysAgo(20),
      cleaned_at: daysAgo(20),
    },
  ],
  audit_log: [
    staffAction('verification.approve', 'margaret', "margaret's check", 49),
    staffAction('verification.approve', null, "a purged member's check", 48),
    staffAction('verification.reject', 'nina', "nina's first check", 4),
  ],
  rate_limits: [{ key: signed('limits', `uploads:${idOf('nina')}`), count: 2, resets_at: daysAgo(-1) }],
  server_state: [
    { key: 'key-check', value: signed('key-check', '') },
    { key: 'job:deletions', value: '2027-01-11T01:55' },
  ],
};

export const SAFETY_ROWS: Rows = {
  blocks: [{ blocker_id: idOf('margaret'), blocked_id: idOf('sam'), created_at: daysAgo(10) }],
  reports: [
    report('upheld report', 'margaret', 'sam', 'actioned', { conversation_id: idOf('margaret and sam') }),
    report('open report', 'priya', 'elodie', 'open'),
    report('dismissed report', 'tom', 'priya', 'dismissed'),
  ],
};
