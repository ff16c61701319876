import type { VerificationStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Tag, type IconName, type Tone } from '@/ui';

export const VERIFICATION_LOOKS: Record<VerificationStatus, { tone: Tone; icon: IconName }> = {
  none: { tone: 'info', icon: 'shield-outline' },
  pending: { tone: 'caution', icon: 'time' },
  verified: { tone: 'good', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

export function VerificationTag({ status }: { status: VerificationStatus }): ReactNode {
  const t = useTranslate();
  return <Tag label={t(`verification.status.${status}`)} tone={VERIFICATION_LOOKS[status].tone} />;
}
