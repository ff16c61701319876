import {
  personOf,
  routeUrl,
  verificationStaffRoutes,
  type IdentityImage,
  type Page,
  type ParsedInput,
  type QueuedCheck,
  type VerificationReview,
} from '@movematch/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound } from '../../errors';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { recordStaffAction, recordStaffRead } from '../audit';
import { readImage } from './images';
import { rejectionCount, unsealDetails, withoutDetails } from './records';
import { verifications } from './tables';

type SealedCheck = QueuedCheck & { sealedDetails: string };

async function selectReviews(
  ctx: AppContext,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<SealedCheck[]> {
  const rows = await ctx.db
    .select({ row: verifications, member: { ...personOf(users), email: users.email }, rejections: rejectionCount })
    .from(verifications)
    .innerJoin(users, eq(users.id, verifications.userId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ row, member, rejections }) => {
    const refTo = (image: IdentityImage): string | null =>
      row.status === 'pending' ? routeUrl(verificationStaffRoutes.identityImage, { id: row.id, image }) : null;
    const refs = { idImageRef: refTo('idImage'), selfieRef: refTo('selfie') };
    return {
      ...withoutDetails(row),
      ...refs,
      sealedDetails: row.sealedDetails,
      reviewedBy: row.reviewedBy,
      member,
      rejections,
    };
  });
}

export async function listReviews(
  ctx: AppContext,
  { status, limit, cursor }: ParsedInput<typeof verificationStaffRoutes.verifications>['query'],
): Promise<Page<QueuedCheck>> {
  const page = keyset(status === 'pending' ? 'oldest' : 'newest', verifications.submittedAt, verifications.id, cursor);
  const reviews = await selectReviews(ctx, and(eq(verifications.status, status), page.where), page.orderBy, limit + 1);
  return pageOf(reviews, limit, (review) => [review.submittedAt, review.id]);
}

export async function readReview(ctx: AppContext, id: string): Promise<VerificationReview> {
  const [review] = await selectReviews(ctx, eq(verifications.id, id));
  if (!review) throw notFound('identity check');
  return { ...review, ...unsealDetails(ctx, review) };
}

/** No details leave the server unless their reading has been logged. */
export async function viewReview(ctx: AppContext, staffId: string, id: string): Promise<VerificationReview> {
  const review = await readReview(ctx, id);
  await recordStaffRead(ctx, { staffId, action: 'verification.viewDetails', memberId: review.userId, recordId: id });
  return review;
}

async function requireWaiting(ctx: AppContext, id: string): Promise<VerificationReview> {
  const review = await readReview(ctx, id);
  if (review.status !== 'pending') throw notFound('image');
  return review;
}

/** No image leaves the server unless its view has been logged. */
export async function viewImage(ctx: AppContext, staffId: string, id: string, image: IdentityImage): Promise<Buffer> {
  const review = await requireWaiting(ctx, id);
  const bytes = await readImage(ctx, review, image).catch(async (error: unknown) => {
    // A colleague's decision may have destroyed it since the check above.
    await requireWaiting(ctx, id);
    throw error;
  });
  const action = image === 'selfie' ? 'verification.viewSelfie' : 'verification.viewId';
  await recordStaffAction(ctx, { staffId, action, memberId: review.userId, recordId: id });
  return bytes;
}
