import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { freePort, scratchFolder, startPostgres, startServerProcess, startTestServer } from '@movematch/server/testing';

/** An S3 server's bucket that tests may write to. `.ci/run` starts one. */
export const TEST_S3_URL = process.env.TEST_S3_URL;

/** A wire to the S3 server that a test can cut. */
async function photoStoreLink(storeUrl: string) {
  const store = new URL(storeUrl);
  const open = new Set<Socket>();
  let isCut = false;
  const relay = createServer((client) => {
    if (isCut) return void client.destroy();
    const upstream = connect(Number(store.port), store.hostname);
    for (const socket of [client, upstream])
      open.add(socket.on('error', () => {}).on('close', () => open.delete(socket)));
    client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const setCut = (cut: boolean) => {
    isCut = cut;
    for (const socket of open) socket.destroy();
  };
  const url = Object.assign(new URL(store), { port: String((relay.address() as AddressInfo).port) }).href;
  return { url, setCut, close: () => relay.close() };
}

/** Two real server processes, started together on one new PostgreSQL and one bucket. */
export async function startCluster(settings: Record<string, string> = {}) {
  const postgres = await startPostgres();
  const photoStore = await photoStoreLink(TEST_S3_URL!);
  const DATA_DIR = scratchFolder();
  const env = { DATA_DIR, DATABASE_URL: postgres.url, S3_URL: photoStore.url, SECRET_KEY: 'd'.repeat(64), ...settings };
  const ports = [String(await freePort()), String(await freePort())];
  const launch = (index: number) => startServerProcess({ ...env, PORT: ports[index] });
  const servers = await Promise.all([launch(0), launch(1)]);
  // Tests make their members through this one, and then talk only to the other two.
  const host = await startTestServer({ env });

  return {
    host,
    postgres,
    photoStore,
    servers,
    async restart(index: 0 | 1) {
      servers[index] = await launch(index);
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await host.close();
      await postgres.remove();
      photoStore.setCut(true);
      photoStore.close();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
