import type { MatchFilterInput } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage, Screen, Skeleton, Text } from '@/ui';
import { BuyerCardSkeleton } from '../list/BuyerCard';
import { CardList } from '../list/CardList';
import { HomeCardSkeleton } from '../list/HomeCard';
import { InviteNeighbour } from '../list/InviteNeighbour';
import { useMatchList } from '../list/useMatchList';
import { Widenings } from '../list/Widenings';
import { MustHavesPill, useMyMustHaves } from '../MustHaves';
import { OutOfMatching } from '../OutOfMatching';
import { VerifyPrompt } from '../VerifyPrompt';
import { MoveInHand } from './MoveInHand';
import { useMyProgress } from './useMyProgress';
import { useCounts } from './useOverview';

const LISTS = {
  fits: { filter: { fit: true, sort: 'swaps' }, icon: 'home-outline' },
  swaps: { filter: { swap: true }, icon: 'repeat' },
  buyers: { filter: { view: 'buyers' }, icon: 'people-outline' },
} as const satisfies Record<string, { filter: MatchFilterInput; icon: string }>;
type ListName = keyof typeof LISTS;

export const FitsScreen = (): ReactNode => <TileList name="fits" />;
export const SwapsScreen = (): ReactNode => <TileList name="swaps" />;
export const BuyersScreen = (): ReactNode => <TileList name="buyers" />;

/** The whole list behind a count. The main list's filters play no part, so that it is as long as the count says. */
function TileList({ name }: { name: ListName }): ReactNode {
  const t = useTranslate();
  const isOfHomes = name !== 'buyers';
  const params = useLocalSearchParams<{ mustHaves?: string }>();
  const [needsMustHaves, setNeedsMustHaves] = useState(isOfHomes && params.mustHaves === 'true');
  const { list, standing } = useMatchList({ ...LISTS[name].filter, mustHaves: needsMustHaves || undefined });
  const hasMustHaves = useMyMustHaves().length > 0;
  const title = t(`matches.lists.${name}.title`);

  if (standing === 'paused' || standing === 'timeframeLapsed')
    return (
      <Screen back="/matches" title={title}>
        <OutOfMatching standing={standing} />
      </Screen>
    );

  const isEmpty = list.query.data !== undefined && list.items.length === 0;
  const header = (!isEmpty || needsMustHaves) && (
    <>
      <Text size="label" weight="regular" colour="second">
        {t(`matches.lists.${name}.about`)}
      </Text>
      <VerifyPrompt />
      {isOfHomes && hasMustHaves && (
        <View className="flex-row">
          <MustHavesPill isOn={needsMustHaves} onChange={setNeedsMustHaves} />
        </View>
      )}
    </>
  );
  const empty = needsMustHaves ? (
    <CentredMessage
      icon="star-outline"
      title={t('matches.lists.noneWithMustHaves')}
      message={t('matches.lists.notStatedHelp')}
    >
      <Button kind="secondary" label={t('matches.lists.showAll')} onPress={() => setNeedsMustHaves(false)} />
    </CentredMessage>
  ) : (
    <NobodyYet name={name} isBeingChecked={list.query.isFetching} />
  );
  return (
    <Screen back="/matches" scrolls={false} title={title}>
      <CardList shows={isOfHomes ? 'homes' : 'buyers'} list={list} header={header} empty={empty} />
    </Screen>
  );
}

function NobodyYet({ name, isBeingChecked }: { name: ListName; isBeingChecked: boolean }): ReactNode {
  const t = useTranslate();
  const { hasFoundHome, hasFoundBuyer } = useMyProgress();
  const count = useCounts()?.[name];
  // The copy on this device can be older than the count that was tapped.
  if (count && isBeingChecked)
    return <Skeleton>{name === 'buyers' ? <BuyerCardSkeleton /> : <HomeCardSkeleton />}</Skeleton>;
  if (hasFoundHome && name !== 'buyers') return <MoveInHand stage="foundHome" />;
  if (hasFoundBuyer && name !== 'fits') return <MoveInHand stage="foundBuyer" />;
  return (
    <View className="gap-6">
      <CentredMessage
        icon={LISTS[name].icon}
        title={t(`matches.lists.${name}.empty`)}
        message={t('matches.lists.keepsLooking')}
      />
      {/* A change is counted in fits and buyers, and promises no swap. */}
      {name !== 'swaps' && <Widenings onlyForBuyers={name === 'buyers'} />}
      <InviteNeighbour />
    </View>
  );
}
