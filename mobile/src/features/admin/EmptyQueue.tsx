import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { BlankState } from '@/ui';

export function EmptyQueue({ isWaitingList }: { isWaitingList: boolean }): ReactNode {
  const t = useTranslate();
  const title = t(isWaitingList ? 'admin.nothingWaiting' : 'admin.noneDecided');
  return <BlankState icon="checkmark-done" title={title} message={t('admin.emptyQueue')} />;
}
