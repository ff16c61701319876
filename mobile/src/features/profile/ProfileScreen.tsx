import { formatAud, hasLapsed, placeLabel, saleRoutes, type OwnedProperty, type Profile } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { ConfirmEmailPrompt, RemovedPhotoNotices } from '@/features/account';
import { useTranslate } from '@/i18n';
import {
  Button,
  Callout,
  HomeFactsRow,
  HomePicture,
  homeTitle,
  Loaded,
  Row,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
} from '@/ui';
import { describeDirection, describeFeatures, describeTiming, describeWanted } from './describe';
import { IdentityCard } from './IdentityCard';
import { PhotoQueueNotice } from './photos/PhotoQueueNotice';
import { useWithoutRemoved } from './photos/useMyPhotos';
import { todayAtHome, type Step } from './steps/stepForm';
import { useProfile, useSetPaused } from './useProfile';

const edit = (part: Step | 'photos' | 'features'): void => router.push(`/edit-profile/${part}`);

export function ProfileScreen(): ReactNode {
  const t = useTranslate();
  const query = useProfile();
  const hasMoved = Boolean(useRead(saleRoutes.move).data?.movedAt);
  return (
    <Screen isTab title={t('profile.title')}>
      <IdentityCard />
      <ConfirmEmailPrompt />
      <RemovedPhotoNotices />
      <PhotoQueueNotice />
      {hasMoved ? (
        <Moved />
      ) : (
        <Loaded query={query}>
          {(profile) => (
            <>
              <LapsedDates profile={profile} />
              <MyHome home={profile.ownedProperty} />
              <MyPlans profile={profile} />
            </>
          )}
        </Loaded>
      )}
      <RowGroup>
        {!hasMoved && <PauseSwitch />}
        <Row icon="settings-outline" label={t('profile.settings')} onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  );
}

/** The old home can no longer be edited. */
function Moved(): ReactNode {
  const t = useTranslate();
  return (
    <Callout title={t('profile.summary.moved.title')} message={t('profile.summary.moved.message')}>
      <Button label={t('profile.summary.moved.action')} onPress={() => router.push('/move')} />
    </Callout>
  );
}

function LapsedDates({ profile }: { profile: Profile }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  if (!hasLapsed(profile.timeframe, todayAtHome(profile, now))) return null;
  return (
    <Callout tone="caution" title={t('profile.summary.lapsed.title')} message={t('profile.summary.lapsed.message')}>
      <Button label={t('profile.summary.lapsed.action')} onPress={() => edit('timeframe')} />
    </Callout>
  );
}

function MyHome({ home }: { home: OwnedProperty }): ReactNode {
  const t = useTranslate();
  const photos = useWithoutRemoved(home.photos);
  const [cover] = photos;
  return (
    <RowGroup title={t('profile.summary.home')}>
      <View>
        {cover && <HomePicture photo={cover} variant="full" className="aspect-[2/1] w-full" />}
        <View className="gap-1 p-4">
          <Text size="heading">{homeTitle(home)}</Text>
          <Text colour="second">{t('profile.summary.estimate', { amount: formatAud(home.estValueAud) })}</Text>
          <HomeFactsRow home={home} />
        </View>
      </View>
      <Row icon="create-outline" label={t('profile.summary.editHome')} onPress={() => edit('home')} />
      <Row
        icon="list-outline"
        label={t('profile.features.title')}
        detail={describeFeatures(home)}
        onPress={() => edit('features')}
      />
      <Row
        icon="images-outline"
        label={t('profile.photos.label')}
        detail={t('profile.summary.photos', { count: photos.length })}
        onPress={() => edit('photos')}
      />
      <Row icon="eye-outline" label={t('profile.summary.preview')} onPress={() => router.push('/property/mine')} />
    </RowGroup>
  );
}

function MyPlans({ profile }: { profile: Profile }): ReactNode {
  const t = useTranslate();
  return (
    <RowGroup title={t('profile.summary.plans')}>
      <Text size="heading" className="p-4">
        {describeDirection(profile.ownedProperty, profile.wantedHome)}
      </Text>
      <Row
        icon="home-outline"
        label={t('profile.summary.wanted')}
        detail={describeWanted(profile.wantedHome)}
        onPress={() => edit('wanted')}
      />
      <Row
        icon="location-outline"
        label={t('profile.summary.areas')}
        detail={profile.wantedAreas.map(placeLabel).join('\n')}
        onPress={() => edit('areas')}
      />
      <Row
        icon="calendar-outline"
        label={t('profile.summary.timeframe')}
        detail={describeTiming(profile)}
        onPress={() => edit('timeframe')}
      />
    </RowGroup>
  );
}

function PauseSwitch(): ReactNode {
  const t = useTranslate();
  const { status } = useUser();
  const { mutate, isPending, variables } = useSetPaused();
  const isPaused = isPending ? variables.body.paused : status === 'paused';
  return (
    <SwitchRow
      icon="pause-circle-outline"
      label={t('profile.summary.pause')}
      detail={t(isPaused ? 'profile.summary.pauseOn' : 'profile.summary.pauseOff')}
      value={isPaused}
      onChange={(paused) => isPending || mutate({ body: { paused } })}
    />
  );
}
