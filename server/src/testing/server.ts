import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../config';
import { startServer, type RunningServer } from '../server';
import { ApiClient } from './client';
import { MovableClock } from './clock';
import { createEmbedded, createScratchDatabase, openInMemory, type DatabaseKind } from './databases';
import { addMember, type MemberOptions, type TestMember } from './members';

interface TestServerOptions {
  /** Embedded and in memory by default. With `env.DATA_DIR` or `env.DATABASE_URL`, that data is used and kept. */
  database?: DatabaseKind;
  env?: Record<string, string>;
  clock?: MovableClock;
}

export interface TestServer extends RunningServer {
  clock: MovableClock;
  /** Every line logged so far. */
  logs: string[];
  anonymous: ApiClient;
  addMember(options?: MemberOptions): Promise<TestMember>;
  addAdmin(): Promise<TestMember>;
}

export function scratchFolder(): string {
  return mkdtempSync(join(tmpdir(), 'movematch-'));
}

const isUnused = (folder: string): boolean => !existsSync(folder) || readdirSync(folder).length === 0;

/** The real server, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, clock = new MovableClock() } = options;
  const folder = scratchFolder();
  const scratch = options.database === 'postgres' ? await createScratchDatabase() : undefined;
  const config = readConfig({
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: scratch?.url,
    RATE_LIMIT_SCALE: '1000',
    ...env,
  });
  const logs: string[] = [];
  const write = (line: string): void => {
    logs.push(line);
    if (line.startsWith('{"level":50')) process.stderr.write(line);
  };
  if (!config.DATABASE_URL && env.DATA_DIR && isUnused(env.DATA_DIR)) await createEmbedded(env.DATA_DIR);
  const database = config.DATABASE_URL || env.DATA_DIR ? undefined : await openInMemory();
  const server = await startServer(config, { clock, database, logDestination: { write } });

  return {
    ...server,
    clock,
    logs,
    anonymous: new ApiClient(server.url),
    addMember: (member) => addMember(server, member),
    addAdmin: () => addMember(server, { role: 'admin', firstName: 'Staff' }),
    async close() {
      await server.close();
      await scratch?.drop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
