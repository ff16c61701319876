import { arrives, CHAT, ME, message, range, Rig, THEM } from '../../../../test/chat/rig';
import { RECEIPT_INTERVAL_MS } from './receipts';
import { SAVED_MESSAGES } from './savedThreads';
import { LONGEST_BACKFILL } from './thread';

const receipt = (readerId, upTo) => ['message.read', { conversationId: CHAT, readerId, upTo }];
const receiptsSent = (rig) => rig.socket.sent('message.read').map(({ upTo }) => upTo);
const grow = (rig, last) => (rig.server.messages = range(1, last).map((seq) => message(seq)));
const savedText = (rig) => JSON.stringify(Object.values(rig.stores).map((store) => [...store.texts]));

async function opened(storedMessages) {
  const rig = new Rig(storedMessages);
  rig.close = rig.thread.open();
  await rig.play(['connect']);
  return rig;
}

describe('history', () => {
  test('repeated and overtaking events end up once each, in order', async () => {
    const rig = await opened(1);
    grow(rig, 4);
    await rig.play(arrives(4), arrives(2), arrives(4), arrives(3), arrives(1));
    expect(rig.seqs).toEqual([1, 2, 3, 4]);
  });

  test('the marker waits at a gap, even over a restart, until a fetch succeeds', async () => {
    const rig = await opened(2);
    grow(rig, 5);
    rig.server.failing = 'messages';
    await rig.play(arrives(5));
    rig.launch();
    await rig.play(['connect']);
    expect([rig.seqs, rig.thread.state.get().history.marker]).toEqual([[1, 2, 5], 2]);

    rig.server.failing = '';
    await rig.wait(500);
    expect(rig.seqs).toEqual([1, 2, 3, 4, 5]);
    expect(rig.thread.state.get()).toMatchObject({ history: { marker: 5 }, failure: null });
  });

  test('a short absence is filled in, and a long one starts again from the newest page', async () => {
    const rig = await opened(10);
    grow(rig, 10 + LONGEST_BACKFILL);
    await rig.play(['disconnect'], ['connect']);
    expect(rig.seqs).toEqual(range(1, 10 + LONGEST_BACKFILL));
    grow(rig, 1000);
    await rig.play(['disconnect'], ['connect']);
    expect(rig.seqs).toEqual(range(951, 1000));
  });

  test('a chat of 10,000 opens with one page, pages back, and saves only the newest', async () => {
    const rig = await opened(10_000);
    expect(rig.calls.filter(({ name }) => name === 'messages')).toHaveLength(1);
    await Promise.all([rig.thread.loadOlder(), rig.thread.loadOlder()]);
    await rig.thread.loadOlder();
    expect(rig.seqs).toEqual(range(9851, 10_000));

    rig.close();
    expect(rig.seqs).toHaveLength(SAVED_MESSAGES);
    rig.launch();
    await rig.play(arrives(7));
    expect(rig.seqs).toEqual(range(9901, 10_000));
  });

  test('a server restored from a backup replaces what it no longer has', async () => {
    const rig = await opened(5);
    rig.server.messages = [message(1), message(2), message(3, { id: 'rewritten' })];
    await rig.play(['disconnect'], ['connect']);
    expect(rig.thread.state.get().history.messages).toEqual(rig.server.messages);
  });

  test('a reply to a stopped engine writes nothing', async () => {
    const rig = new Rig(3);
    rig.socket.replay(['connect']);
    rig.thread.refresh();
    rig.engine.stop();
    await rig.wait(0);
    expect(rig.stores.history.keys()).toEqual([]);
  });
});

describe('ticks', () => {
  test('their marker comes from events and from catch-up, and never moves back', async () => {
    const rig = await opened(9);
    await rig.play(receipt(THEM, 4), receipt(THEM, 2), receipt(ME, 9), ['disconnect'], ['connect']);
    expect(rig.thread.state.get().otherReadSeq).toBe(4);
    rig.server.details = { otherReadSeq: 7 };
    await rig.play(['disconnect'], ['connect']);
    expect(rig.thread.state.get().otherReadSeq).toBe(7);
  });

  test('receipts go only while the chat is in front, a burst as one, and never past a gap', async () => {
    const rig = await opened(2);
    expect(receiptsSent(rig)).toEqual([]);
    const stopWatching = rig.thread.watch();
    rig.server.failing = 'messages';
    await rig.play(arrives(3), arrives(4), arrives(6));
    await rig.wait(RECEIPT_INTERVAL_MS);
    stopWatching();
    await rig.play(arrives(5));
    await rig.wait(RECEIPT_INTERVAL_MS);
    expect(receiptsSent(rig)).toEqual([2, 4]);
  });

  test('what was read offline is reported after a restart, until the server confirms it', async () => {
    const rig = await opened(3);
    await rig.play(['disconnect']);
    rig.thread.watch();
    rig.launch();
    for (const answer of [[], [receipt(ME, 3)], []]) {
      await rig.play(['connect']);
      await rig.play(...answer, ['disconnect']);
      await rig.wait(RECEIPT_INTERVAL_MS);
    }
    expect(receiptsSent(rig)).toEqual([3, 3]);
  });
});

describe('endings', () => {
  test.each([
    ['heard', [['conversation.blocked', { conversationId: CHAT }]]],
    ['missed', [['disconnect'], ['connect']]],
  ])('a block that was %s leaves nothing on the device', async (_, script) => {
    const rig = await opened(3);
    rig.thread.saveDraft('Half a thought');
    rig.engine.outbox.add(CHAT, 'Too late');
    rig.server.isBlocked = true;
    await rig.play(...script);
    await rig.play(arrives(4));
    expect([rig.thread.state.get().isGone, rig.seqs, rig.otherLeft]).toEqual([true, [], [THEM]]);
    expect(rig.engine.outbox.unsent.get()).toHaveLength(1);
    rig.close();
    expect(savedText(rig)).toBe('[[],[],[]]');
  });

  test('a departure removes the name from a closed chat, and the purge removes their words', async () => {
    const rig = new Rig();
    rig.server.messages = [message(1, { text: 'Theirs' }), message(2, { senderId: ME, text: 'Mine' })];
    await rig.play(['connect']);
    expect(savedText(rig)).toContain('Blair');

    rig.server.details = { other: null, readOnlyReason: 'formerMember' };
    await rig.play(['changed', { topics: ['conversations'] }]);
    expect(savedText(rig)).not.toContain('Blair');
    expect(savedText(rig)).toContain('Theirs');

    rig.server.messages[0] = message(1, { senderId: null, text: null });
    rig.launch();
    await rig.play(['connect']);
    expect(savedText(rig)).not.toContain('Theirs');
    expect(savedText(rig)).toContain('Mine');
    expect(rig.otherLeft).toEqual([THEM, THEM]);
  });
});

test('each conversation keeps its own draft over a restart', () => {
  const rig = new Rig();
  rig.thread.saveDraft('Half a thought');
  rig.launch();
  expect([rig.thread.draft.get(), rig.engine.thread('elsewhere').draft.get()]).toEqual(['Half a thought', '']);
});
