import type { Contact, contactInputSchema } from '@movematch/domain';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { EMAIL_INPUT, TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card } from '@/ui';

type ContactValues = z.input<typeof contactInputSchema>;

export function contactValues(contact?: Contact | null): ContactValues {
  const { name = '', firm = '', licence = '', phone, email } = contact ?? {};
  return { name, firm, licence, phone: phone ?? '', email: email ?? '' };
}

interface ContactFieldsProps {
  form: UseFormReturn<ContactValues, unknown, Contact>;
  /** For staff, who must give a phone number or an email address. */
  mustBeReachable?: boolean;
}

// Autofill would offer the details of whoever is typing.
const SOMEONE_ELSE = { autoComplete: 'off', autoCorrect: false, returnKeyType: 'next' } as const;

export function ContactFields({ form, mustBeReachable = false }: ContactFieldsProps): ReactNode {
  const t = useTranslate();
  const fieldProps = <Name extends keyof ContactValues>(name: Name, next?: keyof ContactValues) =>
    ({
      ...SOMEONE_ELSE,
      control: form.control,
      name,
      label: t(`team.contact.${name as keyof ContactValues}`),
      onSubmitEditing: () => next && form.setFocus(next),
    }) as const;
  return (
    <Card>
      <TextField {...fieldProps('name', 'firm')} autoCapitalize="words" />
      <TextField {...fieldProps('firm', 'licence')} autoCapitalize="words" />
      <TextField {...fieldProps('licence', 'phone')} autoCapitalize="characters" hint={t('team.contact.licenceHint')} />
      <TextField
        {...fieldProps('phone', 'email')}
        inputMode="tel"
        optional={!mustBeReachable}
        hint={mustBeReachable ? t('team.contact.reachHint') : undefined}
      />
      <TextField {...EMAIL_INPUT} {...fieldProps('email')} returnKeyType="done" optional={!mustBeReachable} />
    </Card>
  );
}
