import type { PublicProperty } from '@movematch/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { Bar, homeTitle, OfflineStrip, Skeleton, SkeletonBlock, useToastPosition } from '@/ui';
import { HomeSketch } from '../HomeSketch';
import { PhotoHero } from './PhotoHero';
import { PropertyHeader } from './PropertyHeader';

const HERO = { heightPerWidth: 0.86, shortest: 280, tallest: 420, withoutPhotos: 240 };
const BODY_OVERLAP = 20;
/** The share of the scroll by which the photos lag behind the body. */
const PARALLAX = 0.4;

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
  const { onScreenLayout, onFooterLayout } = useToastPosition();
  const hasPhotos = Boolean(property?.photos.length);
  const photoHeight = Math.round(clamp(useWindowDimensions().width * HERO.heightPerWidth, HERO.shortest, HERO.tallest));
  const heroHeight = property && !hasPhotos ? HERO.withoutPhotos : photoHeight;

  const isMotionReduced = useReducedMotion();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));
  const heroStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : Math.min(scrolled.get(), heroHeight);
    // Pulled past the top, as iOS allows, the photos grow to fill the gap.
    const scale = 1 - Math.min(offset, 0) / heroHeight;
    return { transform: [{ translateY: offset * (offset < 0 ? 0.5 : PARALLAX) }, { scale }] };
  });

  return (
    <View onLayout={onScreenLayout} className="flex-1 bg-page">
      <PropertyHeader
        title={property && homeTitle(property)}
        back={back}
        hasPhotos={hasPhotos}
        scrolled={scrolled}
        bodyTop={heroHeight - BODY_OVERLAP}
      />
      <Animated.ScrollView tabIndex={0} scrollEventThrottle={16} onScroll={onScroll}>
        <Animated.View style={[{ height: heroHeight }, heroStyle]}>
          {!property ? (
            <SkeletonBlock className="flex-1" />
          ) : hasPhotos ? (
            <PhotoHero photos={property.photos} />
          ) : (
            <HomeSketch type={property.type} size={80} caption={t('matches.card.noPhotos')} className="flex-1" />
          )}
        </Animated.View>
        <View className="gap-8 rounded-t-xl bg-page px-4 pb-8 pt-6" style={{ marginTop: -BODY_OVERLAP }}>
          {children}
        </View>
      </Animated.ScrollView>

      <View
        onLayout={onFooterLayout}
        className="border-t border-hairline bg-card"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <OfflineStrip />
        <Bar className="gap-2 px-4 pt-3">{footer}</Bar>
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
