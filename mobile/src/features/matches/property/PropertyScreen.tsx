import type { Match } from '@movematch/domain';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { Button, Callout, CentredMessage, NotLoaded, Screen, StaleBanner, Tag } from '@/ui';
import { unhide } from '../actions';
import { useExpectedChoices, withChoices } from '../choices';
import { DirectionTag, StageNote, TwoWayTag } from '../MatchTags';
import { OutOfMatching } from '../OutOfMatching';
import { fetchMatch, findListedMatch, matchKey } from '../savedMatches';
import { VerifyPrompt } from '../VerifyPrompt';
import { distanceText } from '../wording';
import { ActionBar } from './ActionBar';
import { BesideMyHome } from './BesideMyHome';
import { FitForThem } from './FitForThem';
import { Description, Location, Owner } from './HomeSections';
import { HomeSummary } from './HomeSummary';
import { OwnerActions } from './OwnerActions';
import { LoadingPropertyPage, PropertyPage } from './PropertyPage';
import { WhyThisMatch } from './WhyThisMatch';
import { WorthAsking } from './WorthAsking';

export function PropertyScreen(): ReactNode {
  const t = useTranslate();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const { status } = useUser();
  const expected = useExpectedChoices();
  // A card holds all that this screen shows, so it opens from the list's copy while that is checked.
  const query = useQuery({
    queryKey: matchKey(matchId),
    queryFn: () => fetchMatch(matchId),
    initialData: () => findListedMatch(matchId),
    staleTime: 0,
  });
  const match = query.data === undefined ? findListedMatch(matchId) : query.data;

  const refusal = query.error?.code;
  const isLockedOut = refusal === 'verification_required' || refusal === 'not_matching';
  if (match && !isLockedOut)
    return <MatchedHome match={withChoices(match, expected)} banner={<StaleBanner query={query} />} />;
  if (query.isLoading) return <LoadingPropertyPage back="/matches" />;

  return (
    <Screen back="/matches" title={t('matches.property.title')}>
      {refusal === 'verification_required' ? (
        <VerifyPrompt />
      ) : refusal === 'not_matching' ? (
        <OutOfMatching standing={status === 'paused' ? 'paused' : 'timeframeLapsed'} />
      ) : match === null ? (
        <HomeGone />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}

function HomeGone(): ReactNode {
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

function MatchedHome({ match, banner }: { match: Match; banner: ReactNode }): ReactNode {
  const t = useTranslate();
  const { property } = match;
  const profile = useProfile().data;
  return (
    <PropertyPage property={property} back="/matches" footer={<ActionBar match={match} />}>
      <HomeSummary
        property={property}
        tags={
          <>
            <Tag tone="info" label={t('matches.card.score', { score: match.score })} />
            {match.twoWay && <TwoWayTag />}
            <DirectionTag direction={match.direction} />
          </>
        }
      >
        {banner}
        <StageNote match={match} />
        {match.status === 'hidden' && (
          <Callout tone="neutral" icon="eye-off-outline" message={t('matches.property.hiddenNote')}>
            <Button kind="neutral" label={t('matches.action.unhide')} onPress={() => unhide(match)} />
          </Callout>
        )}
      </HomeSummary>
      <Description text={match.property.description} />
      <WhyThisMatch match={match} timeframe={profile?.timeframe} />
      <BesideMyHome match={match} myHome={profile?.ownedProperty} />
      <FitForThem match={match} myType={profile?.ownedProperty.type} />
      <WorthAsking match={match} mustHaves={profile?.wantedHome.mustHaves ?? []} />
      <Location property={match.property} distance={distanceText(match)} />
      <View className="gap-3">
        <Owner person={match.owner} isVerified />
        <OwnerActions match={match} />
      </View>
    </PropertyPage>
  );
}
