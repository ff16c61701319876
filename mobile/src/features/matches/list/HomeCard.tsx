import type { Match, PublicProperty } from '@movematch/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import {
  bandText,
  Button,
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
import { hide, unhide } from '../actions';
import { ConnectButton } from '../ConnectButton';
import { HomeSketch } from '../HomeSketch';
import { DirectionTag, PictureTags, StageNote } from '../MatchTags';
import { distanceText, sharedDatesText } from '../wording';

export const HomeCard = memo(function HomeCard({ match }: { match: Match }): ReactNode {
  const t = useTranslate();
  const isHidden = match.status === 'hidden';
  return (
    <Card flush testID="match-card">
      <Overview
        id={match.id}
        property={match.property}
        direction={match.direction}
        score={match.score}
        twoWay={match.twoWay}
        distance={distanceText(match)}
        dates={sharedDatesText(match)}
      />
      <View className="gap-3 p-4">
        <StageNote match={match} />
        <View className="flex-row flex-wrap gap-2">
          <ConnectButton match={match} className="grow-[3]" />
          <Button
            kind="neutral"
            label={t(isHidden ? 'matches.action.unhide' : 'matches.action.hide')}
            onPress={() => (isHidden ? unhide(match) : hide(match))}
            className="grow"
          />
        </View>
      </View>
    </Card>
  );
});

interface OverviewProps extends Pick<Match, 'id' | 'property' | 'direction' | 'score' | 'twoWay'> {
  distance: string;
  dates: string;
}

/** Takes only what it shows, so that a tap on Connect draws just the buttons again. */
const Overview = memo(function Overview({
  id,
  property,
  direction,
  distance,
  dates,
  ...marks
}: OverviewProps): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/property/${id}`)}>
      <CoverPicture property={property} />
      <View className="gap-1.5 px-4 pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text size="title" className="shrink">
            {bandText(property.valueBand)}
          </Text>
          <View>
            <DirectionTag direction={direction} />
          </View>
        </View>
        <Text weight="medium">{`${homeTitle(property)}, ${property.state}`}</Text>
        <HomeFactsRow home={property} />
        <IconLine icon="location-outline" text={distance} />
        <IconLine icon="calendar-outline" text={dates} />
      </View>
      <PictureTags match={marks} />
    </Touchable>
  );
});

function CoverPicture({ property: { photos, type } }: { property: PublicProperty }): ReactNode {
  const t = useTranslate();
  if (photos.length === 0) return <HomeSketch type={type} caption={t('matches.card.noPhotos')} className="h-40" />;
  return (
    <View>
      <HomePicture photo={photos[0]} className="aspect-[3/2]" />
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
