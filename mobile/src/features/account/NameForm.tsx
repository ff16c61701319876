import { nameSchema, type PersonName } from '@movematch/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { toast } from '@/ui';
import { NameFields } from './NameFields';

interface NameFormProps {
  current: PersonName;
  save: (name: PersonName) => Promise<unknown>;
  back: Href;
}

/** For a member's own name, and for staff who correct one. */
export function NameForm({ current: { firstName, lastInitial }, save, back }: NameFormProps): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const form = useSchemaForm(nameSchema, { firstName, lastInitial });
  const submission = useSubmission(form, async (name) => {
    await save(name);
    toast(t('account.name.saved'));
    whenInFront(() => goBack(back));
  });
  return (
    <View className="gap-2">
      <NameFields control={form.control} />
      <SubmitButton label={t('account.name.submit')} submission={submission} />
    </View>
  );
}
