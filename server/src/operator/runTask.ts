import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Config } from '../config';
import { failureCode } from '../db/database';
import { COMMAND_FILE } from '../db/dataFolder';
import { FolderInUse } from '../db/folderLock';
import { OperatorError } from '../errors';
import { withContext } from '../openContext';
import type { CommandAddress } from './listener';
import { startTask, type TaskName } from './tasks';

type Reader<Result> = (output: AsyncIterable<string | Buffer>) => Promise<Result>;

async function askServer(addressFile: string, name: TaskName, input: string): Promise<IncomingMessage> {
  const { url, token } = JSON.parse(readFileSync(addressFile, 'utf8')) as CommandAddress;
  const headers = { authorization: token, 'content-type': 'text/plain' };
  const asking = request(`${url}/${name}`, { method: 'POST', headers, agent: false }).end(input);
  const [response] = (await once(asking, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) throw new OperatorError((await text(response)) || 'The server refused the command.');
  return response;
}

function explainLostServer(error: unknown): never {
  if (!failureCode(error)?.startsWith('ECONN')) throw error;
  throw new OperatorError('The running server did not answer. Run the command where it runs, or stop it first.');
}

/** Runs a task in this process or, when a server has the embedded database open, in that one. */
export async function streamTask<Result>(
  config: Config,
  name: TaskName,
  read: Reader<Result>,
  input = '',
): Promise<Result> {
  try {
    return await withContext(config, (ctx) => read(startTask(ctx, name, input)));
  } catch (error) {
    const addressFile = join(config.DATA_DIR, COMMAND_FILE);
    if (!(error instanceof FolderInUse && existsSync(addressFile))) throw error;
    return askServer(addressFile, name, input).then(read).catch(explainLostServer);
  }
}

export const runTask = (config: Config, name: TaskName, input?: string): Promise<string> =>
  streamTask(config, name, text, input);
