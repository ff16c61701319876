import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from './server';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function runTool(tool: string, args: string[]): Promise<unknown> {
  const version = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().at(-1) : undefined;
  const program = version ? join(DEBIAN_VERSIONS, version, 'bin', tool) : tool;
  // PostgreSQL refuses to run as root.
  const [command, prefix] = process.getuid?.() === 0 ? ['runuser', ['-u', 'postgres', '--', program]] : [program, []];
  return promisify(execFile)(command, [...prefix, ...args], { cwd: '/' });
}

interface OwnPostgres {
  url: string;
  /** Stops it without warning, as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  remove(): Promise<void>;
}

/** A private PostgreSQL on loopback, from the programs installed on this machine. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<OwnPostgres> {
  const folder = scratchFolder();
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const control = async (...args: string[]): Promise<void> =>
    void (await runTool('pg_ctl', ['-D', data, '-l', join(folder, 'log'), '-o', options, '-w', ...args]));

  await runTool('initdb', ['-D', data, '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync']);
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => control('-m', 'immediate', 'restart'),
    async remove() {
      await control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
