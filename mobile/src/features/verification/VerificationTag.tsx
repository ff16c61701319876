import type { VerificationStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type Tone } from '@/ui';

const STATUS_TONES: Record<VerificationStatus, Tone> = {
  none: 'neutral',
  pending: 'caution',
  verified: 'good',
  rejected: 'danger',
};

export function VerificationTag({ status }: { status: VerificationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`verification.status.${status}`)} tone={STATUS_TONES[status]} />;
}
