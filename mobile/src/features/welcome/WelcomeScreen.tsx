import { APP_NAME } from '@movematch/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wasSignedOutByServer } from '@/auth';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { RADII } from '@/theme';
import { Button, Callout, Row, RowGroup, Screen, Text } from '@/ui';
import mark from '../../../assets/splash.png';

const MARK_STYLE = { width: 48, height: 48, borderRadius: RADII.md };

export function WelcomeScreen(): ReactNode {
  const t = useTranslate();
  const isReturning = useObserved(wasSignedOutByServer);
  const buttons = (
    <>
      <Button
        kind={isReturning ? 'secondary' : 'primary'}
        label={t('welcome.signUp')}
        onPress={() => router.push('/sign-up')}
      />
      <Button
        kind={isReturning ? 'primary' : 'secondary'}
        label={t('welcome.signIn')}
        onPress={() => router.push('/sign-in')}
      />
    </>
  );
  return (
    <Screen back={false} footer={buttons}>
      <View className="flex-row items-center gap-3 pt-4">
        <Image source={mark} accessibilityLabel="" style={MARK_STYLE} />
        <Text size="title" weight="bold">
          {APP_NAME}
        </Text>
      </View>
      {isReturning && (
        <Callout isAlert tone="caution" title={t('welcome.signedOut.title')} message={t('welcome.signedOut.message')} />
      )}
      <View className="grow justify-center gap-4">
        <Text size="hero" role="heading" aria-level={1}>
          {t('welcome.title')}
        </Text>
        <Text size="heading" weight="regular" colour="second" className="mb-2">
          {t('welcome.statement')}
        </Text>
        <RowGroup>
          <Row icon="shield-checkmark-outline" label={t('welcome.points.verified')} />
          <Row icon="eye-off-outline" label={t('welcome.points.private')} />
          <Row icon="chatbubbles-outline" label={t('welcome.points.nonBinding')} />
        </RowGroup>
      </View>
    </Screen>
  );
}
