import type { ReportStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Tag, type Tone } from '@/ui';

const STATUS_TONES: Record<ReportStatus, Tone> = { open: 'caution', actioned: 'danger', dismissed: 'neutral' };

export function ReportTag({ status }: { status: ReportStatus }): ReactNode {
  const t = useTranslate();
  return <Tag label={t(`admin.reports.status.${status}`)} tone={STATUS_TONES[status]} />;
}
