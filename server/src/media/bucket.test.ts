import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { privacyRoutes } from '@movematch/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../config';
import { startTestServer, tables } from '../testing';
import { openMediaStore } from './store';

const LISTING = '<ListBucketResult><Contents><Key>photos/one</Key></Contents></ListBucketResult>';

async function serveBucket(answer: (request: IncomingMessage, body: Buffer, response: ServerResponse) => unknown) {
  const bucket = createServer(async (request, response) => answer(request, await buffer(request), response));
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => bucket.close().closeAllConnections());
  return `http://key:secret@127.0.0.1:${(bucket.address() as AddressInfo).port}/bucket`;
}

test('files that a bucket refuses to delete, in a 200 answer, are not recorded as erased until they go', async () => {
  let refusals = '<Error><Key>photos/one</Key><Code>AccessDenied</Code></Error>';
  const S3_URL = await serveBucket((request, _body, response) =>
    response.end(request.method === 'GET' ? LISTING : `<DeleteResult>${refusals}</DeleteResult>`),
  );
  const server = await startTestServer({ env: { S3_URL } });
  onTestFinished(() => server.close());
  vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  const afterJobs = () => server.runJobs().then(() => server.ctx.db.select().from(tables.deletions));

  await (await server.addMember()).call(privacyRoutes.requestDeletion);
  expect(await afterJobs()).toMatchObject([{ filesErasedAt: null }]);
  refusals = '';
  expect(await afterJobs()).toMatchObject([{ filesErasedAt: expect.any(Date) }]);
});

test('a store that knows no checksum but Content-MD5 takes uploads and deletions', async () => {
  const accepted: unknown[] = [];
  const S3_URL = await serveBucket(({ method, headers }, body, response) => {
    if (method === 'GET') return response.end(LISTING);
    const hasOnlyMd5 =
      headers['content-md5'] === createHash('md5').update(body).digest('base64') &&
      !Object.keys(headers).some((name) => name.includes('checksum'));
    if (hasOnlyMd5) accepted.push(method);
    return response.writeHead(hasOnlyMd5 ? 200 : 400).end(method === 'POST' ? '<DeleteResult/>' : '');
  });
  const store = await openMediaStore(readConfig({ S3_URL }));
  await store.put('identity/one/selfie', Buffer.from('sealed'));
  await store.deleteAll('identity/one');
  expect(accepted).toEqual(['PUT', 'POST']);
});

test('a download or listing that never ends after its headers fails', async () => {
  const S3_URL = await serveBucket((_request, _body, response) => {
    response.writeHead(200, { 'content-length': 1e6 }).flushHeaders();
    const trickle = setInterval(() => response.write(' '), 500);
    response.on('close', () => clearInterval(trickle));
  });
  const store = await openMediaStore(readConfig({ S3_URL }));
  const outcomes = await Promise.allSettled([store.getBytes('photos/one'), store.deleteAll('photos')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
