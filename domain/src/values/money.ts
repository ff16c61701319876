import { z } from 'zod';
import { groupDigits } from './numbers';
import { lenient, plainText } from './text';

type ParsedAud = { ok: true; amountAud: number } | { ok: false; message: string };

const NOT_AN_AMOUNT = 'Enter an amount in dollars, like $850,000.';
const NOT_WHOLE = 'Enter whole dollars, without cents.';
const MAX_TYPED_LENGTH = 40;
const AMOUNT =
  /^(?:aud|au?)? ?\$? ?(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.(\d*))? ?(k|thousand|grand|m|mn|mill?|millions?)? ?(?:aud|dollars?|\$)?\.?$/;

/** Reads an amount as people type or paste it: "$850,000.00", "850 000", "850k", "1.2 mill" or "850,000 dollars". */
export function parseAud(text: string): ParsedAud {
  const tidied = plainText(text).toLowerCase();
  const parts = tidied.length <= MAX_TYPED_LENGTH ? AMOUNT.exec(tidied) : null;
  if (!parts) return { ok: false, message: NOT_AN_AMOUNT };

  const [, dollars = '', fraction = '', suffix] = parts;
  if (!suffix && fraction.length > 2) {
    return { ok: false, message: `"${text.trim()}" could be read two ways. Use commas, like $850,000.` };
  }
  // Shifting the digits keeps 1.1m exact, which multiplying would not.
  const places = suffix === undefined ? 0 : suffix.startsWith('m') ? 6 : 3;
  if (/[1-9]/.test(fraction.slice(places))) return { ok: false, message: NOT_WHOLE };
  const digits = dollars.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0');
  return { ok: true, amountAud: Number(digits) };
}

/** "$850,000" */
export function formatAud(amountAud: number): string {
  return `${amountAud < 0 ? '-' : ''}$${groupDigits(Math.abs(amountAud))}`;
}

/** "$850k" or "$1.25m". Hermes has no compact number format. */
export function formatAudShort(amountAud: number): string {
  if (amountAud < 1000) return formatAud(amountAud);
  const thousands = Math.round(amountAud / 1000);
  return thousands < 1000 ? `$${thousands}k` : `$${Math.round(amountAud / 10_000) / 100}m`;
}

export const MIN_AMOUNT_AUD = 10_000;
export const MAX_AMOUNT_AUD = 50_000_000;

export function audAmount(min = MIN_AMOUNT_AUD, max = MAX_AMOUNT_AUD): z.ZodType<number, number | string> {
  const range = `Enter an amount from ${formatAud(min)} to ${formatAud(max)}.`;
  const schema = z.number(NOT_AN_AMOUNT).min(min, range).max(max, range).int(NOT_WHOLE);
  return lenient(schema, (text, refuse) => {
    const parsed = parseAud(text);
    return parsed.ok ? parsed.amountAud : refuse(parsed.message);
  });
}

export const valueBandSchema = z.object({ minAud: z.number(), maxAud: z.number() });
export type ValueBand = z.infer<typeof valueBandSchema>;

/** The fixed band that other members see in place of an exact value. */
export function valueBandOf(valueAud: number): ValueBand {
  const step = valueAud < 2_000_000 ? 100_000 : valueAud < 5_000_000 ? 250_000 : 1_000_000;
  const minAud = valueAud - (valueAud % step);
  return { minAud, maxAud: minAud + step };
}
