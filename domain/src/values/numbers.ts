import { z } from 'zod';
import { lenient } from './text';

const GROUPED_DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** A whole number in a range, also when it arrives as text such as "1,012". */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const message = `Enter a whole number from ${groupDigits(min)} to ${groupDigits(max)}.`;
  return lenient(z.int(message).min(min, message).max(max, message), (text) =>
    GROUPED_DIGITS.test(text.trim()) ? Number(text.replace(/\D/g, '')) : text,
  );
}
