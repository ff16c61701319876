import { accountRoutes, changeEmailSchema } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request, useRead } from '@/api';
import { updateUser, useUser } from '@/auth';
import { EMAIL_INPUT, PASSWORD_INPUT, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Screen, Text, toast } from '@/ui';

export function ChangeEmailScreen(): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const canSendMail = useRead(accountRoutes.service).data?.canSendMail;
  const form = useSchemaForm(changeEmailSchema, { email: useUser().email, password: '' });
  const submission = useSubmission(form, async (body) => {
    const user = await request(accountRoutes.changeEmail, { body });
    updateUser(user);
    toast(t('account.email.saved'));
    const isToConfirm = canSendMail && !user.emailConfirmed;
    whenInFront(() => (isToConfirm ? router.replace('/settings/confirm-email') : goBack('/settings')));
  });

  return (
    <Screen title={t('account.email.title')} back="/settings">
      <Text colour="second">{t('account.email.note')}</Text>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="email"
          label={t('account.email.label')}
          {...EMAIL_INPUT}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('account.email.password')}
          {...PASSWORD_INPUT}
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('account.email.submit')} submission={submission} />
      </View>
    </Screen>
  );
}
