import { tidyMustHaves } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, TextBox } from '@/forms';
import { useTranslate } from '@/i18n';
import { Pill } from '@/ui';
import { listError } from './listError';
import type { StepProps } from './stepForm';

/** Common wishes to tick, and a box for the rest. There is no Add button, so nothing typed can be left unadded. */
export function MustHavesField({ form: { control } }: StepProps): ReactNode {
  const t = useTranslate();
  const common = Object.values(t('profile.wanted.common', { returnObjects: true }));
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'wantedHome.mustHaves' });
  const [{ ticked, typed }, setEntries] = useState(() => ({
    ticked: (value ?? []).filter((wish) => common.includes(wish)),
    typed: (value ?? []).filter((wish) => !common.includes(wish)).join(', '),
  }));

  const update = (entries: { ticked: string[]; typed: string }): void => {
    setEntries(entries);
    onChange(tidyMustHaves([...entries.ticked, ...entries.typed.split(/[,;\n]/)]));
  };
  const toggle = (wish: string): void =>
    update({ typed, ticked: ticked.includes(wish) ? ticked.filter((other) => other !== wish) : [...ticked, wish] });

  return (
    <>
      <FieldFrame label={t('profile.wanted.mustHaves')} hint={t('profile.wanted.mustHavesHint')} optional>
        <View role="group" aria-label={t('profile.wanted.mustHaves')} className="flex-row flex-wrap gap-x-2">
          {common.map((wish) => (
            <Pill key={wish} label={wish} selected={ticked.includes(wish)} onPress={() => toggle(wish)} />
          ))}
        </View>
      </FieldFrame>
      <TextBox
        ref={ref}
        label={t('profile.wanted.otherMustHaves')}
        hint={t('profile.wanted.otherMustHavesHint')}
        optional
        value={typed}
        onChangeText={(text) => update({ ticked, typed: text })}
        onBlur={onBlur}
        error={listError(fieldState.error)}
      />
    </>
  );
}
