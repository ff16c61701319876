import type { Listing } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { bandText, Card, HomeFactsRow, HomePicture, homeTitle, Text, Touchable } from '@/ui';

/** What a member shows to others. Each photo opens at full size, where it can be removed. */
export function ListingCard({
  memberId,
  listing: { home, photos },
}: {
  memberId: string;
  listing: Listing;
}): ReactNode {
  const t = useTranslate();
  if (!home && photos.length === 0) return null;
  return (
    <Card>
      <View className="gap-1">
        <Text weight="semibold" role="heading" aria-level={2}>
          {home ? homeTitle(home) : t('admin.requests.noProfile')}
        </Text>
        {home && <Text colour="second">{bandText(home.valueBand)}</Text>}
        {home && <HomeFactsRow home={home} />}
      </View>
      {home?.description ? <Text selectable>{home.description}</Text> : null}
      {photos.length === 0 ? (
        <Text colour="second">{t('admin.photos.none')}</Text>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('admin.photos.open', { number: index + 1 })}
              onPress={() => router.push(`/admin/members/${memberId}/photos/${photo.id}`)}
            >
              <HomePicture photo={photo} className="h-[96px] w-[96px] rounded-md" />
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}
