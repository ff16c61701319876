import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage } from '@/ui';

export function HomeGone(): ReactNode {
  const t = useTranslate();
  return (
    <CentredMessage
      icon="home-outline"
      title={t('matches.property.gone.title')}
      message={t('matches.property.gone.message')}
    >
      <Button label={t('matches.property.gone.action')} onPress={() => router.dismissTo('/matches')} />
    </CentredMessage>
  );
}
