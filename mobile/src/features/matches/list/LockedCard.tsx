import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Card, Icon, Text, Touchable } from '@/ui';
import { HomeSketch } from '../HomeSketch';

/** The blur is decoration: the server sends nothing about the home, so every card is the same drawing. */
export function LockedCard(): ReactNode {
  const t = useTranslate();
  // Android blurs only a named target, and only with a method chosen. Otherwise it draws a tint.
  const target = useRef<View>(null);
  return (
    <Card flush testID="locked-card">
      <Touchable onPress={() => router.push('/verify')}>
        <BlurTargetView ref={target}>
          <View aria-hidden className="bg-card">
            <HomeSketch type="house" size={104} className="h-40" />
            <View className="gap-3 p-4">
              <View className="h-6 w-1/2 rounded bg-second" />
              <View className="h-3 w-3/4 rounded bg-second" />
            </View>
          </View>
        </BlurTargetView>
        <Blur target={target} />
        <View className="absolute inset-0 items-center justify-center p-4">
          <View className="max-w-full flex-row items-center gap-2 rounded-lg bg-card px-4 py-2">
            <Icon name="lock-closed" size={18} colour="ink" />
            <Text size="label" className="shrink">
              {t('matches.card.locked')}
            </Text>
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

function Blur({ target }: { target: RefObject<View | null> }): ReactNode {
  return (
    <BlurView
      testID="blur"
      blurTarget={target}
      blurMethod="dimezisBlurView"
      intensity={36}
      tint={useColorScheme() === 'dark' ? 'dark' : 'light'}
      style={StyleSheet.absoluteFill}
    />
  );
}
