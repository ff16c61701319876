import type { HomeState, Match, PublicProperty } from '@movematch/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import {
  bandText,
  Card,
  HomeFactsRow,
  HomePicture,
  homeTitle,
  Icon,
  IconLine,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/ui';
import { HomeSketch } from '../HomeSketch';
import { DirectionTag, FitTag, HomeStateTag, NewTag, TwoWayTag } from '../MatchTags';
import { MustHaveAnswers } from '../MustHaves';
import { SavePill } from '../saved/SavePill';
import { distanceText, sharedDatesText } from '../wording';
import { CardActions } from './CardActions';

const pictureSizeOf = ({ photos }: PublicProperty): string => (photos.length > 0 ? 'aspect-[3/2]' : 'h-40');

export const HomeCard = memo(function HomeCard({ match }: { match: Match }): ReactNode {
  const now = useServerNow();
  const { id, listedAt, property, direction, score, twoWay, fitsMe, isSwap, mustHaves } = match;
  return (
    <Card flush testID="match-card">
      <Overview
        {...{ id, listedAt, property, direction, score, twoWay, fitsMe, isSwap, mustHaves }}
        homeState={match.theirProgress.homeState}
        mayBeAboveTopPrice={match.why.home.mayBeAboveTopPrice}
        distance={distanceText(match)}
        dates={sharedDatesText(match, now)}
      />
      {/* Over the picture but outside its button, where a screen reader could not reach it. */}
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 items-start justify-end px-3 pb-2 ${pictureSizeOf(property)}`}
      >
        <SavePill match={match} />
      </View>
      <CardActions match={match} />
    </Card>
  );
});

type Shown = 'id' | 'listedAt' | 'property' | 'direction' | 'score' | 'twoWay' | 'fitsMe' | 'isSwap' | 'mustHaves';

interface OverviewProps extends Pick<Match, Shown> {
  homeState: HomeState;
  mayBeAboveTopPrice: boolean;
  distance: string;
  dates: string;
}

/** Takes only what it shows, so that a tap on Connect draws just the buttons again. */
const Overview = memo(function Overview({ id, property, ...card }: OverviewProps): ReactNode {
  const t = useTranslate();
  return (
    <Touchable onPress={() => router.push(`/property/${id}`)}>
      <CoverPicture property={property} />
      <View className="gap-1.5 px-4 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text size="title" className="shrink">
            {bandText(property.valueBand)}
          </Text>
          <View>
            <DirectionTag direction={card.direction} />
          </View>
        </View>
        <Text weight="medium">{`${homeTitle(property)}, ${property.state}`}</Text>
        <HomeFactsRow home={property} />
        <IconLine icon="location-outline" text={card.distance} />
        <IconLine icon="calendar-outline" text={card.dates} />
        {card.mayBeAboveTopPrice && <IconLine icon="wallet-outline" text={t('matches.card.leeway')} />}
        <MustHaveAnswers answers={card.mustHaves} />
      </View>
      <View className="absolute inset-x-3 top-3 flex-row items-start gap-1">
        <View className="flex-1 flex-row flex-wrap gap-1">
          {card.twoWay && <TwoWayTag />}
          <FitTag fitsMe={card.fitsMe} isSwap={card.isSwap} />
          <HomeStateTag homeState={card.homeState} />
          <NewTag id={id} listedAt={card.listedAt} />
        </View>
        <View className="rounded-full bg-card px-3 py-1">
          <Text size="detail" weight="bold">
            {t('matches.card.score', { score: card.score })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

function CoverPicture({ property }: { property: PublicProperty }): ReactNode {
  const { photos, type } = property;
  const size = pictureSizeOf(property);
  if (photos.length === 0) return <HomeSketch type={type} className={size} />;
  return (
    <View>
      <HomePicture photo={photos[0]} className={size} />
      <View
        aria-hidden
        className="absolute bottom-3 right-3 flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-1"
      >
        <Icon name="images-outline" size={14} colour="on-photo" />
        <Text size="fine" weight="semibold" colour="on-photo">
          {photos.length}
        </Text>
      </View>
    </View>
  );
}

export function HomeCardSkeleton(): ReactNode {
  return [0, 1].map((card) => (
    <Card key={card} flush>
      <SkeletonBlock className="aspect-[3/2]" />
      <View className="gap-3 p-4">
        <SkeletonBlock className="h-6 w-1/2 rounded-xs" />
        <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
        <SkeletonBlock className="h-4 w-4/5 rounded-xs" />
        <SkeletonBlock className="h-4 w-4/5 rounded-xs" />
        <SkeletonBlock className="mt-2 h-12 rounded-md" />
      </View>
    </Card>
  ));
}
