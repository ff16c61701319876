import { displayName, REVIEW_STATUSES, verificationStaffRoutes, type ReviewStatus } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { usePages, useServerNow } from '@/api';
import { VerificationTag } from '@/features/verification';
import { useTranslate } from '@/i18n';
import { formatAge } from '@/lib';
import { PagedList, RadioRail, Screen } from '@/ui';
import { EmptyQueue } from '../EmptyQueue';
import { RecordCard } from '../RecordCard';
import { useWaitingText } from '../useWaitingText';

export function VerificationQueueScreen(): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const [status, setStatus] = useState<ReviewStatus>('pending');
  const list = usePages(verificationStaffRoutes.verifications, { query: { status } });
  const waiting = useWaitingText('verifications');
  return (
    <Screen
      title={t('admin.verifications.title')}
      subtitle={waiting.count > 0 ? waiting.text : undefined}
      scrolls={false}
    >
      <RadioRail
        options={REVIEW_STATUSES}
        labelOf={(option) => t(`verification.status.${option}`)}
        selected={status}
        onSelect={setStatus}
      />
      <PagedList
        list={list}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <RecordCard
            href={`/admin/verifications/${item.id}`}
            title={displayName(item.member)}
            detail={item.member.email}
            tags={<VerificationTag status={item.status} />}
            note={formatAge(item.submittedAt, now)}
          />
        )}
        empty={<EmptyQueue isWaitingList={status === 'pending'} />}
      />
    </Screen>
  );
}
