import { z } from 'zod';
import { lenient } from './text';

const GROUPED_DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;

export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

const DECIMAL = /^(\d*|\d{1,3}(?:[, ]\d{3})+)(\.\d+)?$/;
const FRACTION = /^(?:(\d+) )?(\d)\/([1-9])$/;
const FRACTION_SIGNS: Record<string, string> = { '½': '1/2', '¼': '1/4', '¾': '3/4' };

/** Reads "1,012.5", ".5", "2½" or "2 1/2". Undefined for anything else. */
export function readQuantity(text: string): number | undefined {
  const spelt = text.replace(/ ?([½¼¾])/, (_, sign: string) => ` ${FRACTION_SIGNS[sign]}`).trim();
  const [isFraction, whole = 0, top, bottom] = FRACTION.exec(spelt) ?? [];
  if (isFraction) return Number(whole) + Number(top) / Number(bottom);
  return spelt !== '' && DECIMAL.test(spelt) ? Number(spelt.replace(/[, ]/g, '')) : undefined;
}

/** A whole number in a range, also when it arrives as text such as "1,012" or "3.0". */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const message = `Enter a whole number from ${groupDigits(min)} to ${groupDigits(max)}.`;
  return lenient(z.int(message).min(min, message).max(max, message), (text) =>
    GROUPED_DIGITS.test(text) ? readQuantity(text) : text,
  );
}
