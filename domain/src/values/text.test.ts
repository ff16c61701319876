import fc from 'fast-check';
import { expect, test } from 'vitest';
import { choice, emailSchema, exactText, line, paragraph } from './text';

test('any storable text is kept exactly as typed', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 40 }).filter((text) => !text.includes('\0'));
  fc.assert(
    fc.property(texts, (text) => {
      expect(exactText(2_000).parse(text)).toBe(text);
    }),
    { seed: 20_270_106 },
  );
  expect(exactText(100).parse(' <b>👩🏽‍🌾 房子</b>\n')).toBe(' <b>👩🏽‍🌾 房子</b>\n');
});

test.each(['a\0b', 'half \ud83d', '\ude00 half'])('text that the database cannot hold is refused: %j', (text) => {
  expect(exactText(100).safeParse(text).error?.issues[0]?.message).toMatch(/cannot be saved/);
});

test('a limit is inclusive, and its refusal states it', () => {
  expect(exactText(2_000).safeParse('a'.repeat(2_000)).success).toBe(true);
  expect(exactText(2_000).safeParse('a'.repeat(2_001)).error?.issues[0]?.message).toMatch(/2,000 characters/);
});

test('a paragraph keeps its lines, and a line loses stray spaces', () => {
  expect(paragraph(50).parse('  one\n\n two ')).toBe('one\n\n two');
  expect(line(50, 'Enter a name.').parse('  Mary \u00a0\n Anne ')).toBe('Mary Anne');
  expect(line(50, 'Enter a name.').safeParse(' \t').error?.issues[0]?.message).toBe('Enter a name.');
});

test('a choice ignores case and spacing, and lists the options when it fails', () => {
  const topic = choice(['marketAdvice', 'contracts']);
  expect([' Market advice', 'MARKET_ADVICE'].map((text) => topic.parse(text))).toEqual([
    'marketAdvice',
    'marketAdvice',
  ]);
  expect(topic.safeParse('market').error?.issues[0]?.message).toBe('Choose one of: marketAdvice, contracts.');
});

test.each([
  '\u200bpat.o’neil@example.com\u200b',
  "\u202apat.o'neil＠example.com\u202c",
  "Pat O'Neil <Pat.O'Neil@example.com>",
  "mailto:pat.o'neil@example.com",
])('a pasted email address is the clean one: %j', (pasted) => {
  expect(emailSchema.parse(pasted)).toBe("pat.o'neil@example.com");
});

test('a line loses invisible marks, but not the joiners and punctuation of a name', () => {
  const name = line(50, 'Enter a name.');
  expect(name.parse('\ufeffO’Ne\u00adil \u200b')).toBe('O’Neil');
  expect(name.parse('علی\u200cرضا')).toBe('علی\u200cرضا');
  expect(name.safeParse('\u200b').success).toBe(false);
});

test('an email address ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(" Pat.O'Neil+Home@Example.com.au ")).toBe("pat.o'neil+home@example.com.au");
  expect(emailSchema.safeParse('pat@example').success).toBe(false);
});
