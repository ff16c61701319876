import { BLANK_WORKSHEET, changeWorksheet, type Move } from '@movematch/domain';
import { startingFigures } from './prices';

const home = {
  id: 'villa',
  type: 'villa',
  suburb: 'Noosaville',
  state: 'QLD',
  valueBand: { minAud: 700_000, maxAud: 800_000 },
} as const;
const saved = changeWorksheet(BLANK_WORKSHEET, { homeId: 'villa', salePriceAud: 910_000, purchasePriceAud: 720_000 });
const half = (amountAud: number) => ({ sales: [{ home, terms: { amountAud } }] });
const move = { selling: half(920_000), buying: half(730_000) } as unknown as Move;

function pricesFrom(subject: object, known: object) {
  const nothing = { saved: BLANK_WORKSHEET, move: undefined, estimateAud: 900_000 };
  const { figures } = startingFigures(subject, { ...nothing, ...known });
  return [figures.salePriceAud, figures.purchasePriceAud];
}

test('an offer outranks an agreed price, that a saved one, and that an estimate or the top of a band', () => {
  expect(pricesFrom({}, {})).toEqual([900_000, null]);
  expect(pricesFrom({ home }, {})).toEqual([900_000, 800_000]);
  expect(pricesFrom({ home }, { saved })).toEqual([910_000, 720_000]);
  expect(pricesFrom({}, { saved, move })).toEqual([920_000, 730_000]);
  expect(pricesFrom({ home, buyForAud: 740_000 }, { saved, move })).toEqual([920_000, 740_000]);
  expect(pricesFrom({ home: { ...home, id: 'another' } }, { saved, move })).toEqual([920_000, 800_000]);
});
