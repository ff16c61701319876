import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { Icon, LARGEST_BAR_SCALE, Text, Touchable } from '@/ui';

const BAR_HEIGHT = 56;
const FADE_DISTANCE = 64;

interface PropertyHeaderProps {
  title: string | undefined;
  back: Href;
  hasPhotos: boolean;
  scrolled: SharedValue<number>;
  /** How far below the top of the page its body starts. */
  bodyTop: number;
}

/** A round Back button over the photos, which fades into a titled bar as the body reaches it. */
export function PropertyHeader({ title, back, hasPhotos, scrolled, bodyTop }: PropertyHeaderProps): ReactNode {
  const t = useTranslate();
  const { top } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const fadesFrom = bodyTop - top - BAR_HEIGHT - FADE_DISTANCE;
  const barOpacity = useDerivedValue(() => clamp((scrolled.get() - fadesFrom) / FADE_DISTANCE, 0, 1));
  const barStyle = useAnimatedStyle(() => ({ opacity: barOpacity.get() }));
  const discStyle = useAnimatedStyle(() => ({ opacity: 1 - barOpacity.get() }));

  const [isBar, setIsBar] = useState(false);
  useAnimatedReaction(
    () => barOpacity.get() > 0.5,
    (now, before) => {
      if (now !== before) scheduleOnRN(setIsBar, now);
    },
  );

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10" style={{ height: top + BAR_HEIGHT }}>
      {isInFront && hasPhotos && !isBar && <StatusBar style="light" />}
      <Animated.View aria-hidden pointerEvents={isBar ? 'auto' : 'none'} style={[StyleSheet.absoluteFill, barStyle]}>
        <View className="flex-1 justify-center border-b border-hairline bg-card px-16" style={{ paddingTop: top }}>
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={LARGEST_BAR_SCALE} className="text-center">
            {title}
          </Text>
        </View>
      </Animated.View>
      <Touchable
        aria-label={t('common.back')}
        onPress={() => goBack(back)}
        className="absolute bottom-1.5 left-3 items-center justify-center"
      >
        <Animated.View style={barStyle}>
          <Icon name="chevron-back" size={24} colour="ink" />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, discStyle]}>
          <View className="flex-1 items-center justify-center rounded-full bg-black/60">
            <Icon name="chevron-back" size={24} colour="on-photo" />
          </View>
        </Animated.View>
      </Touchable>
    </View>
  );
}
