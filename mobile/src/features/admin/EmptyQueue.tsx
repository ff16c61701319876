import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/ui';

export function EmptyQueue({ isWaitingList }: { isWaitingList: boolean }): ReactNode {
  const { t } = useTranslation();
  const title = t(isWaitingList ? 'admin.nothingWaiting' : 'admin.noneDecided');
  return <BlankState icon="checkmark-done" title={title} message={t('admin.emptyQueue')} />;
}
