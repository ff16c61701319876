import type { Match, MatchCard } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { bandText, Button, Callout, Card, HomePicture, Row, RowGroup, Text, Touchable } from '@/ui';
import { HomeSketch } from '../HomeSketch';
import { RecordLook } from '../list/RecordLook';
import { useShownCards } from '../list/useMatchList';
import { NewTag, SwapTag } from '../MatchTags';
import { MustHaveAnswers, useMyMustHaves } from '../MustHaves';
import { useScaledWidth } from '../useScaledWidth';
import { shortTitle } from '../wording';
import { useMyProgress } from './useMyProgress';
import { useCounts, useOverview } from './useOverview';

const CARD_WIDTH = 220;
const NO_CARDS: MatchCard[] = [];

/** The first homes that fit, swaps first, whatever the filters. */
export function FitRail(): ReactNode {
  const cards = useShownCards(useOverview('fits') ?? NO_CARDS);
  const fits = cards.filter((card) => !card.locked);
  if (fits.length === 0) return <NoFits />;
  return (
    <View>
      <RailHeading />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4 pb-2"
      >
        {fits.map(({ id, listedAt, property, isSwap, mustHaves }) => (
          <FitCard key={id} {...{ id, listedAt, property, isSwap, mustHaves }} />
        ))}
      </ScrollView>
      {fits.length > 1 && <MustHavesShortcut />}
      <RecordLook cards={cards} />
    </View>
  );
}

function RailHeading(): ReactNode {
  const t = useTranslate();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text size="heading" role="heading" aria-level={2} className="shrink">
        {t('matches.lists.fits.title')}
      </Text>
      <Button
        kind="plain"
        size="header"
        label={t('matches.rail.seeAll')}
        onPress={() => router.push('/matches/fits')}
      />
    </View>
  );
}

function FitCard({
  id,
  listedAt,
  property,
  isSwap,
  mustHaves,
}: Pick<Match, 'id' | 'listedAt' | 'property' | 'isSwap' | 'mustHaves'>): ReactNode {
  const width = useScaledWidth(CARD_WIDTH);
  return (
    <View style={{ width }} className="max-w-[320px]">
      <Card flush testID="fit-card" className="grow">
        <Touchable onPress={() => router.push(`/property/${id}`)} className="grow">
          {property.photos.length > 0 ? (
            <HomePicture photo={property.photos[0]} className="h-28" />
          ) : (
            <HomeSketch type={property.type} size={40} className="h-28" />
          )}
          <View className="gap-1 p-3">
            <Text weight="semibold">{bandText(property.valueBand)}</Text>
            <Text size="label" weight="regular">
              {shortTitle(property)}
            </Text>
            <MustHaveAnswers answers={mustHaves} />
          </View>
          <View className="absolute inset-x-2 top-2 flex-row flex-wrap gap-1">
            {isSwap && <SwapTag />}
            <NewTag id={id} listedAt={listedAt} />
          </View>
        </Touchable>
      </Card>
    </View>
  );
}

/** The rail holds only a few, which may all have stairs. */
function MustHavesShortcut(): ReactNode {
  const t = useTranslate();
  if (useMyMustHaves().length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="star-outline"
        label={t('matches.rail.withMustHaves')}
        onPress={() => router.push('/matches/fits?mustHaves=true')}
      />
    </RowGroup>
  );
}

/** An empty list says what would help by itself, and someone who has found a home needs no help. */
function NoFits(): ReactNode {
  const t = useTranslate();
  const counts = useCounts();
  const hasNone = counts?.standing === 'matching' && counts.fits === 0 && counts.total > 0;
  const { hasFoundHome } = useMyProgress(hasNone);
  if (!hasNone || hasFoundHome) return null;
  return (
    <Callout icon="search" title={t('matches.lists.fits.empty')} message={t('matches.rail.nearMisses')}>
      <Button label={t('matches.rail.whatWouldHelp')} onPress={() => router.push('/matches/fits')} />
    </Callout>
  );
}
