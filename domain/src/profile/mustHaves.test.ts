import { describe, expect, it } from 'vitest';
import { featureBits, HOME_FEATURES, packFeatures, unpackFeatures } from './features';
import { answerTo, featureNamedBy, MUST_HAVE_TEXT, readMustHaves, splitMustHaves } from './mustHaves';

describe("an owner's answers", () => {
  it('keep their stored positions', () => {
    const stored = [
      'singleLevel',
      'lift',
      'garden',
      'garage',
      'pets',
      'study',
      'pool',
      'shops',
      'transport',
      'schools',
    ] as const;
    expect(stored.map((feature) => featureBits([feature]))).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 512]);
  });

  it('tell no from not stated', () => {
    const answers = unpackFeatures(packFeatures('villa', { singleLevel: true, lift: false }));
    expect(answers).toStrictEqual({ singleLevel: true, lift: false });
    expect(HOME_FEATURES.slice(0, 3).map((feature) => answerTo(feature, answers))).toEqual(['yes', 'no', 'notStated']);
  });

  it('say nothing of a building on land', () => {
    expect(unpackFeatures(packFeatures('land', { singleLevel: true, shops: true }))).toEqual({ shops: true });
  });
});

describe('must-haves', () => {
  it('read each listed text as its feature', () => {
    expect(HOME_FEATURES.map((feature) => featureNamedBy(MUST_HAVE_TEXT[feature]))).toEqual(HOME_FEATURES);
  });

  it('count other ways to name a feature once, and leave the rest as questions', () => {
    const questions = ['Double garage', 'No pool', 'No garden to look after', 'Lift or ground floor', 'Garage?'];
    const named = [' single-storey. ', 'No stairs', 'a lift', 'Pet-friendly', 'Close to the shops', 'BACKYARD'];
    expect(readMustHaves([...named, ...questions])).toEqual({
      features: ['singleLevel', 'lift', 'pets', 'shops', 'garden'],
      questions,
    });
  });

  it.each([
    ['strata under $1,500 a quarter', ['strata under $1,500 a quarter']],
    ['under $1,250,000,lift; a bath\nshed,,', ['under $1,250,000', 'lift', 'a bath', 'shed']],
    ['level 1,2 bathrooms', ['level 1', '2 bathrooms']],
    ['pets (a cat, a dog), views (sea, shed', ['pets (a cat, a dog)', 'views (sea', 'shed']],
  ])('split %j', (typed, list) => expect(splitMustHaves(typed)).toEqual(list));
});
