import { attemptsLeft, rejectionSchema, verificationStaffRoutes, type VerificationReview } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '@/api';
import { SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { ask, Button, Callout, Card, ProblemBanner } from '@/ui';
import { ReasonField } from '../ReasonField';
import { useBackToQueue } from '../useBackToQueue';
import { useIdentityImage } from './useIdentityImage';

const QUEUE = '/admin/verifications';

export function Decision({ review }: { review: VerificationReview }): ReactNode {
  const t = useTranslate();
  const [isRejecting, setIsRejecting] = useState(false);
  const images = [
    useIdentityImage({ id: review.id, image: 'idImage' }),
    useIdentityImage({ id: review.id, image: 'selfie' }),
  ];
  const name = review.member.firstName;
  const approval = useAction(
    verificationStaffRoutes.approveVerification,
    useBackToQueue(QUEUE, t('admin.verifications.approved', { name })),
  );

  const approve = async (): Promise<void> => {
    const isSure = await ask({
      title: t('admin.verifications.approveQuestion', { name: review.legalName }),
      message: t('admin.verifications.approveConsequence'),
      confirmLabel: t('admin.verifications.approve'),
    });
    if (isSure) approval.mutate({ params: { id: review.id } });
  };

  if (isRejecting) return <Rejection review={review} onCancel={() => setIsRejecting(false)} />;
  return (
    <View className="gap-3">
      <ProblemBanner problem={approval.error} />
      {images.some(({ isError }) => isError) && (
        <Callout isAlert tone="caution" message={t('admin.verifications.imagesFailed')} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="danger"
          label={t('admin.verifications.reject')}
          onPress={() => setIsRejecting(true)}
          className="grow"
        />
        <Button
          label={t('admin.verifications.approve')}
          onPress={approve}
          busy={approval.isPending}
          disabled={!images.every(({ data }) => data)}
          className="grow"
        />
      </View>
    </View>
  );
}

function Rejection({ review, onCancel }: { review: VerificationReview; onCancel: () => void }): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(rejectionSchema, { reason: '' });
  const rejection = useAction(
    verificationStaffRoutes.rejectVerification,
    useBackToQueue(QUEUE, t('admin.verifications.rejected', { name: review.member.firstName })),
  );
  const submission = useSubmission(form, (body) => rejection.mutateAsync({ params: { id: review.id }, body }));

  return (
    <Card>
      <ReasonField form={form} common={t('admin.verifications.reasons', { returnObjects: true })} />
      {attemptsLeft(review.rejections) === 1 && (
        <Callout tone="caution" message={t('admin.verifications.lastAttempt')} />
      )}
      <SubmitButton kind="danger" label={t('admin.verifications.confirmReject')} submission={submission} />
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
