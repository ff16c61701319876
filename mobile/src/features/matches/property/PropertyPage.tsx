import type { PublicProperty } from '@movematch/domain';
import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { homeTitle, IconButton, OfflineStrip, Skeleton, SkeletonBlock, Text, useToastPosition } from '@/ui';
import { HomeSketch } from '../HomeSketch';
import { PhotoHero } from './PhotoHero';

const HERO_HEIGHT = 300;
const BAR_HEIGHT = 56;
const BODY_OVERLAP = 20;

interface PropertyPageProps {
  /** Without one, a blank takes the place of the photos. */
  property?: PublicProperty;
  back: Href;
  footer: ReactNode;
  children: ReactNode;
}

/** Photos to the edges of the screen, a body that overlaps them, and a bar of actions that stays put. */
export function PropertyPage({ property, back, footer, children }: PropertyPageProps): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const [isPastHero, setIsPastHero] = useState(false);
  const { onScreenLayout, onFooterLayout } = useToastPosition();
  const hasPhotos = Boolean(property?.photos.length);
  const isOverPhoto = useIsFocused() && hasPhotos && !isPastHero;

  return (
    <View onLayout={onScreenLayout} className="flex-1 bg-page">
      {isOverPhoto && <StatusBar style="light" />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <View className={isPastHero ? 'bg-card' : hasPhotos ? 'bg-black/40' : ''} style={{ height: insets.top }} />
        <View
          pointerEvents={isPastHero ? 'auto' : 'box-none'}
          className={`min-h-14 flex-row items-center gap-2 border-b px-3 ${isPastHero ? 'border-hairline bg-card' : 'border-transparent'}`}
        >
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(back)} className="bg-card" />
          {isPastHero && property && (
            <Text size="heading" numberOfLines={1} className="flex-1">
              {homeTitle(property)}
            </Text>
          )}
        </View>
      </View>

      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y > HERO_HEIGHT - BODY_OVERLAP - BAR_HEIGHT)
        }
      >
        <View style={{ height: HERO_HEIGHT + insets.top }}>
          {!property ? (
            <SkeletonBlock className="flex-1" />
          ) : hasPhotos ? (
            <PhotoHero photos={property.photos} />
          ) : (
            <HomeSketch type={property.type} size={104} caption={t('matches.card.noPhotos')} className="flex-1" />
          )}
        </View>
        <View className="gap-8 rounded-t-xl bg-page px-4 pb-8 pt-6" style={{ marginTop: -BODY_OVERLAP }}>
          {children}
        </View>
      </ScrollView>

      <View
        onLayout={onFooterLayout}
        className="border-t border-hairline bg-card"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <OfflineStrip />
        <View className="gap-2 px-4 pt-3">{footer}</View>
      </View>
    </View>
  );
}

/** The same layout while the home loads, so that nothing jumps when it arrives. */
export function LoadingPropertyPage({ back }: Pick<PropertyPageProps, 'back'>): ReactNode {
  return (
    <PropertyPage back={back} footer={<SkeletonBlock className="h-12 rounded-md" />}>
      <Skeleton>
        <SkeletonBlock className="h-8 w-3/5 rounded-xs" />
        <SkeletonBlock className="h-5 w-4/5 rounded-xs" />
        <SkeletonBlock className="h-24 rounded-lg" />
      </Skeleton>
    </PropertyPage>
  );
}
