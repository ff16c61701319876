import { plusDays, profileRoutes, todayIn, type Profile, type ProfileInput } from '@movematch/domain';
import { addMember, type MemberHost, type MemberOptions, type TestMember } from './members';

/** Each part is merged over the default, except the areas, which replace it. */
export interface ProfileOverrides {
  ownedProperty?: Partial<ProfileInput['ownedProperty']>;
  wantedHome?: Partial<ProfileInput['wantedHome']>;
  wantedAreas?: ProfileInput['wantedAreas'];
  timeframe?: Partial<ProfileInput['timeframe']>;
  finance?: ProfileInput['finance'];
}

const COTTESLOE = { suburb: 'Cottesloe', state: 'WA', postcode: '6011' };

/** A cash buyer who wants a home like their own, so that any two defaults are a two-way match at 100. */
export function profileInput(overrides: ProfileOverrides = {}, now = new Date()): ProfileInput {
  const today = todayIn('WA', now);
  return {
    ownedProperty: {
      type: 'house',
      ...COTTESLOE,
      beds: 3,
      baths: 2,
      cars: 1,
      landSqm: 450,
      estValueAud: 1_234_000,
      description: 'A quiet street near the beach.',
      ...overrides.ownedProperty,
    },
    wantedHome: {
      types: ['house', 'unit'],
      bedsMin: 2,
      bedsMax: 4,
      priceMinAud: 876_000,
      priceMaxAud: 1_456_000,
      mustHaves: ['Single level'],
      ...overrides.wantedHome,
    },
    wantedAreas: overrides.wantedAreas ?? [COTTESLOE],
    timeframe: { earliest: plusDays(today, 30), latest: plusDays(today, 210), ...overrides.timeframe },
    finance: overrides.finance ?? { mode: 'cash' },
  };
}

export type TestHomeowner = TestMember & { profile: Profile };

/** A member, verified unless said otherwise, with a profile saved through the API. */
export async function addHomeowner(
  host: MemberHost,
  overrides: ProfileOverrides & MemberOptions = {},
): Promise<TestHomeowner> {
  const member = await addMember(host, overrides);
  const profile = await member.call(profileRoutes.save, { body: profileInput(overrides, host.ctx.clock.now()) });
  return Object.assign(member, { profile });
}
