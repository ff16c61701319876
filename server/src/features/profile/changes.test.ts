import { profileRoutes as routes, teamRoutes } from '@movematch/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addHomeowner,
  connectPair,
  plainJpeg,
  profileInput,
  sendText,
  startTestServer,
  type TestServer,
} from '../../testing';

const CHANGES = 6;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '0.05' } })));
afterAll(() => server.close());

const withCars = (cars: number) => ({
  body: profileInput({ ownedProperty: { cars, landSqm: undefined, description: undefined } }, server.clock.now()),
});

test('a partner hears of a change, and of no call that changes nothing', async () => {
  const { a, b, conversationId } = await connectPair(server);
  const photo = await a.call(routes.addPhoto, { files: { photo: await plainJpeg() } });
  const saved = await a.call(routes.save, withCars(2));
  const socket = await b.openSocket();
  const timesTold = async () => {
    // The acknowledgement arrives behind whatever was sent before it.
    await sendText(socket, conversationId, 'Hi');
    return socket.unclaimed('changed').filter(({ topics }) => topics.includes('offers')).length;
  };

  await a.call(routes.save, withCars(2));
  await a.call(routes.save, { body: saved });
  await a.call(routes.setPaused, { body: { paused: false } });
  await a.call(routes.orderPhotos, { body: { ids: [photo.id] } });
  await a.call(teamRoutes.setFinance, { body: { mode: 'cash' } });
  expect(await timesTold()).toBe(0);

  await a.call(routes.save, withCars(3));
  expect(await timesTold()).toBe(1);
});

test('changes share an hourly limit, which never stops a member pausing or removing a photo', async () => {
  const member = await addHomeowner(server);
  const upload = { files: { photo: await plainJpeg() } };
  await member.call(routes.addPhoto, upload);
  const { id } = await member.call(routes.addPhoto, upload);
  for (let made = 3; made < CHANGES; made++) await member.call(routes.save, withCars(made));

  const tooMany = { status: 429, message: expect.stringContaining('changes to your profile') };
  expect(await member.refusal(routes.save, withCars(0))).toMatchObject(tooMany);
  expect(await member.refusal(routes.addPhoto, upload)).toMatchObject(tooMany);
  expect(await member.refusal(routes.orderPhotos, { body: { ids: [id] } })).toMatchObject(tooMany);
  expect(await member.refusal(teamRoutes.setFinance, { body: { mode: 'broker' } })).toMatchObject(tooMany);
  await member.call(routes.removePhoto, { params: { id } });
  await member.call(routes.setPaused, { body: { paused: true } });
  expect(await member.refusal(routes.setPaused, { body: { paused: false } })).toMatchObject(tooMany);

  server.clock.advance(60 * 60_000);
  await (await member.signInAgain()).call(routes.setPaused, { body: { paused: false } });
});
