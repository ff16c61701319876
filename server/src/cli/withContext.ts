import type { Config } from '../config';
import { closeContext, openContext, type AppContext } from '../context';

/** Opens the server's data for one command, without serving it. */
export async function withContext<Result>(config: Config, task: (ctx: AppContext) => Promise<Result>): Promise<Result> {
  const ctx = await openContext(config, { logDestination: process.stderr });
  try {
    return await task(ctx);
  } finally {
    await closeContext(ctx);
  }
}
