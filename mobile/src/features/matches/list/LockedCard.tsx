import type { LockedMatch } from '@movematch/domain';
import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { bandText, Card, HomeFactsRow, Icon, Text, Touchable } from '@/ui';
import { HomeSketch } from '../HomeSketch';
import { PictureTags } from '../MatchTags';

/** The blur is decoration: the server has already left out who and where. */
export function LockedCard({ match }: { match: LockedMatch }): ReactNode {
  const t = useTranslate();
  // Android blurs only a named target, and only with a method chosen. Otherwise it draws a tint.
  const target = useRef<View>(null);
  const { property } = match;
  return (
    <Card flush testID="locked-card">
      <Touchable onPress={() => router.push('/verify')}>
        <BlurTargetView ref={target}>
          <View aria-hidden className="bg-card">
            <HomeSketch type={property.type} size={104} className="h-48" />
            <View className="gap-1.5 p-4">
              <Text size="title">{bandText(property.valueBand)}</Text>
              <Text weight="medium">{t(`common.home.type.${property.type}`)}</Text>
              <HomeFactsRow home={{ ...property, landSqm: null }} />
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
        <PictureTags match={match} />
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
