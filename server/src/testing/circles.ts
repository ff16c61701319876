import { circleRoutes, type Circle } from '@movematch/domain';
import type { ApiClient } from './client';
import type { MemberHost, TestMember } from './members';
import { addHomeowner, type ProfileOverrides, type TestHomeowner } from './profiles';

/** Each is more than 10 km from the others. */
export const CIRCLE_SUBURBS = [
  { suburb: 'Joondalup', state: 'WA', postcode: '6027' },
  { suburb: 'Fremantle', state: 'WA', postcode: '6160' },
  { suburb: 'Midland', state: 'WA', postcode: '6056' },
  { suburb: 'Mandurah', state: 'WA', postcode: '6210' },
];
const NAMES = ['Ada', 'Ben', 'Cleo', 'Dev'];

let circlesMade = 0;

/** A price at which nobody else buys or sells, so that circles in one market don't cross. */
export function ownPrice(): Required<Pick<ProfileOverrides, 'ownedProperty' | 'wantedHome'>> {
  const turn = circlesMade++;
  const [price, beds] = [
    Math.round((100_000 * 1.5 ** (turn % 14)) / 50_000) * 50_000,
    1 + (Math.floor(turn / 14) % 10),
  ];
  return {
    ownedProperty: { type: 'villa', beds, estValueAud: price },
    wantedHome: { types: ['villa'], bedsMin: beds, bedsMax: beds, priceMinAud: price, priceMaxAud: price },
  };
}

/** The member at `place` of a circle of `size`, who wants the next one's home and no other. */
export function circlePlan(place: number, size: number, price: ReturnType<typeof ownPrice>): ProfileOverrides {
  const ownedProperty = { ...price.ownedProperty, ...CIRCLE_SUBURBS[place] };
  return { ...price, ownedProperty, wantedAreas: CIRCLE_SUBURBS.filter((_, at) => at === (place + 1) % size) };
}

/** Members of whom no two are a swap, and who each buy the next one's home. */
export async function addCircle(host: MemberHost, size = 3, price = ownPrice()): Promise<TestHomeowner[]> {
  const members = [];
  for (const [place, firstName] of NAMES.slice(0, size).entries())
    members.push(await addHomeowner(host, { firstName, ...circlePlan(place, size, price) }));
  return members;
}

export async function firstCircleOf(member: ApiClient): Promise<Circle> {
  const [circle] = (await member.call(circleRoutes.circles)).items;
  if (!circle) throw new Error('The member has no circle');
  return circle;
}

/** They must make a circle in this order. */
export async function formCircle(members: TestMember[]): Promise<Circle> {
  const [first, ...others] = members as [TestMember, ...TestMember[]];
  const isTheirs = (circle: Circle): boolean =>
    circle.members.length === members.length &&
    circle.members.every(({ id }, place) => !id || id === members[place]?.id);
  const params = { id: String((await first.call(circleRoutes.circles)).items.find(isTheirs)?.id) };
  await first.call(circleRoutes.joinCircle, { params });
  for (const member of others) await member.call(circleRoutes.joinCircle, { params });
  return first.call(circleRoutes.circle, { params });
}

/** For a member with the usual profile. The two others have it too. */
export async function joinACircle(host: MemberHost, member: ApiClient): Promise<void> {
  for (const firstName of NAMES.slice(0, 2)) await addHomeowner(host, { firstName });
  await member.call(circleRoutes.joinCircle, { params: await firstCircleOf(member) });
}
