import { randomUUID } from 'node:crypto';
import { MAX_PHOTOS, profileRoutes as routes } from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DATABASE_KINDS, plainJpeg, startTestServer, type TestMember, type TestServer } from '../../testing';
import { storePhoto } from './photos';

const photo = await plainJpeg('teal', 60, 40);

describe.each(DATABASE_KINDS)('a photo sent again under its id, on %s', (database) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ database })));
  afterAll(() => server.close());

  const upload = (member: TestMember, id?: string) => member.call(routes.addPhoto, { query: { id }, files: { photo } });
  const listed = async (member: TestMember) => (await member.call(routes.photos)).items;

  it('is stored once and opens, when both copies race for the last place and when a third follows', async () => {
    const member = await server.addMember();
    for (let count = 1; count < MAX_PHOTOS; count++) await upload(member);
    const id = randomUUID();
    await Promise.all([1, 2].map(() => storePhoto(server.ctx, member.id, Buffer.from(photo), id)));
    const again = await upload(member, id);

    expect(again.id).toBe(id);
    expect(await listed(member)).toHaveLength(MAX_PHOTOS);
    expect((await fetch(server.url + again.url)).status).toBe(200);
  });

  it("gives no address for another member's photo, and leaves it alone", async () => {
    const [owner, other] = [await server.addMember(), await server.addMember()];
    const { id, url } = await upload(owner);

    const refusal = await other.refusal(routes.addPhoto, { query: { id }, files: { photo } });
    expect(refusal).toMatchObject({ code: 'invalid_input', fields: { id: expect.any(String) } });
    expect(await listed(other)).toEqual([]);
    expect((await fetch(server.url + url)).status).toBe(200);
  });
});
