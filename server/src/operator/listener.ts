import { randomBytes, timingSafeEqual } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import Fastify from 'fastify';
import type { AppContext } from '../context';
import { COMMAND_FILE } from '../db/dataFolder';
import { OperatorError } from '../errors';
import { describeFailure } from '../failures';
import { startTask, TASKS, type TaskName } from './tasks';

export interface CommandAddress {
  url: string;
  token: string;
}

/** A backup holds the database still, so one that stops reading is cut off. */
const IDLE_MS = 30_000;

/**
 * Only one process can open the embedded database, so the server runs commands' tasks for them. It takes those that
 * bear the token in the data folder. A Unix socket there would fail on long paths, and on Windows. Returns the stop.
 */
export async function listenForCommands(ctx: AppContext): Promise<() => Promise<void>> {
  const token = randomBytes(32).toString('hex');
  const app = Fastify({ connectionTimeout: IDLE_MS, exposeHeadRoutes: false });

  app.addHook('onRequest', async ({ headers }, reply) => {
    const given = Buffer.from(headers.authorization ?? '');
    if (given.length !== token.length || !timingSafeEqual(given, Buffer.from(token))) await reply.code(401).send();
  });
  app.setErrorHandler((error, _request, reply) => {
    const { message } = error instanceof OperatorError ? error : describeFailure(error, ctx.log);
    return reply.code(400).type('text/plain').send(message);
  });
  for (const name of Object.keys(TASKS) as TaskName[]) {
    app.post<{ Body: string }>(`/${name}`, ({ body }, reply) => {
      ctx.log.info({ task: name }, 'command');
      return reply.send(Readable.from(startTask(ctx, name, body), { objectMode: false }));
    });
  }

  const address: CommandAddress = { url: await app.listen({ host: '127.0.0.1', port: 0 }), token };
  const file = join(ctx.config.DATA_DIR, COMMAND_FILE);
  try {
    writeFileSync(file, JSON.stringify(address), { mode: 0o600, flag: 'wx' });
  } catch (err) {
    // Even a full disk must not stop reads.
    ctx.log.error({ err }, 'commands cannot reach this server');
    rmSync(file, { force: true });
  }
  return async () => {
    rmSync(file, { force: true });
    await app.close();
  };
}
