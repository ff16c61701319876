import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { CentredMessage } from '@/ui';

export function EmptyQueue({ isWaitingList }: { isWaitingList: boolean }): ReactNode {
  const t = useTranslate();
  const title = t(isWaitingList ? 'admin.nothingWaiting' : 'admin.noneDecided');
  return <CentredMessage icon="checkmark-done" title={title} message={t('admin.emptyQueue')} />;
}
