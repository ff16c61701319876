import { expect, test } from 'vitest';
import { nextMoveAction, settlementGap, type Move, type MoveHalf } from './move';
import type { Sale, SaleStep } from './sale';

const AT = '2027-04-01T00:00:00.000Z';

const sale = (ticked: SaleStep[] = [], settlementDate = '2027-06-01', change: Partial<Sale> = {}) =>
  ({
    status: ticked.includes('settled') ? 'settled' : 'active',
    steps: ticked.map((step) => ({ step, tickedBy: 'buyer', tickedAt: AT })),
    terms: { amountAud: 900_000, settlementDate, conditions: '' },
    isContested: false,
    ...change,
  }) as Sale;

function move(selling: Partial<MoveHalf>, buying: Partial<MoveHalf>): Move {
  const empty = { sales: [], calledOff: null, doneElsewhereAt: null, openOffers: 0 };
  return { selling: { ...empty, ...selling }, buying: { ...empty, ...buying }, movedAt: null };
}

const settled = { sales: [sale(['settled'])] };

test.each([
  ['nothing has begun', move({}, {}), { kind: 'findMatch', half: 'selling' }],
  ['an offer is open', move({}, { openOffers: 1 }), { kind: 'seeOffers', half: 'buying' }],
  [
    'offers wait beside a purchase',
    move({ openOffers: 2 }, { sales: [sale()] }),
    { kind: 'seeOffers', half: 'selling' },
  ],
  ['only a back-up is open', move({ sales: [sale()], openOffers: 1 }, {}), { kind: 'takeStep' }],
  ['a step was skipped', move({ sales: [sale(['agentsAppointed'])] }, {}), { step: 'contractSigned' }],
  ['one sale is behind', move({ sales: [sale(['viewed'])] }, { sales: [sale()] }), { half: 'buying', step: 'viewed' }],
  ['there are two purchases', move({ sales: [sale()] }, { sales: [sale(), sale()] }), { kind: 'chooseSale' }],
  ['a second purchase follows a settled one', move({}, { sales: [...settled.sales, sale()] }), { kind: 'chooseSale' }],
  ['the seller must choose', move(settled, { sales: [sale([], AT, { isContested: true })] }), { kind: 'awaitChoice' }],
  ['one half is left', move(settled, {}), { kind: 'findMatch', half: 'buying' }],
  ['both halves are done', move(settled, { doneElsewhereAt: AT }), { kind: 'finish' }],
  ['the move has ended', { ...move(settled, settled), movedAt: AT }, { kind: 'startAgain' }],
])('the next action when %s', (_, given, action) => {
  expect(nextMoveAction(given)).toMatchObject(action);
});

test('the gap counts calendar days, also across daylight saving', () => {
  const gap = (sold: string, bought: string) =>
    settlementGap(move({ sales: [sale([], sold)] }, { sales: [sale([], bought)] }));
  expect(gap('2027-09-26', '2027-10-10')).toEqual({ kind: 'noHome', days: 14 });
  expect(gap('2027-04-05', '2027-04-03')).toEqual({ kind: 'twoHomes', days: 2 });
  expect(gap('2027-06-01', '2027-06-01')).toEqual({ kind: 'sameDay', days: 0 });
  expect(settlementGap(move({ sales: [sale()] }, { sales: [sale(), sale()] }))).toBeNull();
  expect(settlementGap(move(settled, settled))).toBeNull();
});
