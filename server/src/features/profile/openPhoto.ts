import { CHATTING_STATUSES, type PhotoSize } from '@movematch/domain';
import { and, eq, inArray, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { notFound, Refusal } from '../../errors';
import { users } from '../accounts/tables';
import { blocks } from '../moderation/tables';
import { readPhotoFile } from './photoFiles';
import { linkSecondsLeft, type PhotoLink } from './photoLinks';
import { photos } from './tables';

const [owner, viewer] = [alias(users, 'owner'), alias(users, 'viewer')];

const visiblePhotoQuery = perDb((db) => {
  const blockBetween = db
    .select()
    .from(blocks)
    .where(
      or(
        and(eq(blocks.blockerId, owner.id), eq(blocks.blockedId, viewer.id)),
        and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, owner.id)),
      ),
    );
  const maySee = and(
    inArray(owner.status, CHATTING_STATUSES),
    inArray(viewer.status, CHATTING_STATUSES),
    notExists(blockBetween),
  );
  // Staff judge reports, so neither a suspension nor a block hides a photo from them.
  const isStaff = and(eq(viewer.role, 'admin'), inArray(viewer.status, CHATTING_STATUSES));
  return db
    .select({ id: photos.id, userId: photos.userId })
    .from(photos)
    .innerJoin(owner, eq(owner.id, photos.userId))
    .innerJoin(viewer, eq(viewer.id, sql.placeholder('viewerId')))
    .where(and(eq(photos.id, sql.placeholder('id')), or(eq(owner.id, viewer.id), maySee, isStaff)))
    .prepare('visible-photo');
});

/** Asks the database each time, so that a removal, block, suspension or deletion stops an address at once. */
export async function openPhoto(
  ctx: AppContext,
  { id, size }: { id: string; size: PhotoSize },
  link: PhotoLink,
): Promise<{ bytes: Uint8Array; secondsLeft: number }> {
  const secondsLeft = linkSecondsLeft(ctx, id, link);
  if (secondsLeft === 0) throw new Refusal('forbidden', "This photo's address has expired or is incomplete.");
  const [photo] = await visiblePhotoQuery(ctx.db).execute({ id, viewerId: link.viewer });
  const bytes = photo && (await readPhotoFile(ctx, photo, size));
  if (!bytes) throw notFound('photo');
  return { bytes, secondsLeft };
}
