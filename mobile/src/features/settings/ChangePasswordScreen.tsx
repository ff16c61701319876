import { accountRoutes, changePasswordSchema, MIN_PASSWORD_LENGTH } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { request, trueOutcomeOf } from '@/api';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Screen, Text, toast } from '@/ui';

const changePassword = (body: { currentPassword: string; newPassword: string }): Promise<unknown> =>
  request(accountRoutes.changePassword, { body });

export function ChangePasswordScreen(): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', newPassword: '' });
  // Changing the new password to itself works only if it has been set.
  const [attempt] = useState(() =>
    trueOutcomeOf(changePassword, ({ newPassword }) => changePassword({ currentPassword: newPassword, newPassword })),
  );
  const submission = useSubmission(form, async (body) => {
    await attempt(body);
    toast(t('settings.password.changed'));
    whenInFront(() => goBack('/settings'));
  });

  return (
    <Screen title={t('settings.password.title')} back="/settings">
      <Text colour="second">{t('settings.password.note')}</Text>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          {...PASSWORD_INPUT}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <TextField
          control={form.control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('settings.password.hint', { count: MIN_PASSWORD_LENGTH })}
          {...NEW_PASSWORD_INPUT}
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label={t('settings.password.submit')} submission={submission} />
      </View>
    </Screen>
  );
}
