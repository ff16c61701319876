import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage, Text } from '@/ui';
import { narrowingCount, type Filters } from './filters';
import { InviteNeighbour } from './InviteNeighbour';
import type { TabView } from './ViewTabs';
import { Widenings } from './Widenings';

const FEW_MATCHES = 10;

/** A widening counts homes that fit, which are all in my areas. Any other filter could leave them out. */
const suitsWidening = (filters: Filters): boolean => narrowingCount({ ...filters, near: false }) === 0;

const EMPTY_ICONS = { incoming: 'hand-right-outline', waiting: 'time-outline', hidden: 'eye-off-outline' } as const;

export function EmptyView({ view, onSeeAll }: { view: Exclude<TabView, 'all'>; onSeeAll: () => void }): ReactNode {
  const t = useTranslate();
  return (
    <CentredMessage
      icon={EMPTY_ICONS[view]}
      title={t(`matches.empty.${view}.title`)}
      message={t(`matches.empty.${view}.message`)}
    >
      <Button kind="secondary" label={t('matches.empty.seeAll')} onPress={onSeeAll} />
    </CentredMessage>
  );
}

export function NoMatches({ filters, onClearFilters }: { filters: Filters; onClearFilters: () => void }): ReactNode {
  const t = useTranslate();
  const isVerified = useUser().verificationStatus === 'verified';
  if (narrowingCount(filters) > 0)
    return (
      <>
        <CentredMessage icon="options-outline" title={t('matches.empty.filtered')}>
          <Button kind="secondary" label={t('matches.filters.clear')} onPress={onClearFilters} />
        </CentredMessage>
        {suitsWidening(filters) && <Widenings />}
      </>
    );

  return (
    <View className="grow gap-6">
      <CentredMessage icon="home-outline" title={t('matches.empty.all')}>
        <View className="flex-row flex-wrap justify-center">
          <Button
            kind="plain"
            label={t('matches.empty.editAreas')}
            onPress={() => router.push('/edit-profile/areas')}
          />
          <Button
            kind="plain"
            label={t('matches.empty.editTimeframe')}
            onPress={() => router.push('/edit-profile/timeframe')}
          />
        </View>
      </CentredMessage>
      <Widenings />
      {isVerified && <InviteNeighbour />}
    </View>
  );
}

export function ListEnd({ length, filters }: { length: number; filters: Filters }): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-6 pt-3">
      <Text size="detail" colour="second" className="px-4 text-center">
        {t('matches.end')}
      </Text>
      {length < FEW_MATCHES && suitsWidening(filters) && (
        <>
          <Widenings />
          <InviteNeighbour />
        </>
      )}
    </View>
  );
}
