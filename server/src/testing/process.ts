import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PROGRAM = new URL('../cli/main.ts', import.meta.url);

type Env = Record<string, string | undefined>;

/** Vitest bundles the programs into TEST_BUNDLES as it starts. Elsewhere they run from source, as `npm start` does. */
function nodeArgumentsFor(program: URL): string[] {
  const [source, bundles] = [fileURLToPath(program), process.env.TEST_BUNDLES];
  return bundles ? [join(bundles, `${basename(source, '.ts')}.js`)] : ['--import', import.meta.resolve('tsx'), source];
}

function launch(
  args: string[],
  env: Env,
  program = PROGRAM,
): { child: ChildProcessWithoutNullStreams; output: () => string } {
  const settings = { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_SCALE: '1000', ...env };
  const child = spawn(process.execPath, [...nodeArgumentsFor(program), ...args], { env: settings });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += String(chunk)));
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('exit', () => process.off('exit', kill));
  return { child, output: () => output };
}

/** Runs a command of the real program to its end. */
export async function runCommand(args: string[], env: Env): Promise<{ exitCode: number; output: string }> {
  const { child, output } = launch(args, env);
  const [exitCode] = (await once(child, 'close')) as [number];
  return { exitCode, output: output() };
}

interface ServerProcess {
  url: string;
  pid: number;
  output(): string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The real program in its own process, for tests that kill or restart it and for benchmarks. */
export async function startServerProcess(env: Env, args = ['serve'], program?: URL): Promise<ServerProcess> {
  const { child, output } = launch(args, env, program);
  const exited = once(child, 'close') as Promise<[number | null]>;
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', () => {
      const ready = /is ready at (\S+)/.exec(output())?.[1];
      if (ready) resolve(ready);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, pid: Number(child.pid), output, stop };
}
