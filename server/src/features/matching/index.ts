import type { AppContext } from '../../context';
import type { Feature } from '../../feature';
import { liveMarketOf } from '../market';
import { memberData } from './memberData';
import { OpenScreens } from './openScreens';
import { endpoints } from './routes';

export { readCandidates, toMatch } from './cards';
export { mayOpen, openMatch, requireOtherMember } from './detail';
export { introduce } from './introduce';
export { readViewer, type Viewer } from './viewer';

async function keepScreensCurrent(ctx: AppContext): Promise<() => Promise<void>> {
  const screens = new OpenScreens(ctx);
  liveMarketOf(ctx)
    .on('changed', (change) => screens.note(change))
    .on('reloaded', () => screens.refreshEveryone());
  return () => screens.stop();
}

export const matchingFeature: Feature = { endpoints, memberData, start: keepScreensCurrent };
