/** Words that any conditions might have, and so say nothing of who wrote a sentence. */
const COMMON_WORDS = new Set(
  (
    'a an and are as at be by conditional for from i if in is it must my of offer on or our subject that the this to ' +
    'we will with within would you your'
  ).split(' '),
);
const MIN_SHARED_LETTER_PAIRS = 0.6;
const MIN_INEXACT_LETTERS = 4;
const MAX_WORD_LETTERS = 20;
const PHRASE_WORDS = 3;

/** Each with the space that follows it, so that joining them gives the text back. */
export function sentencesOf(text: string): string[] {
  return text.split(/(?<=[.!?;…]\s+|[\n。]\s*)(?=\S)/u);
}

function wordsOf(sentence: string): string[] {
  const bare = sentence.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
  return bare.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [sentence.trim()];
}

/** The same for two copies of a sentence, whatever their case and punctuation. */
export const sentenceKey = (sentence: string): string => wordsOf(sentence).join(' ');

const telling = (words: string[]): string[] => words.filter((word) => !COMMON_WORDS.has(word));

const letterPairs = (word: string): string[] =>
  Array.from({ length: word.length + 1 }, (_, at) => ` ${word} `.slice(at, at + 2));

/** The same word, give or take a slip, an ending, or another word run into it. */
function isSameWord(a: string, b: string): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  if (shorter.length < MIN_INEXACT_LETTERS) return a === b;
  const pairs = letterPairs(shorter);
  const shared = pairs.filter((pair) => ` ${longer} `.includes(pair));
  return shared.length >= MIN_SHARED_LETTER_PAIRS * pairs.length;
}

function sharesPhrase(a: string[], b: string[]): boolean {
  const text = ` ${b.join(' ')} `;
  return a.some((_, at) => {
    const phrase = a.slice(at, at + PHRASE_WORDS);
    return phrase.length === PHRASE_WORDS && telling(phrase).length > 1 && text.includes(` ${phrase.join(' ')} `);
  });
}

/** Whether a sentence is the original edited: they share a phrase, or half of the shorter one's telling words. */
export function isEditOf(original: string, sentence: string): boolean {
  const [before, after] = [wordsOf(original), wordsOf(sentence)];
  if (sharesPhrase(before, after)) return true;
  const [a, b] =
    telling(before).length > 0 && telling(after).length > 0 ? [telling(before), telling(after)] : [before, after];
  // A slip can split a word in two.
  const [joinedA, joinedB] = [a.join(''), b.join('')];
  if (
    Math.abs(joinedA.length - joinedB.length) <= 1 &&
    joinedA.length <= MAX_WORD_LETTERS &&
    isSameWord(joinedA, joinedB)
  )
    return true;
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  return 2 * fewer.filter((word) => more.some((other) => isSameWord(word, other))).length >= fewer.length;
}
