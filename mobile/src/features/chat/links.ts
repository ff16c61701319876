import { dialNumber } from '@movematch/domain';
import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** Set where the text is a web address, an email address or a phone number. */
  url?: string;
}

// Ten-digit Australian numbers only, so that no price, date or account number is taken for one.
const PHONE = /(?<![\w$.,+-])(?:(?:\+61 ?(?:\(0\))?|\(?0)[2-478]\)?(?:[ -]?\d){8}|1[38]00(?:[ -]?\d){6})(?![\w])/g;
const OPENABLE = /^(https?|mailto):/i;

/** A message cut into its plain and tappable parts. Joined again, they are the message as it was typed. */
export function splitLinks(text: string): TextPart[] {
  const addresses = find(text, { defaultProtocol: 'https' }).filter(({ href }) => OPENABLE.test(href));
  const phones = [...text.matchAll(PHONE)].map(({ 0: number, index: start }) => ({
    start,
    end: start + number.length,
    href: `tel:${dialNumber(number)}`,
  }));

  const parts: TextPart[] = [];
  let done = 0;
  for (const { start, end, href } of [...addresses, ...phones].sort((one, other) => one.start - other.start)) {
    if (start < done) continue;
    parts.push({ text: text.slice(done, start) }, { text: text.slice(start, end), url: href });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text !== '');
}
