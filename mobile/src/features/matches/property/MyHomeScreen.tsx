import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { useProfile } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { Button, Callout, NotLoaded, Screen } from '@/ui';
import { HomeFeatures } from './HomeFeatures';
import { Description, Location, Owner } from './HomeSections';
import { HomeSummary } from './HomeSummary';
import { LoadingPropertyPage, PropertyPage } from './PropertyPage';

/** My home as my matches see it. */
export function MyHomeScreen(): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const profile = useProfile();
  const property = profile.data?.ownedProperty;
  if (!user.hasProfile) return <Redirect href="/" />;
  if (profile.isLoading) return <LoadingPropertyPage back="/profile" />;
  if (!property)
    return (
      <Screen back="/profile" title={t('matches.property.title')}>
        <NotLoaded query={profile} />
      </Screen>
    );

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t('matches.mine.editHome')} onPress={() => router.push('/edit-profile/home')} className="grow" />
      <Button
        kind="secondary"
        label={t('matches.mine.editPhotos')}
        onPress={() => router.push('/edit-profile/photos')}
        className="grow"
      />
    </View>
  );
  return (
    <PropertyPage property={property} back="/profile" footer={footer}>
      <HomeSummary property={property}>
        <Callout icon="eye" message={t('matches.mine.message')} />
      </HomeSummary>
      <HomeFeatures property={property} />
      <Description text={property.description} />
      <Location property={property} />
      <Owner person={user} isVerified={user.verificationStatus === 'verified'} />
    </PropertyPage>
  );
}
