import type { ReportStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type Tone } from '@/ui';

const STATUS_TONES: Record<ReportStatus, Tone> = { open: 'caution', actioned: 'danger', dismissed: 'neutral' };

export function ReportTag({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`admin.reports.status.${status}`)} tone={STATUS_TONES[status]} />;
}
