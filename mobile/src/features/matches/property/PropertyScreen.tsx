import type { ConnectSubject, Match } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { Button, Callout, NotLoaded, Screen, StaleBanner, Tag } from '@/ui';
import { unhide } from '../actions';
import { stageOf } from '../choices';
import { ConnectWithNoteButton } from '../ConnectButton';
import { HomeGone } from '../HomeGone';
import { DirectionTag, FitTag, HomeStateTag, TwoWayTag } from '../MatchTags';
import { OutOfMatching } from '../OutOfMatching';
import { isAboutMyHomeOnly } from '../requests';
import { PrivateNote } from '../saved/PrivateNote';
import { SavePill } from '../saved/SavePill';
import { StageNote } from '../StageNote';
import { useMatch } from '../useMatch';
import { VerifyPrompt } from '../VerifyPrompt';
import { distanceText } from '../wording';
import { ActionBar } from './ActionBar';
import { BesideMyHome } from './BesideMyHome';
import { BuyerPage } from './BuyerPage';
import { FitForThem } from './FitForThem';
import { HomeFeatures } from './HomeFeatures';
import { Description, Location, Owner } from './HomeSections';
import { HomeSummary } from './HomeSummary';
import { OwnerActions } from './OwnerActions';
import { LoadingPropertyPage, PropertyPage } from './PropertyPage';
import { WhyThisMatch } from './WhyThisMatch';
import { WorthAsking } from './WorthAsking';

export function PropertyScreen(): ReactNode {
  const t = useTranslate();
  const { matchId, about } = useLocalSearchParams<{ matchId: string; about?: ConnectSubject }>();
  const { status } = useUser();
  const { match, query } = useMatch(matchId);

  const refusal = query.error?.code;
  const isLockedOut = refusal === 'verification_required' || refusal === 'not_matching';
  if (match && !isLockedOut)
    return <OpenMatch key={`${matchId} ${about}`} match={match} about={about} banner={<StaleBanner query={query} />} />;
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

interface PageProps {
  match: Match;
  banner: ReactNode;
}

/** Chosen once, so that answering a request does not turn the page into another. */
function OpenMatch({ about, ...page }: PageProps & { about: ConnectSubject | undefined }): ReactNode {
  const { match } = page;
  const [isPerson] = useState(about ? about === 'myHome' : stageOf(match) === 'incoming' && isAboutMyHomeOnly(match));
  return isPerson ? <BuyerPage {...page} /> : <MatchedHome {...page} />;
}

function MatchedHome({ match, banner }: PageProps): ReactNode {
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
            <FitTag fitsMe={match.fitsMe} isSwap={match.isSwap} />
            <HomeStateTag homeState={match.theirProgress.homeState} />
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
        <View className="flex-row flex-wrap items-center justify-between">
          <SavePill match={match} isQuiet />
          <ConnectWithNoteButton match={match} />
        </View>
        {match.saved && <PrivateNote id={match.id} note={match.saved.note} />}
      </HomeSummary>
      <HomeFeatures property={property} mustHaves={match.mustHaves} />
      <Description text={property.description} />
      <WhyThisMatch match={match} timeframe={profile?.timeframe} />
      <BesideMyHome match={match} myHome={profile?.ownedProperty} />
      <FitForThem match={match} />
      <WorthAsking match={match} mustHaves={profile?.wantedHome.mustHaves ?? []} />
      <Location property={property} distance={distanceText(match)} />
      <View className="gap-3">
        <Owner person={match.owner} isVerified />
        <OwnerActions match={match} hideLabel={t('matches.property.hide')} />
      </View>
    </PropertyPage>
  );
}
