import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { accountRoutes } from '@movematch/domain';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { prepareToDrain } from './draining';

test("a browser's spare connection does not keep the server from stopping", async () => {
  const server = await startTestServer();
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(spare, 'connect');
  // Connections are accepted in order, so by this answer the server holds the spare one.
  await server.anonymous.call(accountRoutes.service);

  await server.close();
  await expect.poll(() => spare.closed).toBe(true);
});

test('nor does an upload that has stalled', async () => {
  const http = createServer({ requestTimeout: 50 }).listen(0, '127.0.0.1');
  const drain = prepareToDrain(http);
  await once(http, 'listening');
  const upload = connect((http.address() as AddressInfo).port, '127.0.0.1');
  upload.write('POST / HTTP/1.1\r\nHost: localhost\r\nContent-Length: 9\r\n\r\nhalf');
  await once(http, 'request');

  drain();
  await once(http.close(), 'close');
  await expect.poll(() => upload.closed).toBe(true);
});
