import { DONE, savedHomeRoutes as routes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { memberData } from './memberData';
import { listSavedHomes, saveHome, unsaveHome } from './saving';

export const savedHomesFeature: Feature = {
  endpoints: [
    handle(routes.savedHomes, ({ ctx, caller }) => listSavedHomes(ctx, caller)),
    handle(routes.saveHome, ({ ctx, caller, params, body }) =>
      saveHome(ctx, caller.id, params.id, body.note).then(() => DONE),
    ),
    handle(routes.unsaveHome, ({ ctx, caller, params }) => unsaveHome(ctx, caller.id, params.id).then(() => DONE)),
  ],
  memberData,
};
