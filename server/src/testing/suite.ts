import { afterAll, beforeAll } from 'vitest';
import type { DatabaseKind } from './databases';
import type { TestMember } from './members';
import { startTestServer, type TestServer } from './server';

/** Runs a server with one admin for the length of a suite. Not in the index, which is also loaded outside Vitest. */
export function serveSuite(database: DatabaseKind, receive: (server: TestServer, admin: TestMember) => unknown): void {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ database });
    receive(server, await server.addAdmin());
  });
  afterAll(() => server.close());
}
