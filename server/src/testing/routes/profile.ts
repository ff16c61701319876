import { profileRoutes } from '@movematch/domain';
import { profileInput } from '../profiles';
import { about, type Prepare, type RouteCase } from './examples';
import { EVERYONE, MEMBERS, OWNER, SIGNED_IN } from './outcomes';

const addingPhoto: Prepare = async (scenes) => ({
  client: await scenes.withoutPhotos(),
  files: { photo: scenes.stage.photo },
});

const orderingPhotos: Prepare = async (scenes) => {
  const { member, id } = await scenes.photo();
  return { client: member, body: { ids: [id] } };
};

const fetchingPhoto: Prepare = async (scenes) => {
  const { member, id, url } = await scenes.photo();
  const { searchParams } = new URL(url, scenes.stage.server.url);
  return { client: member, params: { id, size: 'full' }, query: Object.fromEntries(searchParams) };
};

export const profileCases: RouteCase[] = [
  [profileRoutes.read, SIGNED_IN],
  [profileRoutes.save, MEMBERS, () => ({ body: profileInput() })],
  [profileRoutes.setPaused, MEMBERS, async (scenes) => ({ client: await scenes.newcomer(), body: { paused: true } })],
  [profileRoutes.photos, SIGNED_IN],
  [profileRoutes.addPhoto, MEMBERS, addingPhoto],
  // Any member may order photos, but only their own.
  [
    profileRoutes.orderPhotos,
    { ...MEMBERS, unverified: 'invalid_input', stranger: 'invalid_input', admin: 'invalid_input' },
    orderingPhotos,
  ],
  [profileRoutes.removePhoto, { ...OWNER, suspended: 'ok' }, about((scenes) => scenes.photo())('member')],
  // The signed address is the permission, and it dies with its owner's account.
  [profileRoutes.photoFile, { ...EVERYONE, deleted: 'not_found' }, fetchingPhoto],
];
