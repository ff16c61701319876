import { randomUUID } from 'node:crypto';
import {
  birthDateProblem,
  MAX_REJECTIONS,
  type IdentityDetails,
  type IdentityImage,
  type MyVerification,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { invalid, Refusal } from '../../errors';
import { cleanImage } from '../../media/images';
import { spend, type Limit } from '../../security/limits';
import { lockMembers, transactAs } from '../accounts';
import { memberToday } from '../profile';
import { destroyImages, keepImages, storeImages } from './images';
import { readMyVerification, sealDetails } from './records';
import { setVerificationStatus } from './status';
import { verifications } from './tables';

const SUBMISSIONS: Limit = { what: 'identity uploads', max: 20, minutes: 60 };

/** Enough to read the small print on a licence. */
const LONGEST_EDGE = 2000;

async function requireOpenAttempt(ctx: AppContext, memberId: string): Promise<void> {
  const { status, locked } = await readMyVerification(ctx, memberId);
  if (status === 'verified') throw new Refusal('already_verified', 'Your identity is already verified.');
  if (status === 'pending') throw new Refusal('verification_pending', 'We have your details and are checking them.');
  if (locked) {
    const message = `Your check was rejected ${MAX_REJECTIONS} times. Please contact support to try again.`;
    throw new Refusal('verification_locked', message);
  }
}

async function clean(files: Record<IdentityImage, Buffer>, image: IdentityImage): Promise<Buffer> {
  const [cleaned] = await cleanImage(files[image], image, [LONGEST_EDGE]);
  return cleaned as Buffer;
}

/** A commit can succeed although its reply was lost, and the images of a saved check must stay. */
function discardUnlessSaved(ctx: AppContext, submission: { id: string; userId: string }): Promise<void> {
  return transact(ctx, async (work) => {
    await lockMembers(work, [submission.userId]);
    const isSaved = (await work.db.$count(verifications, eq(verifications.id, submission.id))) > 0;
    if (!isSaved) await destroyImages(work, submission);
  });
}

export async function submitVerification(
  ctx: AppContext,
  userId: string,
  details: IdentityDetails,
  files: Record<IdentityImage, Buffer>,
): Promise<MyVerification> {
  await requireOpenAttempt(ctx, userId);
  const problem = birthDateProblem(details.dob, await memberToday(ctx, userId));
  if (problem) throw invalid({ dob: problem });
  await spend(ctx, SUBMISSIONS, userId);
  const images = { idImage: await clean(files, 'idImage'), selfie: await clean(files, 'selfie') };

  const submission = { id: randomUUID(), userId };
  try {
    await storeImages(ctx, submission, images);
    return await transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
      await requireOpenAttempt(work, userId);
      await keepImages(work, submission);
      await work.db.insert(verifications).values({
        ...submission,
        sealedDetails: sealDetails(work, submission.id, details),
        status: 'pending',
        submittedAt: work.clock.now(),
      });
      await setVerificationStatus(work, userId, 'pending');
      return readMyVerification(work, userId);
    });
  } catch (error) {
    await discardUnlessSaved(ctx, submission);
    throw error;
  }
}
