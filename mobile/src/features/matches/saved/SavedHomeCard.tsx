import type { Match, SavedHome } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { bandText, Button, Card, HomePicture, IconLine, Pill, Text, Touchable } from '@/ui';
import { FitTag, HomeStateTag } from '../MatchTags';
import { shortTitle } from '../wording';
import { openNote, unsaveHome } from './actions';

interface SavedHomeCardProps {
  home: SavedHome;
  isCompared: boolean;
  onToggle: (id: string) => void;
}

export function SavedHomeCard({ home: { id, note, match }, isCompared, onToggle }: SavedHomeCardProps): ReactNode {
  const t = useTranslate();
  return (
    <Card testID="saved-home">
      {match ? (
        <HomeRow match={match} />
      ) : (
        <View>
          <Text weight="semibold">{t('matches.saved.unavailable')}</Text>
          <Text size="detail" colour="second">
            {t('matches.saved.unavailableHelp')}
          </Text>
        </View>
      )}
      {note ? <IconLine icon="create-outline" text={note} /> : null}
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-2">
        {match && <Pill label={t('matches.compare.tick')} selected={isCompared} onPress={() => onToggle(id)} />}
        <Button
          kind="plain"
          size="header"
          label={t(note ? 'matches.saved.editNote' : 'matches.saved.addNote')}
          onPress={() => openNote(id)}
        />
        <Button kind="plain" size="header" label={t('matches.saved.remove')} onPress={() => unsaveHome(id, note)} />
      </View>
    </Card>
  );
}

function HomeRow({ match }: { match: Match }): ReactNode {
  const { property } = match;
  return (
    <Touchable onPress={() => router.push(`/property/${match.id}`)} className="flex-row items-center gap-3">
      <HomePicture photo={property.photos[0]} className="h-24 w-24 rounded-md" />
      <View className="flex-1 gap-1">
        <Text size="heading">{bandText(property.valueBand)}</Text>
        <Text size="label" weight="regular">
          {shortTitle(property)}
        </Text>
        <FitTag fitsMe={match.fitsMe} isSwap={match.isSwap} />
        <HomeStateTag homeState={match.theirProgress.homeState} />
      </View>
    </Touchable>
  );
}
