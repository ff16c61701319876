import type { AppContext } from '../../context';
import type { Feature } from '../../feature';
import { liveMarketOf } from './liveMarket';
import { OpenScreens } from './openScreens';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { loadMarket } from './loadMarket';

/** Subscribes before loading, so that no change falls between the two. */
async function followMarket(ctx: AppContext): Promise<() => Promise<unknown>> {
  const market = liveMarketOf(ctx);
  const screens = new OpenScreens(ctx);
  const stop = (): Promise<unknown> => Promise.all([market.stop(), screens.stop()]);
  market.onChange = (change) => screens.note(change);
  ctx.bus.subscribe('memberChanged', ({ memberId }) => market.refresh(ctx, memberId));
  ctx.bus.subscribe('gap', () => market.reload(ctx).then(() => screens.refreshEveryone()));
  await market.reload(ctx).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return stop;
}

export const matchingFeature: Feature = { endpoints, memberData, start: followMarket };
