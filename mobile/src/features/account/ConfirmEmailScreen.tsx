import { accountRoutes, confirmEmailSchema } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request, useAction } from '@/api';
import { updateUser, useUser } from '@/auth';
import { SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Button, Callout, ProblemBanner, Screen, Text, toast } from '@/ui';

export function ConfirmEmailScreen(): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  const whenInFront = useWhenInFront();
  const form = useSchemaForm(confirmEmailSchema, { code: '' });
  const resend = useAction(accountRoutes.resendEmailCode);
  const submission = useSubmission(form, async (body) => {
    updateUser(await request(accountRoutes.confirmEmail, { body }));
    toast(t('account.confirm.done'));
    whenInFront(() => goBack('/settings'));
  });

  return (
    <Screen title={t('account.confirm.title')} back="/settings">
      <View className="gap-2">
        <Text size="heading">{email}</Text>
        <Text colour="second">{t('account.confirm.why')}</Text>
      </View>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="code"
          label={t('account.confirm.code')}
          hint={t('account.confirm.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('account.confirm.submit')} submission={submission} />
        <ProblemBanner problem={resend.error} />
        {resend.isSuccess && <Callout isAlert tone="good" message={t('account.confirm.sent')} />}
        <Button
          kind="secondary"
          label={t('account.confirm.send')}
          onPress={() => resend.mutate({})}
          busy={resend.isPending}
        />
        <Button kind="plain" label={t('account.confirm.wrong')} onPress={() => router.replace('/settings/email')} />
      </View>
    </Screen>
  );
}
