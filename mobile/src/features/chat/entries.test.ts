import { ME, message } from '../../../test/chat/rig';
import { toTimeline } from './entries';

const oldestFirst = (messages, unsent = []) =>
  toTimeline({ history: { messages, marker: 0 }, otherReadSeq: 1 }, unsent, ME).reverse();

test('my messages keep one id from Sending to Read', () => {
  const stored = ['a', 'b'].map((clientId, index) => message(index + 1, { senderId: ME, clientId }));
  const queuedAt = stored[0].sentAt;
  const unsent = [
    { clientId: 'b', queuedAt },
    { clientId: 'c', queuedAt, refusal: 'No.' },
    { clientId: 'd', queuedAt },
  ];
  const rows = oldestFirst(stored, unsent).map(({ id, delivery }) => `${id} ${delivery}`);
  expect(rows).toEqual(['a read', 'b sent', 'c notSent', 'd sending']);
});

test('a day starts at local midnight, and a message that waited overnight starts none', () => {
  const instants = ['2027-01-05T12:59:00.000Z', '2027-01-05T13:01:00.000Z', '2027-01-06T00:01:00.000Z'];
  const messages = instants.map((sentAt, index) => message(index + 1, { sentAt }));
  const rows = oldestFirst(messages, [{ clientId: 'a', queuedAt: instants[0] }]);
  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, true, false, false]);
});

test('a gap and an erased message are marked', () => {
  const rows = oldestFirst([message(1), message(3, { senderId: null, text: null, kind: 'offer' })]);
  expect(rows).toMatchObject([{ followsGap: false }, { followsGap: true, kind: 'erased' }]);
});

test('only the newest line about a viewing becomes its card', () => {
  const about = ['first', 'second', null, 'first'].map((viewingId, index) => message(index + 1, { viewingId }));
  expect(oldestFirst(about).map(({ viewingId }) => viewingId)).toEqual([undefined, 'second', undefined, 'first']);
});
