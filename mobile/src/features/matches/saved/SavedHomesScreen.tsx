import { MAX_COMPARED_HOMES, savedHomeRoutes, type SavedHome } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage, Loaded, Screen, toast } from '@/ui';
import { useExpectedChoices } from '../choices';
import { OutOfMatching } from '../OutOfMatching';
import { SavedHomeCard } from './SavedHomeCard';

/** The homes to compare: the newest few, until the member ticks or unticks one. */
function useCompared(homes: SavedHome[]): [ids: string[], toggle: (id: string) => void] {
  const t = useTranslate();
  const [chosen, setChosen] = useState<string[]>();
  const available = homes.filter(({ match }) => match).map(({ id }) => id);
  const ids = chosen ? available.filter((id) => chosen.includes(id)) : available.slice(0, MAX_COMPARED_HOMES);
  const toggle = (id: string): void => {
    if (ids.includes(id)) setChosen(ids.filter((other) => other !== id));
    else if (ids.length < MAX_COMPARED_HOMES) setChosen([...ids, id]);
    else toast(t('matches.compare.atMost', { most: MAX_COMPARED_HOMES }));
  };
  return [ids, toggle];
}

export function SavedHomesScreen(): ReactNode {
  const t = useTranslate();
  const query = useRead(savedHomeRoutes.savedHomes);
  const expected = useExpectedChoices();
  const homes = (query.data?.items ?? []).filter(({ id }) => expected[id]?.saved !== null);
  const [compared, toggle] = useCompared(homes);
  const standing = query.data?.standing;
  const isOut = standing === 'paused' || standing === 'timeframeLapsed';

  const footer = compared.length > 0 && !isOut && (
    <Button
      label={t('matches.compare.action', { count: compared.length })}
      onPress={() => router.push(`/saved/compare?ids=${compared.join(',')}`)}
    />
  );
  return (
    <Screen back="/matches" title={t('matches.saved.title')} subtitle={t('matches.saved.private')} footer={footer}>
      <Loaded query={query}>
        {() =>
          isOut ? (
            <OutOfMatching standing={standing} />
          ) : homes.length === 0 ? (
            <NothingSaved />
          ) : (
            <View className="gap-3">
              {homes.map((home) => (
                <SavedHomeCard key={home.id} home={home} isCompared={compared.includes(home.id)} onToggle={toggle} />
              ))}
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NothingSaved(): ReactNode {
  const t = useTranslate();
  return (
    <CentredMessage icon="bookmark-outline" title={t('matches.saved.empty')} message={t('matches.saved.emptyHelp')}>
      <Button kind="secondary" label={t('matches.empty.seeAll')} onPress={() => router.dismissTo('/matches')} />
    </CentredMessage>
  );
}
