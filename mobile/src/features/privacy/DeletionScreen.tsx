import { DELETION_DAYS, type Deletion } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SignedIn, useOptionalUser, useUser } from '@/auth';
import { useSignOut } from '@/features/settings';
import { SignInForm } from '@/features/welcome';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { ask, Button, Callout, CentredMessage, ProblemBanner, Screen, Section, Skeleton, Text } from '@/ui';
import { DownloadCard } from './DownloadCard';
import { PointCards } from './PointCards';
import { useDeletion, type DeletionRequest } from './useDeletion';

function DeletionConfirmed({ deletion }: { deletion: Deletion }): ReactNode {
  const t = useTranslate();
  return (
    <Screen back={false}>
      <View role="alert" className="grow justify-center">
        <CentredMessage
          icon="checkmark-circle-outline"
          title={t('privacy.deletion.doneTitle')}
          message={t('privacy.deletion.done', { date: formatDay(deletion.purgeAt) })}
        >
          <Button label={t('common.done')} onPress={() => router.dismissTo('/welcome')} />
        </CentredMessage>
      </View>
    </Screen>
  );
}

function DeletionUnconfirmed(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('privacy.deletion.title')}>
      <Callout
        isAlert
        tone="caution"
        title={t('privacy.deletion.unconfirmedTitle')}
        message={t('privacy.deletion.unconfirmed')}
      />
    </Screen>
  );
}

/** What a signed-in member can do here: keep a copy, delete, or leave a computer that is not theirs. */
function Choices({ deleting }: { deleting: DeletionRequest }): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  const signOut = useSignOut();
  const confirm = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t('privacy.deletion.confirmTitle'),
      message: t('privacy.deletion.confirmMessage', { email }),
      confirmLabel: t('privacy.deletion.confirm'),
      cancelLabel: t('privacy.deletion.keep'),
      destructive: true,
    });
    if (isConfirmed) deleting.send();
  };

  return (
    <>
      <DownloadCard />
      <View className="gap-3">
        <Text colour="second">{t('settings.signedInAs', { email })}</Text>
        <ProblemBanner problem={deleting.problem} />
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('privacy.deletion.submit')}
          busy={deleting.isSending}
          onPress={confirm}
        />
        <Button kind="plain" label={t('common.signOut')} onPress={signOut} />
      </View>
    </>
  );
}

/** Public, so that a store listing can link to it and so that it outlasts the sign-out that it causes. */
export function DeletionScreen(): ReactNode {
  const t = useTranslate();
  const user = useOptionalUser();
  const deleting = useDeletion();
  if (deleting.receipt) return <DeletionConfirmed deletion={deleting.receipt} />;
  if (deleting.isUnconfirmed) return <DeletionUnconfirmed />;

  return (
    <Screen title={t('privacy.deletion.title')} back={user ? '/settings' : '/'}>
      <Callout tone="danger" title={t('privacy.deletion.warningTitle')} message={t('privacy.deletion.warning')} />
      <PointCards sections={t('privacy.deletion.consequences', { returnObjects: true, ...DELETION_DAYS })} />
      <SignedIn>
        <Choices deleting={deleting} />
      </SignedIn>
      {/* The socket can sign this device out a moment before the reply arrives. */}
      {!user && deleting.isSending && <Skeleton />}
      {!user && !deleting.isSending && (
        <Section title={t('privacy.deletion.signInTitle')}>
          <Text colour="second">{t('privacy.deletion.signInWhy')}</Text>
          <View className="gap-2">
            <SignInForm />
          </View>
        </Section>
      )}
    </Screen>
  );
}
