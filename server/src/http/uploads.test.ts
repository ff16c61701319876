import { request } from 'node:http';
import { MAX_UPLOAD_MEGABYTES, profileRoutes, routeUrl } from '@movematch/domain';
import { expect, test, vi } from 'vitest';
import { MAX_HELD_BYTES } from '../media/photoQueue';
import { plainJpeg, startTestServer } from '../testing';

const MEGABYTE = 1024 * 1024;
const PART_HEAD = '--part\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

test('uploads that are still arriving share a cap on memory, which abandoned ones give back', async () => {
  const server = await startTestServer();
  const member = await server.addMember();
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'multipart/form-data; boundary=part' };
  const start = Buffer.alloc((MAX_UPLOAD_MEGABYTES - 1) * MEGABYTE);
  const stalled = Array.from({ length: Math.floor(MAX_HELD_BYTES / start.length) }, () =>
    request(server.url + routeUrl(profileRoutes.addPhoto), { method: 'POST', headers }).on('error', () => {}),
  );
  for (const upload of stalled) {
    upload.write(PART_HEAD);
    await new Promise((resolve) => upload.write(start, resolve));
  }
  const statusFor = async (photo: Buffer) => (await member.send(profileRoutes.addPhoto, { files: { photo } })).status;

  expect(await statusFor(await plainJpeg())).toBe(200);
  expect(await statusFor(start)).toBe(503);
  for (const upload of stalled) upload.destroy();
  await vi.waitFor(async () => expect(await statusFor(start)).toBe(400), { timeout: 30_000 });
  await server.close();
});
