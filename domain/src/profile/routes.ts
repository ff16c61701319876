import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineRoutes } from '../api/route';
import { idParams, idSchema, pageSchema } from '../api/shapes';
import { choice } from '../values/text';
import { profileInputSchema, profileSchema } from './profile';
import { photoSchema } from './property';

export const MAX_PHOTOS = 10;
export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Always one page, in the member's order. The first photo is the cover. */
const photoListSchema = pageSchema(photoSchema);

export const profileRoutes = defineRoutes('profile', {
  read: {
    method: 'GET',
    path: '/me/profile',
    access: 'account',
    summary: 'My profile, or 404 before it is first saved',
    response: profileSchema,
  },
  save: {
    method: 'PUT',
    path: '/me/profile',
    access: 'member',
    summary: 'Save my whole profile',
    body: profileInputSchema,
    response: profileSchema,
  },
  setPaused: {
    method: 'PUT',
    path: '/me/paused',
    access: 'member',
    summary: 'Pause or resume matching. Chats stay open',
    body: z.object({ paused: z.boolean('Use true or false.') }),
    response: userSchema,
  },
  photos: {
    method: 'GET',
    path: '/me/photos',
    access: 'account',
    summary: 'The photos of my home',
    response: photoListSchema,
  },
  addPhoto: {
    method: 'POST',
    path: '/me/photos',
    access: 'member',
    summary: 'Add a photo of my home, also before the profile is saved. With an id of my choosing it is safe to repeat',
    query: z.object({ id: idSchema.optional() }),
    files: ['photo'],
    response: photoSchema,
  },
  orderPhotos: {
    method: 'PUT',
    path: '/me/photos/order',
    access: 'member',
    summary: 'Put these photos first, in this order',
    body: z.object({
      ids: z.array(idSchema, 'Give the ids of your photos.').max(MAX_PHOTOS, `Give up to ${MAX_PHOTOS} ids.`),
    }),
    response: photoListSchema,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photos/:id',
    access: 'account',
    summary: 'Destroy one of my photos',
    params: idParams,
    response: photoListSchema,
  },
  photoFile: {
    method: 'GET',
    path: '/photos/:id/:size',
    access: 'public',
    summary: 'A photo, at the signed address given with it',
    params: idParams.extend({ size: choice(PHOTO_SIZES) }),
    query: z.object({
      viewer: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
    response: 'image',
  },
});
