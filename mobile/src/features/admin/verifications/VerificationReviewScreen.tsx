import { displayName, formatDate, verificationStaffRoutes, type VerificationReview } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useUser } from '@/auth';
import { VerificationTag } from '@/features/verification';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { Callout, Card, Detail, Loaded, Screen } from '@/ui';
import { MemberLink } from '../MemberLink';
import { Decision } from './Decision';
import { IdentityImages } from './IdentityImages';

export function VerificationReviewScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(verificationStaffRoutes.verification, { params: { id } });
  return (
    <Screen title={t('admin.verifications.review')} back="/admin/verifications">
      <Loaded query={query}>{(review) => <Review review={review} />}</Loaded>
    </Screen>
  );
}

function Review({ review }: { review: VerificationReview }): ReactNode {
  const t = useTranslate();
  const isOwn = useUser().id === review.userId;
  if (review.status !== 'pending') {
    return (
      <>
        <Details review={review} />
        <Callout tone="neutral" icon="eye-off-outline" message={t('admin.verifications.destroyed')} />
        <MemberLink memberId={review.userId} />
      </>
    );
  }
  return (
    <>
      <IdentityImages verificationId={review.id} />
      <Details review={review} />
      {isOwn ? <Callout tone="caution" message={t('admin.verifications.ownCheck')} /> : <Decision review={review} />}
    </>
  );
}

function Details({ review }: { review: VerificationReview }): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <VerificationTag status={review.status} />
      <Detail label={t('verification.legalName')} value={review.legalName} />
      <Detail label={t('verification.dob')} value={formatDate(review.dob)} />
      <Detail label={t('admin.verifications.accountName')} value={displayName(review.member)} />
      <Detail label={t('admin.verifications.email')} value={review.member.email} />
      <Detail label={t('admin.verifications.submitted')} value={formatInstant(review.submittedAt)} />
      {review.rejections > 0 && (
        <Detail label={t('admin.verifications.rejections')} value={String(review.rejections)} />
      )}
      {review.reviewedAt && (
        <Detail label={t('admin.verifications.decided')} value={formatInstant(review.reviewedAt)} />
      )}
      {review.reason && <Detail label={t('admin.reason.label')} value={review.reason} />}
    </Card>
  );
}
