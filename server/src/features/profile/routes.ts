import { profileRoutes as routes } from '@movematch/domain';
import { Refusal } from '../../errors';
import { handle, type Endpoint } from '../../http/endpoint';
import { spend } from '../../security/limits';
import { LIMITS } from './limits';
import { openPhoto } from './openPhoto';
import { listPhotos, orderPhotos, removePhoto, storePhoto } from './photos';
import { readProfile } from './read';
import { saveProfile, setPaused, type FinanceFollower } from './save';

export const endpointsWith = (followFinance: FinanceFollower): Endpoint[] => [
  handle(routes.read, async ({ ctx, caller }) => {
    const profile = await readProfile(ctx, caller.id);
    if (!profile) throw new Refusal('not_found', "You haven't saved a profile yet.");
    return profile;
  }),
  handle(routes.save, ({ ctx, caller, body }) => saveProfile(ctx, caller.id, body, followFinance)),
  handle(routes.setPaused, ({ ctx, caller, body }) => setPaused(ctx, caller.id, body.paused)),
  handle(routes.photos, ({ ctx, caller }) => listPhotos(ctx, caller.id)),
  handle(routes.addPhoto, async ({ ctx, caller, query, files }) => {
    await spend(ctx, LIMITS.photoUploads, caller.id);
    return storePhoto(ctx, caller.id, files.photo, query.id);
  }),
  handle(routes.orderPhotos, ({ ctx, caller, body }) => orderPhotos(ctx, caller.id, body.ids)),
  handle(routes.removePhoto, ({ ctx, caller, params }) => removePhoto(ctx, caller.id, params.id)),
  handle(routes.photoFile, async ({ ctx, params, query, reply }) => {
    const { bytes, secondsLeft } = await openPhoto(ctx, params, query);
    // Private, so that no shared cache keeps serving a photo after it is deleted.
    reply.header('cache-control', `private, max-age=${secondsLeft}, immutable`);
    reply.header('cross-origin-resource-policy', 'cross-origin');
    return bytes;
  }),
];
