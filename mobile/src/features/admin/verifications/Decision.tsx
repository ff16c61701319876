import { attemptsLeft, rejectionSchema, verificationStaffRoutes, type VerificationReview } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAction } from '@/api';
import { SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { ask, Button, Callout, Card, Pill, ProblemBanner, Text } from '@/ui';
import { useBackToQueue } from '../useBackToQueue';

const COMMON_REASONS = ['unreadable', 'expired', 'details', 'face', 'document'] as const;
const QUEUE = '/admin/verifications';

export function Decision({ review }: { review: VerificationReview }): ReactNode {
  const t = useTranslate();
  const [isRejecting, setIsRejecting] = useState(false);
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
      <View className="flex-row flex-wrap gap-3">
        <Button
          kind="danger"
          label={t('admin.verifications.reject')}
          onPress={() => setIsRejecting(true)}
          className="grow"
        />
        <Button label={t('admin.verifications.approve')} onPress={approve} busy={approval.isPending} className="grow" />
      </View>
    </View>
  );
}

function Rejection({ review, onCancel }: { review: VerificationReview; onCancel: () => void }): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(rejectionSchema, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const rejection = useAction(
    verificationStaffRoutes.rejectVerification,
    useBackToQueue(QUEUE, t('admin.verifications.rejected', { name: review.member.firstName })),
  );
  const submission = useSubmission(form, (body) => rejection.mutateAsync({ params: { id: review.id }, body }));

  return (
    <Card>
      <Text size="label">{t('admin.verifications.commonReasons')}</Text>
      <View
        role="radiogroup"
        aria-label={t('admin.verifications.commonReasons')}
        className="flex-row flex-wrap gap-x-2"
      >
        {COMMON_REASONS.map((common) => {
          const text = t(`admin.verifications.reasons.${common}.text`);
          return (
            <Pill
              key={common}
              role="radio"
              label={t(`admin.verifications.reasons.${common}.label`)}
              selected={reason === text}
              onPress={() => form.setValue('reason', text, { shouldValidate: true })}
            />
          );
        })}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label={t('admin.verifications.reason')}
        hint={t('admin.verifications.reasonHint')}
        multiline
      />
      {attemptsLeft(review.rejections) === 1 && (
        <Callout tone="caution" message={t('admin.verifications.lastAttempt')} />
      )}
      <SubmitButton kind="danger" label={t('admin.verifications.confirmReject')} submission={submission} />
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
