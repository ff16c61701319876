import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { useWaiting } from './useWaiting';

export function UpdatesButton(): ReactNode {
  const t = useTranslate();
  const count = useWaiting().unseen.filter(({ isUpdate }) => isUpdate).length;
  return (
    <Button
      kind="plain"
      size="header"
      label={count > 0 ? t('notices.updates.withNew', { count }) : t('notices.updates.title')}
      onPress={() => router.push('/updates')}
    />
  );
}
