import {
  accountRoutes,
  forgotPasswordSchema,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_MINUTES,
  resetPasswordSchema,
} from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { request, toProblem, useRead } from '@/api';
import { TYPICAL_BIRTH_DATE } from '@/features/verification';
import {
  DateField,
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  SubmitButton,
  TextField,
  useSchemaForm,
  useSubmission,
} from '@/forms';
import { useTranslate } from '@/i18n';
import { Button, Callout, Loaded, RowGroup, SupportRow, Text } from '@/ui';
import { AccountPage } from './AccountPage';
import { SupportIfStuck } from './SupportIfStuck';
import { useNewSession } from './useNewSession';

interface CodeHeld {
  email: string;
  wasMailed: boolean;
}

export function ForgotPasswordScreen(): ReactNode {
  const t = useTranslate();
  const [held, setHeld] = useState<CodeHeld | null>(null);
  return (
    <AccountPage
      title={t('welcome.reset.title')}
      subtitle={t(held ? 'welcome.reset.enterCode' : 'welcome.reset.getCode')}
    >
      {held ? <EnterCode {...held} onNeedCode={() => setHeld(null)} /> : <GetCode onHeld={setHeld} />}
    </AccountPage>
  );
}

function GetCode({ onHeld }: { onHeld: (held: CodeHeld) => void }): ReactNode {
  const t = useTranslate();
  const service = useRead(accountRoutes.service);
  const form = useSchemaForm(forgotPasswordSchema, { email: '' });
  const submission = useSubmission(form, async (body) => {
    await request(accountRoutes.forgotPassword, { body });
    onHeld({ email: body.email, wasMailed: true });
  });

  return (
    <>
      <Loaded query={service}>
        {({ canSendMail }) =>
          canSendMail ? (
            <>
              <TextField control={form.control} name="email" label={t('welcome.email')} {...EMAIL_INPUT} />
              <SubmitButton label={t('welcome.reset.sendCode')} submission={submission} />
              <SupportIfStuck problem={submission.problem} />
            </>
          ) : (
            <>
              <Text>{t('welcome.reset.byStaff')}</Text>
              <RowGroup>
                <SupportRow />
              </RowGroup>
            </>
          )
        }
      </Loaded>
      <Button
        kind="secondary"
        label={t('welcome.reset.haveCode')}
        onPress={() => onHeld({ email: form.getValues('email'), wasMailed: false })}
      />
    </>
  );
}

function EnterCode({ email, wasMailed, onNeedCode }: CodeHeld & { onNeedCode: () => void }): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(resetPasswordSchema, { email, code: '', password: '', dob: '' });
  const [asksBirthDate, setAsksBirthDate] = useState(false);
  const submission = useSubmission(
    form,
    useNewSession((body) =>
      request(accountRoutes.resetPassword, { body }).catch((failure: unknown) => {
        if (toProblem(failure).fields.dob) setAsksBirthDate(true);
        throw failure;
      }),
    ),
  );
  const { control } = form;

  return (
    <>
      {wasMailed && <Callout isAlert tone="good" message={t('welcome.reset.sent', { count: RESET_CODE_MINUTES })} />}
      <TextField control={control} name="email" label={t('welcome.email')} {...EMAIL_INPUT} />
      <TextField
        control={control}
        name="code"
        label={t('welcome.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <TextField
        control={control}
        name="password"
        label={t('welcome.reset.newPassword')}
        hint={t('welcome.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT}
      />
      {asksBirthDate && (
        <DateField
          control={control}
          name="dob"
          label={t('verification.dob')}
          opensAt={TYPICAL_BIRTH_DATE}
          asksYearFirst
        />
      )}
      <SubmitButton label={t('welcome.reset.submit')} submission={submission} />
      <SupportIfStuck problem={submission.problem} />
      <Button kind="plain" label={t('welcome.reset.needCode')} onPress={onNeedCode} />
    </>
  );
}
