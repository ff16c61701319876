import { APP_NAME } from '@movematch/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wasSignedOutByServer } from '@/auth';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { RADII } from '@/theme';
import { Button, Callout, LARGEST_BAR_SCALE, Screen, Text } from '@/ui';
import mark from '../../../assets/splash.png';
import { StreetPicture } from './StreetPicture';

const MARK_STYLE = { width: 36, height: 36, borderRadius: RADII.sm };
const STEPS = ['describe', 'meet', 'offer'] as const;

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
      <View className="flex-row items-center gap-3 pt-2">
        <Image source={mark} accessibilityLabel="" style={MARK_STYLE} />
        <Text size="title" weight="bold">
          {APP_NAME}
        </Text>
      </View>
      {isReturning && (
        <Callout isAlert tone="caution" title={t('welcome.signedOut.title')} message={t('welcome.signedOut.message')} />
      )}
      <View className="gap-2">
        <StreetPicture />
        <Text size="display" role="heading" aria-level={1} className="mt-3">
          {t('welcome.title')}
        </Text>
        <Text colour="second">{t('welcome.statement')}</Text>
      </View>
      <View className="gap-3">
        <Text size="label" colour="second" role="heading" aria-level={2}>
          {t('welcome.howItWorks')}
        </Text>
        {STEPS.map((step, index) => (
          <NumberedStep key={step} number={index + 1} {...t(`welcome.steps.${step}`, { returnObjects: true })} />
        ))}
      </View>
      <Button kind="plain" label={t('privacy.notice.title')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}

function NumberedStep({ number, title, detail }: { number: number; title: string; detail: string }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-action-tint">
        <Text weight="bold" colour="action-ink" maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
          {number}
        </Text>
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text size="detail" colour="second">
          {detail}
        </Text>
      </View>
    </View>
  );
}
