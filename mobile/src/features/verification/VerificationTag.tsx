import type { VerificationStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Tag, type Tone } from '@/ui';

const STATUS_TONES: Record<VerificationStatus, Tone> = {
  none: 'neutral',
  pending: 'caution',
  verified: 'good',
  rejected: 'danger',
};

export function VerificationTag({ status }: { status: VerificationStatus }): ReactNode {
  const t = useTranslate();
  return <Tag label={t(`verification.status.${status}`)} tone={STATUS_TONES[status]} />;
}
