import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useTranslate } from '@/i18n';
import { Card } from './Card';

const HALF_PULSE = { duration: 1000 };

/** One grey shape of a skeleton. Size it with classes. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-hairline ${className}`} />;
}

/** The outline of content that is loading, which pulses unless motion is reduced. Without children, three cards. */
export function Skeleton({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslate();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withSequence(withTiming(0.5, HALF_PULSE), withTiming(1, HALF_PULSE)), -1));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulse}>
      <View className="gap-3">
        {children ??
          [0, 1, 2].map((card) => (
            <Card key={card}>
              <SkeletonBlock className="h-5 w-1/2 rounded-xs" />
              <SkeletonBlock className="h-4 w-4/5 rounded-xs" />
            </Card>
          ))}
      </View>
    </Animated.View>
  );
}
