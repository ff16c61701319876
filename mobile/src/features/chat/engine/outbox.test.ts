import { acknowledged, arrives, CHAT, ME, message, Rig } from '../../../../test/chat/rig';
import { ACK_TIMEOUT_MS } from './outbox';

const refusal = (clientId, code, more = {}) => ['message.error', { clientId, code, message: 'No.', ...more }];

async function connectedWith(...texts) {
  const rig = new Rig();
  await rig.play(['connect']);
  for (const text of texts) rig.engine.outbox.add(CHAT, text);
  return rig;
}

test('messages queued offline survive a restart and go one at a time, in order', async () => {
  const rig = new Rig();
  rig.engine.outbox.add(CHAT, 'One');
  rig.launch();
  rig.engine.outbox.add(CHAT, 'Two');
  rig.launch();

  await rig.play(['connect']);
  expect(rig.socket.sent('message.send')).toEqual([{ clientId: 'client-1', conversationId: CHAT, text: 'One' }]);
  await rig.play(acknowledged('client-1', 1), acknowledged('client-2', 2));
  expect(rig.sentTexts).toEqual(['One', 'Two']);

  rig.launch();
  expect(rig.engine.outbox.unsent.get()).toEqual([]);
  expect(rig.thread.state.get().history.messages.map(({ text }) => text)).toEqual(['One', 'Two']);
});

test('a message that cannot be stored is neither shown nor sent', async () => {
  const rig = await connectedWith();
  rig.stores.outbox.write = () => {
    throw new Error('Disk full');
  };
  expect(() => rig.engine.outbox.add(CHAT, 'One')).toThrow('Disk full');
  expect([rig.engine.outbox.unsent.get(), rig.sentTexts]).toEqual([[], []]);
});

test('silence replaces the socket, and the same clientId goes again', async () => {
  const rig = await connectedWith('One', 'Two');
  await rig.wait(ACK_TIMEOUT_MS - 1);
  expect(rig.reconnects).toBe(0);
  await rig.wait(1);
  expect(rig.reconnects).toBe(1);
  await rig.play(['connect']);
  expect(rig.socket.sent('message.send').map(({ clientId }) => clientId)).toEqual(['client-1', 'client-1']);
});

test('an echo and repeated acknowledgements leave one copy and send the next once', async () => {
  const rig = await connectedWith('One', 'Two');
  const echo = arrives(1, { senderId: ME, clientId: 'client-1' });
  await rig.play(echo, acknowledged('client-1', 1), acknowledged('client-1', 1), echo);
  expect([rig.seqs, rig.sentTexts]).toEqual([[1], ['One', 'Two']]);
});

test("the other member's use of my clientId does not count as delivery", async () => {
  const rig = await connectedWith('One');
  await rig.play(arrives(1, { clientId: 'client-1' }));
  expect(rig.engine.outbox.unsent.get()).toHaveLength(1);
});

test('catch-up finds a message whose acknowledgement was lost', async () => {
  const rig = await connectedWith('One');
  rig.server.messages = [message(1, { senderId: ME, clientId: 'client-1' }), message(2)];
  await rig.play(['disconnect'], ['connect']);
  expect([rig.engine.outbox.unsent.get(), rig.seqs]).toEqual([[], [1, 2]]);
});

test('a refused message keeps its reason, lets the rest go, and is retried at the back', async () => {
  const rig = await connectedWith('One', 'Two', 'Three');
  await rig.play(refusal('client-1', 'invalid_input', { fields: { text: 'Too long.' } }));
  expect(rig.sentTexts).toEqual(['One', 'Two']);

  rig.launch();
  expect(rig.engine.outbox.find('client-1').refusal).toBe('Too long.');
  await rig.play(['connect']);
  rig.engine.outbox.retry('client-1');
  await rig.play(acknowledged('client-2', 1), acknowledged('client-3', 2));
  expect(rig.sentTexts).toEqual(['Two', 'Three', 'One']);
});

test('a passing refusal backs off, holding up only its own conversation', async () => {
  const rig = await connectedWith('One', 'Two');
  await rig.play(refusal('client-1', 'rate_limited', { details: { retryAfterSeconds: 30 } }));
  rig.engine.outbox.add('elsewhere', 'Other');
  rig.engine.outbox.remove('client-3');
  await rig.wait(29_999);
  expect(rig.sentTexts).toEqual(['One', 'Other']);
  await rig.wait(1);
  expect(rig.sentTexts).toEqual(['One', 'Other', 'One']);

  await rig.play(refusal('client-1', 'server_error'));
  await rig.wait(499);
  expect(rig.sentTexts).toHaveLength(3);
  await rig.wait(501);
  expect([rig.sentTexts.at(-1), rig.sentTexts.length, rig.reconnects]).toEqual(['One', 4, 0]);
});
