import { formatAud, parseAud } from '@movematch/domain';
import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import { editBetween } from './useCursor';

const DOLLARS = createNumberMask({ prefix: ['$'], delimiter: ',', precision: 0 });
const ONLY_MASKED_DIGITS = /^\$?[\d,]*$/;

/** The amount written out in full, or the text untouched for the schema to explain. */
export function settleAmount(text: string): string {
  const parsed = parseAud(text);
  return parsed.ok ? formatAud(parsed.amountAud) : text;
}

/** A mask keeps only digits, which would turn a pasted "85,000.00" into $8,500,000. So only keystrokes are masked. */
export function maskAmount(text: string, previous: string): string {
  if (editBetween(previous, text).insertedLength > 1) return settleAmount(text);
  if (!ONLY_MASKED_DIGITS.test(text) || !ONLY_MASKED_DIGITS.test(previous)) return text;
  return /\d/.test(text) ? formatWithMask({ text, mask: DOLLARS }).masked : '';
}
