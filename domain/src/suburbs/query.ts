import { STATES, type State } from '../values/states';
import { plainWords } from './names';

/** One way to read what was typed. The last word and the postcode may be unfinished. */
export interface Query {
  words: string[];
  states: readonly State[];
  postcode: string;
}

const MAX_QUERY_LENGTH = 100;
/** The "12 Smith St," of a pasted address. */
const STREET_ADDRESS = /^.*\d[a-z]? [a-z' -]+ [a-z]+\.?,/i;

const STATE_NAMES: Record<State, string> = {
  NSW: 'new south wales',
  VIC: 'victoria',
  QLD: 'queensland',
  WA: 'western australia',
  SA: 'south australia',
  TAS: 'tasmania',
  ACT: 'australian capital territory',
  NT: 'northern territory',
};

const SHORT_FORMS = new Map([
  ['nth', 'north'],
  ['sth', 'south'],
  ['ck', 'creek'],
  ['hts', 'heights'],
  ['pk', 'park'],
  ['bch', 'beach'],
  ['upr', 'upper'],
  ['lwr', 'lower'],
]);

const isNumber = (word: string): boolean => /^\d+$/.test(word);

/** "Pt" is Port before a name and Point after it, though Point Cook shows that it can be either. */
function wordings(words: string[]): string[][] {
  const full = words.map((word) => SHORT_FORMS.get(word) ?? word);
  if (!full.includes('pt')) return [full];
  return ['port', 'point'].map((meaning) => full.map((word) => (word === 'pt' ? meaning : word)));
}

function statesStartingWith(text: string): State[] {
  // Far more suburbs end in these than people spell out a state.
  if (/^(north|south|west)$/.test(text)) return [];
  return STATES.filter((state) => state.toLowerCase().startsWith(text) || STATE_NAMES[state].startsWith(text));
}

/** The last words may be part of the name or a state: "mount vic" is Mount Victoria, and "richmond vic" is not. */
function withAndWithoutState(words: string[], postcode: string): Query[] {
  const queries: Query[] = [{ words, states: STATES, postcode }];
  for (let split = words.length - 1; split >= (postcode ? 0 : 1); split--) {
    const states = statesStartingWith(words.slice(split).join(' '));
    if (states.length > 0) queries.push({ words: words.slice(0, split), states, postcode });
  }
  return queries;
}

/** For an address with no comma: the text without its first word, then its first two, and so on. */
export function endingsOfAddress(text: string): string[] {
  const typed = plainWords(text.slice(0, MAX_QUERY_LENGTH)).trim().split(/\s+/);
  const streetAt = typed.findIndex((word, at) => /^\d/.test(word) && /^[a-z]/.test(typed[at + 1] ?? '')) + 1;
  // A street's name is at least one word.
  return streetAt === 0 ? [] : typed.slice(streetAt + 1).map((_, at, rest) => rest.slice(at).join(' '));
}

/** Every plausible reading of the text, the most literal first. */
export function readQueries(text: string): Query[] {
  const typed: string[] =
    plainWords(text.slice(0, MAX_QUERY_LENGTH).replace(STREET_ADDRESS, '')).match(/[a-z]+|\d+/g) ?? [];
  if (typed.length === 0) return [];
  // Territorians often leave off the zero, and no street's postcode starts with 8.
  const postcode = typed.filter(isNumber).pop()?.replace(/^8/, '08') ?? '';
  const words = typed.filter((word) => !isNumber(word));
  const withoutCountry = words.length > 1 && words[words.length - 1] === 'australia' ? [words.slice(0, -1)] : [];
  return [words, ...withoutCountry].flatMap(wordings).flatMap((wording) => withAndWithoutState(wording, postcode));
}
