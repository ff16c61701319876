import { accountRoutes, MIN_PASSWORD_LENGTH, signUpSchema } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request } from '@/api';
import { NameFields } from '@/features/account';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  SubmitButton,
  TextField,
  TickField,
  useSchemaForm,
  useSubmission,
} from '@/forms';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import { AccountPage } from './AccountPage';
import { useNewSession } from './useNewSession';

export function SignUpScreen(): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(signUpSchema, {
    firstName: '',
    lastInitial: '',
    email: '',
    password: '',
    acceptedTerms: false,
  });
  const submission = useSubmission(
    form,
    useNewSession((body) => request(accountRoutes.signUp, { body })),
  );
  const { control } = form;

  return (
    <AccountPage title={t('welcome.signUpTitle')} subtitle={t('welcome.signUpSubtitle')}>
      <NameFields control={control} />
      <TextField control={control} name="email" label={t('welcome.email')} {...EMAIL_INPUT} />
      <TextField
        control={control}
        name="password"
        label={t('welcome.password')}
        hint={t('welcome.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT}
      />
      <TickField control={control} name="acceptedTerms" label={t('welcome.acceptTerms')} />
      <SubmitButton label={t('welcome.join')} submission={submission} />
      <View className="flex-row flex-wrap justify-center">
        <Button kind="plain" label={t('welcome.terms')} onPress={() => router.push('/terms')} className="max-w-full" />
        <Button
          kind="plain"
          label={t('welcome.privacy')}
          onPress={() => router.push('/privacy')}
          className="max-w-full"
        />
      </View>
      <Button kind="plain" label={t('welcome.toSignIn')} onPress={() => router.replace('/sign-in')} />
    </AccountPage>
  );
}
