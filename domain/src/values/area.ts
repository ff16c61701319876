import { z } from 'zod';
import { groupDigits, readQuantity } from './numbers';
import { plainText } from './text';

const MAX_LAND_SQM = 1_000_000_000;
/** A smaller fraction with no unit is hectares or acres, and we cannot tell which. */
const SMALLEST_BARE_FRACTION = 20;

const SQM_PER_UNIT: [RegExp, number][] = [
  [/^(m2|m²|m\^2|m|sq\.? ?m(trs?|etres?|eters?)?|square ?(m|metres?|meters?)|(metres?|meters?)( squared?)?)$/, 1],
  [/^(has?|hectares?)$/, 10_000],
  [/^(ac|acres?)$/, 4046.8564224],
  // Older Queensland blocks are still advertised in perches.
  [/^perch(es)?$/, 25.29285264],
];

const SIZE = /^(?:about |approx\.? ?|~ ?)?([\d,./½¼¾ ]*[\d½¼¾])[ -]?(.*?)\.?(?: approx)?$/;

const NOT_A_SIZE = 'Enter a size like 650, 1.2 ha or 5 acres.';
const NEEDS_UNIT = 'Add the unit: m², ha or acres.';
const TWO_WAYS = 'This could be read two ways. Use a comma for thousands, like 1,012.';
const OUT_OF_RANGE = `Enter a size of up to ${groupDigits(MAX_LAND_SQM)} m².`;

type ParsedArea = { ok: true; sqm: number } | { ok: false; message: string };

const spellFractions = (text: string): string =>
  text.replace(/^(a )?half(?:[ -]an?\b)?/, '½').replace(/^(a )?quarter(?: of)?(?:[ -]an?\b)?/, '¼');

/** Reads a land size, to the nearest square metre. With no unit it is in square metres. */
export function parseArea(typed: string): ParsedArea {
  const text = plainText(typed).toLowerCase();
  const [, amount = '', unit = ''] = (text.length <= 40 && SIZE.exec(spellFractions(text))) || [];
  const quantity = readQuantity(amount);
  const sqmPerUnit = unit ? SQM_PER_UNIT.find(([name]) => name.test(unit))?.[1] : 1;
  if (quantity === undefined || sqmPerUnit === undefined) return { ok: false, message: NOT_A_SIZE };
  if (sqmPerUnit === 1 && /^[1-9]\d{0,2}\.\d{3}$/.test(amount)) return { ok: false, message: TWO_WAYS };
  if (!unit && !Number.isInteger(quantity) && quantity < SMALLEST_BARE_FRACTION)
    return { ok: false, message: NEEDS_UNIT };
  const sqm = Math.round(quantity * sqmPerUnit);
  return sqm <= MAX_LAND_SQM ? { ok: true, sqm } : { ok: false, message: OUT_OF_RANGE };
}

function toSqm(size: number | string | null | undefined, context: z.RefinementCtx): unknown {
  if (typeof size !== 'string' && typeof size !== 'number') return size;
  // A JSON number has one reading, so it is given more places than a group of thousands has.
  const text = typeof size === 'number' && !Number.isInteger(size) ? size.toFixed(4) : plainText(String(size));
  if (text === '') return null;
  const parsed = parseArea(text);
  if (parsed.ok) return parsed.sqm;
  context.addIssue({ code: 'custom', message: parsed.message });
  return z.NEVER;
}

/** Blank and 0 both mean that no size was given. */
export const landSizeSchema = z
  .preprocess(toSqm, z.number(NOT_A_SIZE).min(0).max(MAX_LAND_SQM).nullish())
  .optional()
  .transform((size) => size || null);
