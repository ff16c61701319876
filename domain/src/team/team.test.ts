import { describe, expect, test } from 'vitest';
import { fieldErrors } from '../api/errors';
import { assignedContactInputSchema, contactInputSchema, dialNumber, phoneSchema } from './contacts';
import { settlementNeeds } from './move';
import { newRequestSchema } from './requests';

const agent = { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234' };

describe('contacts', () => {
  test.each([
    ['0412 345 678', '0412345678'],
    ['(08) 9123-4567', '0891234567'],
    ['+61 (0)8 9123 4567', '+61891234567'],
    ['\u202a+61\u00a0412\u2011345\u2011678\u202c', '+61412345678'],
    ['9123.4567', '91234567'],
    ['13 12 34', '131234'],
    ['1300 123 456', '1300123456'],
    ['0412\u200b 345\u200d 678\u200b', '0412345678'],
  ])('the phone number %s dials %s', (typed, dialled) => {
    expect(dialNumber(phoneSchema.parse(typed))).toBe(dialled);
  });

  test.each(['0412', 'ring me', '0412 345 678 x2', '04+12345678', '1'.repeat(16)])('%s is no phone number', (typed) => {
    expect(phoneSchema.safeParse(typed).error?.issues[0]?.message).toMatch(/like 0412/);
  });

  test.each(['SA1234', 'Lic. No. 000123L', '05 012-345/B', 'Practising certificate #77'])(
    'the licence %s is kept as typed',
    (licence) => expect(contactInputSchema.parse({ ...agent, licence: ` ${licence} ` }).licence).toBe(licence),
  );

  test('blank optional fields are null, but a contact from staff needs one of them', () => {
    const blank = { ...agent, phone: '  ', email: null };
    expect(contactInputSchema.parse(blank)).toEqual({ ...agent, phone: null, email: null });
    expect(fieldErrors(assignedContactInputSchema.safeParse(blank).error!)).toEqual({
      phone: 'Enter a phone number or an email address.',
    });
    expect(assignedContactInputSchema.parse({ ...agent, email: ' Pat@Example.com' }).email).toBe('pat@example.com');
  });
});

test('topics are read in any spelling and order, and counted once', () => {
  const topics = ['Contracts', 'market advice', 'contracts'];
  expect(newRequestSchema.parse({ kind: 'agent_assist', topics }).topics).toEqual(['marketAdvice', 'contracts']);
});

test('a move needs a professional for each state, the selling state first', () => {
  expect(settlementNeeds({ sellingState: 'WA', buyingStates: ['WA'] })).toEqual([
    { state: 'WA', side: 'both', role: 'settlementAgent' },
  ]);
  expect(settlementNeeds({ sellingState: 'VIC', buyingStates: ['NT', 'QLD'] })).toEqual([
    { state: 'VIC', side: 'selling', role: 'conveyancer' },
    { state: 'NT', side: 'buying', role: 'conveyancingAgent' },
    { state: 'QLD', side: 'buying', role: 'solicitor' },
  ]);
});
