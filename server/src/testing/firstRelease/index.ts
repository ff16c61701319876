import { rmSync } from 'node:fs';
import { accountRoutes } from '@movematch/domain';
import { ApiClient } from '../client';
import { MovableClock } from '../clock';
import { createScratchDatabase, type DatabaseKind } from '../databases';
import { scratchFolder, startTestServer, type TestServer } from '../server';
import { emailOf, NOW, type Person } from './cast';
import { PASSWORD } from './formats';
import { writeData } from './write';

// Data as release 1.0.0 stored it. Add to it what that release could have written, and never follow a later format.

export * from './cast';
export { GREETING } from './chats';
export { PASSWORD, signed } from './formats';
export { MUST_HAVES } from './members';
export { FOUND_AGENT, OWN_AGENT } from './team';
export { ROWS, storedImage, writeBackup, writeData } from './write';

export interface UpgradedServer extends TestServer {
  signIn(person: Person): Promise<ApiClient>;
}

/** Today's server on data from `writeData`, with its clock at `NOW`. */
export async function serveData(env: Record<string, string>): Promise<UpgradedServer> {
  const clock = new MovableClock();
  clock.set(NOW);
  const server = await startTestServer({ env, clock });
  async function signIn(person: Person): Promise<ApiClient> {
    const body = { email: emailOf(person), password: PASSWORD };
    return new ApiClient(server.url, (await server.anonymous.call(accountRoutes.signIn, { body })).accessToken);
  }
  return { ...server, signIn };
}

/** Writes the first release's data and serves it, which runs every later migration. Closing removes the data. */
export async function serveFirstRelease(kind: DatabaseKind = 'embedded'): Promise<UpgradedServer> {
  const DATA_DIR = scratchFolder();
  const scratch = kind === 'postgres' ? await createScratchDatabase() : undefined;
  await writeData(DATA_DIR, scratch?.url);
  const server = await serveData({ DATA_DIR, ...(scratch && { DATABASE_URL: scratch.url }) });
  async function close(): Promise<void> {
    await server.close();
    await scratch?.drop();
    rmSync(DATA_DIR, { recursive: true });
  }
  return { ...server, close };
}
