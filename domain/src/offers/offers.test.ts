import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { laterOfferCopy, offerActionsFor, offerExpiry, offerStatusAt, ruleOnOfferAction } from './lifecycle';
import { OFFER_STATUSES, type Offer } from './offer';
import { findSwap } from './swap';
import { changeInTerms, isFarFromBand, settlementDateProblem, settlementFit } from './terms';

const ann = { id: 'ann', firstName: 'Ann', lastInitial: 'A' };
const bob = { id: 'bob', firstName: 'Bob', lastInitial: 'B' };
const MADE = new Date('2027-04-01T00:00:00Z');
const EXPIRY = new Date('2027-04-08T00:00:00Z');

const annsOffer = (change: Partial<Offer> = {}): Offer => ({
  id: 'offer',
  conversationId: 'chat',
  clientId: null,
  propertyId: 'home',
  fromUserId: ann.id,
  toUserId: bob.id,
  buyer: ann,
  seller: bob,
  home: null,
  amountAud: 900_000,
  settlementDate: '2027-06-01',
  conditions: '',
  swapNote: null,
  status: 'open',
  sale: change.status === 'accepted' ? { id: 'sale', status: 'active' } : null,
  isBackUp: false,
  parentOfferId: null,
  parentTerms: null,
  createdAt: MADE.toISOString(),
  expiresAt: offerExpiry(MADE).toISOString(),
  closedAt: null,
  ...change,
});
const bobsOffer = (change: Partial<Offer> = {}) =>
  annsOffer({ fromUserId: bob.id, toUserId: ann.id, buyer: bob, seller: ann, amountAud: 700_000, ...change });

describe('the state machine', () => {
  test('the recipient answers, the sender withdraws, and nobody else does anything', () => {
    expect(offerActionsFor(annsOffer(), bob.id, MADE)).toEqual(['accept', 'counter', 'decline']);
    expect(offerActionsFor(annsOffer(), ann.id, MADE)).toEqual(['withdraw']);
    expect(offerActionsFor(annsOffer(), 'stranger', MADE)).toEqual([]);
    expect(ruleOnOfferAction(annsOffer(), 'accept', ann.id, MADE)).toEqual({ ok: false, reason: 'wrongParty' });
  });

  test.each(OFFER_STATUSES.filter((status) => status !== 'open'))('%s is final, and never expires', (status) => {
    const offer = annsOffer({ status });
    expect([...offerActionsFor(offer, ann.id, MADE), ...offerActionsFor(offer, bob.id, MADE)]).toEqual([]);
    expect(ruleOnOfferAction(offer, 'accept', bob.id, EXPIRY)).toEqual({ ok: false, reason: 'closed', status });
  });

  test('an offer expires at 168 hours exactly', () => {
    expect(offerStatusAt(annsOffer(), new Date(EXPIRY.getTime() - 1))).toBe('open');
    expect(offerStatusAt(annsOffer(), EXPIRY)).toBe('expired');
    expect(offerActionsFor(annsOffer(), bob.id, EXPIRY)).toEqual([]);
  });

  test('a copy that arrives late cannot reopen an offer', () => {
    const [open, accepted] = [annsOffer(), annsOffer({ status: 'accepted' })];
    expect(laterOfferCopy(accepted, open)).toBe(accepted);
    expect(laterOfferCopy(open, accepted)).toBe(accepted);
  });
});

describe('terms', () => {
  test('today is not a past date, and both ends of a timeframe are within it', () => {
    expect(settlementDateProblem('2027-04-01', '2027-04-01')).toBeUndefined();
    expect(settlementDateProblem('2027-03-31', '2027-04-01')).toMatch(/has passed/);
    const timeframe = { earliest: '2027-05-01', latest: '2027-07-01' };
    const fits = ['2027-04-30', '2027-05-01', '2027-07-01', '2027-07-02'].map((day) => settlementFit(day, timeframe));
    expect(fits).toEqual(['before', 'within', 'within', 'after']);
  });

  test('a missing or extra zero stands out from hard bargaining', () => {
    const band = { minAud: 800_000, maxAud: 900_000 };
    const amounts = [85_000, 600_000, 1_200_000, 8_500_000];
    expect(amounts.map((amount) => isFarFromBand(amount, band))).toEqual([true, false, false, true]);
  });

  test('a counter says what it changed', () => {
    const first = { amountAud: 900_000, settlementDate: '2027-10-10', conditions: '' };
    expect(changeInTerms(first, { amountAud: 925_000, settlementDate: '2027-09-26', conditions: 'Finance' })).toEqual({
      amountAud: 25_000,
      settlementDays: -14,
      hasNewConditions: true,
    });
  });
});

describe('the swap', () => {
  test('whoever buys the dearer home pays the difference', () => {
    const offers = [annsOffer({ status: 'accepted' }), bobsOffer({ settlementDate: '2027-06-15' })];
    expect(findSwap(offers, ann.id, MADE)).toMatchObject({
      payer: 'me',
      differenceAud: 200_000,
      daysFromSaleToPurchase: -14,
      isBothAccepted: false,
    });
    expect(findSwap([annsOffer(), bobsOffer({ amountAud: 900_000 })], ann.id, MADE)?.payer).toBe('nobody');
  });

  test('it needs a standing offer on each home, between current members', () => {
    expect(findSwap([annsOffer(), annsOffer({ fromUserId: bob.id })], ann.id, MADE)).toBeNull();
    expect(findSwap([annsOffer(), bobsOffer({ status: 'declined' })], ann.id, MADE)).toBeNull();
    expect(findSwap([annsOffer({ status: 'accepted' }), bobsOffer()], ann.id, EXPIRY)).toBeNull();
    expect(findSwap([annsOffer({ seller: null }), bobsOffer({ buyer: null })], ann.id, MADE)).toBeNull();
  });

  test('the agreed figure stays while newer terms are only proposed, and goes with its sale', () => {
    const counter = annsOffer({ fromUserId: bob.id, amountAud: 950_000, createdAt: '2027-04-02T00:00:00Z' });
    const offers = [annsOffer({ status: 'accepted' }), counter, bobsOffer({ status: 'accepted' })];
    expect(findSwap(offers, ann.id, MADE)).toMatchObject({
      differenceAud: 200_000,
      isBothAccepted: true,
      buying: { amountAud: 900_000, proposal: { amountAud: 950_000 } },
      selling: { proposal: null },
    });

    offers[0]!.sale!.status = 'calledOff';
    expect(findSwap(offers, ann.id, MADE)).toMatchObject({ differenceAud: 250_000, isBothAccepted: false });
  });

  test('the two members always see the same swap from opposite sides', () => {
    const terms = fc.record({
      amountAud: fc.integer({ min: 10_000, max: 50_000_000 }),
      settlementDate: fc.constantFrom('2027-06-01', '2027-06-02', '2027-10-10'),
    });
    fc.assert(
      fc.property(terms, terms, (anns, bobs) => {
        const offers = [annsOffer(anns), bobsOffer(bobs)];
        const [hers, his] = [findSwap(offers, ann.id, MADE)!, findSwap(offers, bob.id, MADE)!];
        expect(his.payer).toBe({ me: 'them', them: 'me', nobody: 'nobody' }[hers.payer]);
        expect(his.differenceAud).toBe(hers.differenceAud);
        expect(his.daysFromSaleToPurchase + hers.daysFromSaleToPurchase).toBe(0);
      }),
      { seed: 20_270_106 },
    );
  });
});
