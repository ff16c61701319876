import { accountRoutes, signInSchema } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { request } from '@/api';
import { beginSession } from '@/auth';
import { EMAIL_INPUT, PASSWORD_INPUT, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { Button, Callout } from '@/ui';
import { AccountPage } from './AccountPage';
import { StreetPicture } from './StreetPicture';
import { SupportIfStuck } from './SupportIfStuck';

/** The fields alone, for any page that needs someone to sign in. */
export function SignInForm(): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const submission = useSubmission(form, async (body) => beginSession(await request(accountRoutes.signIn, { body })));
  const purgeAt = submission.problem?.code === 'deletion_pending' && String(submission.problem.details.purgeAt);

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('welcome.email')}
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('welcome.password')}
        {...PASSWORD_INPUT}
        onSubmitEditing={submission.submit}
      />
      {purgeAt && <Callout isAlert message={t('welcome.deletionPending', { date: formatDay(purgeAt) })} />}
      <SubmitButton label={t('welcome.signIn')} submission={purgeAt ? { ...submission, problem: null } : submission} />
      <SupportIfStuck problem={submission.problem} />
      <Button kind="plain" label={t('welcome.forgot')} onPress={() => router.push('/forgot-password')} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const t = useTranslate();
  return (
    <AccountPage title={t('welcome.signInTitle')} subtitle={t('welcome.signInSubtitle')} picture={<StreetPicture />}>
      <SignInForm />
      <Button kind="plain" label={t('welcome.toSignUp')} onPress={() => router.replace('/sign-up')} />
    </AccountPage>
  );
}
