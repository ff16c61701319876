import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Commands } from './host.mjs';

let host: ChildProcess;

function nextReply(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const onExit = () => reject(new Error('The test server stopped'));
    host.once('exit', onExit).once('message', ({ result, failure }: { result?: unknown; failure?: string }) => {
      host.off('exit', onExit);
      if (failure) reject(new Error(failure));
      else resolve(result);
    });
  });
}

/** Runs one command in the server's process. Wait for each before the next. */
export function onServer<Name extends keyof Commands>(name: Name, ...args: Parameters<Commands[Name]>) {
  host.send([name, ...args]);
  return nextReply() as Promise<Awaited<ReturnType<Commands[Name]>>>;
}

/** Starts the real server and points the app at it, so load the app's modules only afterwards. */
export async function startServer(): Promise<void> {
  host = fork(require.resolve('./host.mts'), { execArgv: ['--import', 'tsx'] });
  await nextReply();
  const expoConfig = { version: 'test', extra: { apiUrl: await onServer('url') } };
  jest.doMock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { expoConfig },
  }));
}

export async function stopServer(): Promise<void> {
  host.disconnect();
  await once(host, 'exit');
}
