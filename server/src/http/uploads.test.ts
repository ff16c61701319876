import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { Socket } from 'node:net';
import { accountRoutes, MAX_PHOTOS, MAX_UPLOAD_MEGABYTES, profileRoutes, routeUrl } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_HELD_BYTES } from '../media/photoQueue';
import { plainJpeg, type TestMember, type TestServer } from '../testing';
import { serveSuite } from '../testing/suite';
import { LONGEST_SILENCE_MS } from './uploads';

const PART_HEAD = '--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
/** It is no picture, so a server with room for it answers 400. */
const LARGE_FILE = Buffer.alloc((MAX_UPLOAD_MEGABYTES - 1) * 1024 * 1024);
const ENOUGH_TO_FILL = Math.floor(MAX_HELD_BYTES / LARGE_FILE.length);

let server: TestServer;
serveSuite('embedded', (started) => (server = started));

const address = () => server.url + routeUrl(profileRoutes.addPhoto);
const postAs = ({ token }: TestMember) => ({
  method: 'POST',
  headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=part' },
});
const statusFor = async (member: TestMember, photo: Buffer) =>
  (await member.send(profileRoutes.addPhoto, { files: { photo } })).status;

function stall(member: TestMember, start: Buffer): { upload: ClientRequest; sent: Promise<unknown> } {
  const upload = request(address(), postAs(member)).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  upload.write(PART_HEAD);
  return { upload, sent: new Promise((resolve) => upload.write(start, resolve)) };
}

test('stalled uploads that fill the memory give way to one that is moving', async () => {
  const stalled: ClientRequest[] = [];
  while (stalled.length < ENOUGH_TO_FILL) {
    const { upload, sent } = stall(await server.addMember(), LARGE_FILE);
    stalled.push(upload);
    await sent;
  }
  const member = await server.addMember();
  server.clock.advance(60_000);

  expect(await statusFor(member, await plainJpeg())).toBe(200);
  expect(await statusFor(member, LARGE_FILE)).toBe(400);
  const [oldest] = await once(stalled[0]!.end('\r\n--part--'), 'response');
  expect(oldest.statusCode).toBe(503);
});

test("a member's own silent uploads are cut off, and give back their turns", async () => {
  const { setTimeout: setIdleLimit } = Socket.prototype;
  const hurry = vi.spyOn(Socket.prototype, 'setTimeout').mockImplementation(function (this: Socket, ms) {
    return setIdleLimit.call(this, ms === LONGEST_SILENCE_MS ? 50 : ms);
  });
  const member = await server.addMember();
  await Promise.all([1, 2, 3].map(() => once(stall(member, Buffer.alloc(10)).upload, 'error')));
  hurry.mockRestore();
  expect(await statusFor(member, await plainJpeg())).toBe(200);
});

test('a whole album sent at once is stored, also after uploads that were malformed or abandoned', async () => {
  const member = await server.addMember();
  const malformed = [
    '',
    '--part',
    '--part\r\nno header\r\n\r\n',
    PART_HEAD,
    `${PART_HEAD}a`,
    `${PART_HEAD}a\r\n${PART_HEAD}b`,
  ];
  for (const body of malformed) expect((await fetch(address(), { ...postAs(member), body })).status).toBe(400);

  const abandoned = Array.from({ length: MAX_PHOTOS }, () => stall(member, Buffer.alloc(10)));
  await Promise.all(abandoned.map(({ sent }) => sent));
  // Last first, with a round trip between, so that some are gone before their turn comes.
  for (const { upload } of abandoned.reverse()) {
    await member.call(accountRoutes.me);
    upload.destroy();
  }

  const photo = await plainJpeg();
  const statuses = await Promise.all(Array.from({ length: MAX_PHOTOS }, () => statusFor(member, photo)));
  expect(statuses).toEqual(Array(MAX_PHOTOS).fill(200));
});
