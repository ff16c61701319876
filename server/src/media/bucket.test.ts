import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { privacyRoutes } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, tables } from '../testing';

const LISTING = '<ListBucketResult><Contents><Key>photos/one</Key></Contents></ListBucketResult>';

test('files that a bucket refuses to delete, in a 200 answer, are not recorded as erased until they go', async () => {
  let refusals = '<Error><Key>photos/one</Key><Code>AccessDenied</Code></Error>';
  const bucket = createServer((request, response) => {
    const answer = request.method === 'GET' ? LISTING : `<DeleteResult>${refusals}</DeleteResult>`;
    request.resume().on('end', () => response.end(answer));
  }).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const S3_URL = `http://key:secret@127.0.0.1:${(bucket.address() as AddressInfo).port}/bucket`;
  const server = await startTestServer({ env: { S3_URL } });
  onTestFinished(() => server.close().finally(() => bucket.close()));
  vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  const afterJobs = () => server.runJobs().then(() => server.ctx.db.select().from(tables.deletions));

  await (await server.addMember()).call(privacyRoutes.requestDeletion);
  expect(await afterJobs()).toMatchObject([{ filesErasedAt: null }]);
  refusals = '';
  expect(await afterJobs()).toMatchObject([{ filesErasedAt: expect.any(Date) }]);
});
