import { MAX_COMPARED_HOMES, savedHomeRoutes, type Match, type Profile, type PublicProperty } from '@movematch/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRead, useServerNow } from '@/api';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { HomePicture, homeTitle, Loaded, Screen, Text, Touchable } from '@/ui';
import { HomeGone } from '../HomeGone';
import { AnswerLine, useMyMustHaves } from '../MustHaves';
import { useScaledWidth } from '../useScaledWidth';
import { compareHomes, type Cell } from './comparison';

// Two columns and the edge of a third on a phone, which shows that there is more to the side.
const COLUMN_WIDTH = 140;

export function CompareScreen(): ReactNode {
  const t = useTranslate();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const saved = useRead(savedHomeRoutes.savedHomes);
  const profile = useProfile();
  const matches = (saved.data?.items ?? [])
    .flatMap(({ id, match }) => (match && ids.includes(id) ? match : []))
    .slice(0, MAX_COMPARED_HOMES);
  return (
    <Screen back="/saved" title={t('matches.compare.title')} subtitle={t('matches.compare.caveat')}>
      <Loaded query={saved.data ? profile : { ...saved, data: undefined }}>
        {({ ownedProperty }: Profile) =>
          matches.length > 0 ? <Columns mine={ownedProperty} matches={matches} /> : <HomeGone />
        }
      </Loaded>
    </Screen>
  );
}

function Columns({ mine, matches }: { mine: Profile['ownedProperty']; matches: Match[] }): ReactNode {
  const t = useTranslate();
  const width = useScaledWidth(COLUMN_WIDTH);
  const rows = compareHomes(mine, matches, useMyMustHaves(), useServerNow());
  const names = [t('matches.compare.mine'), ...matches.map(({ property }) => homeTitle(property))];
  return (
    <ScrollView horizontal className="-mx-4 grow-0" contentContainerClassName="grow px-4">
      <View className="grow gap-3 rounded-lg bg-card p-4">
        <View className="flex-row gap-3">
          <ColumnHead name={t('matches.compare.mine')} home={mine} href="/property/mine" />
          {matches.map(({ id, property }) => (
            <ColumnHead key={id} name={homeTitle(property)} home={property} href={`/property/${id}`} />
          ))}
        </View>
        {rows.map(({ label, cells }) => (
          <View key={label} className="flex-row gap-3 border-t border-hairline pt-3">
            {cells.map((cell, column) => (
              <View key={column} style={{ width }}>
                {cell && <LabelledCell home={String(names[column])} label={label} cell={cell} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function ColumnHead({ name, home, href }: { name: string; home: PublicProperty; href: Href }): ReactNode {
  const width = useScaledWidth(COLUMN_WIDTH);
  return (
    <Touchable onPress={() => router.push(href)} style={{ width }} className="gap-2">
      <HomePicture photo={home.photos[0]} className="h-24 rounded-md" />
      <Text size="label" weight="semibold">
        {name}
      </Text>
    </Touchable>
  );
}

/** Each cell repeats its label, which would otherwise scroll out of sight. */
function LabelledCell({ home, label, cell: { text, answer } }: { home: string; label: string; cell: Cell }): ReactNode {
  const t = useTranslate();
  return (
    <View accessible role="group" aria-label={t('matches.compare.cell', { home, label, text })}>
      <Text size="note" colour="second">
        {label}
      </Text>
      {answer ? <AnswerLine answer={answer} text={text} /> : <Text size="label">{text}</Text>}
    </View>
  );
}
