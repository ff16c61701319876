import { expect, test } from 'vitest';
import { screenFor } from './screens';

test('a lapsed circle, which is no longer stored, leads to the list of circles', () => {
  expect(screenFor('circleLapsed', { userId: 'me', otherId: null, conversationId: null, recordId: null })).toBe(
    '/circles',
  );
});
