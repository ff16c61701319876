import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { photoSchema, publicPropertySchema } from '../profile/property';
import { line } from '../values/text';

/** What a member shows to others, for staff to judge. `home` is null until they have saved a profile. */
export const listingSchema = z.object({
  home: publicPropertySchema.omit({ photos: true }).nullable(),
  photos: z.array(photoSchema),
});
export type Listing = z.infer<typeof listingSchema>;

export const removalReasonSchema = z.object({ reason: line(500, 'Give a reason. The member will read it.') });

/** Why staff removed a photo. `id` is the id that the photo had. */
export const photoRemovalSchema = z.object({ id: z.string(), reason: z.string(), removedAt: instantSchema });
export type PhotoRemoval = z.infer<typeof photoRemovalSchema>;
