import type { MemberRecord, UserStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { VerificationTag } from '@/features/verification';
import { useTranslate } from '@/i18n';
import { Tag, type Tone } from '@/ui';

const STATUS_TONES: Record<UserStatus, Tone> = {
  active: 'neutral',
  paused: 'neutral',
  suspended: 'danger',
  deletionRequested: 'caution',
};

export function MemberTags({ member }: { member: MemberRecord }): ReactNode {
  const t = useTranslate();
  if (member.role === 'admin') return <Tag label={t('admin.members.staff')} tone="info" />;
  return (
    <>
      <Tag label={t(`admin.members.status.${member.status}`)} tone={STATUS_TONES[member.status]} />
      {member.verificationLocked ? (
        <Tag label={t('admin.members.locked')} tone="danger" icon="lock-closed" />
      ) : (
        <VerificationTag status={member.verificationStatus} />
      )}
    </>
  );
}
