import { DELETION_DAYS } from '@movematch/domain';
import { SUBURB_DATA_CREDITS } from '@movematch/domain/suburbs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { openAddress, Row, RowGroup, Screen, SupportRow, Text } from '@/ui';
import { PointCards } from './PointCards';

export function TermsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('privacy.terms.title')}>
      <Text>{t('privacy.terms.intro')}</Text>
      <PointCards sections={t('privacy.terms.sections', { returnObjects: true })} />
      <RowGroup>
        <Row icon="lock-closed-outline" label={t('privacy.notice.title')} onPress={() => router.push('/privacy')} />
        <SupportRow />
      </RowGroup>
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('privacy.notice.title')}>
      <Text>{t('privacy.notice.intro')}</Text>
      <PointCards sections={t('privacy.notice.sections', { returnObjects: true, ...DELETION_DAYS })} />
      <RowGroup title={t('privacy.notice.choices')}>
        <Row
          icon="download-outline"
          label={t('privacy.notice.choicesRow')}
          onPress={() => router.push('/delete-account')}
        />
        <SupportRow />
      </RowGroup>
    </Screen>
  );
}

export function CreditsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('privacy.credits.title')}>
      <RowGroup title={t('privacy.credits.suburbs')}>
        {SUBURB_DATA_CREDITS.map(({ name, notice, url }) => (
          <Row key={name} label={name} detail={notice} onPress={() => openAddress(url)} />
        ))}
      </RowGroup>
      <RowGroup title={t('privacy.credits.design')}>
        <Row label={t('privacy.credits.font.name')} detail={t('privacy.credits.font.notice')} />
        <Row label={t('privacy.credits.icons.name')} detail={t('privacy.credits.icons.notice')} />
      </RowGroup>
    </Screen>
  );
}
