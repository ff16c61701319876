import {
  featureNamedBy,
  featuresAskedOf,
  HOME_FEATURES,
  MUST_HAVE_TEXT,
  readMustHaves,
  splitMustHaves,
  tidyMustHaves,
  wantsOnlyLand,
  type HomeFeature,
} from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, TextBox } from '@/forms';
import { useTranslate } from '@/i18n';
import { Pill } from '@/ui';
import { listError } from './listError';
import type { StepProps } from './stepForm';

interface Entries {
  /** In the member's own words, if that is how they were saved. */
  ticked: string[];
  typed: string;
  /** What `typed` holds. A saved must-have is not split again until the text is edited. */
  others: string[];
}

function entriesOf(mustHaves: string[]): Entries {
  const others = readMustHaves(mustHaves).questions;
  return { ticked: mustHaves.filter((text) => !others.includes(text)), typed: others.join(', '), others };
}

/** The listed features to tick, and a box for the rest. There is no Add button, so nothing typed can be left unadded. */
export function MustHavesField({ form: { control } }: StepProps): ReactNode {
  const t = useTranslate();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'wantedHome.mustHaves' });
  const [entries, setEntries] = useState(() => entriesOf(value ?? []));
  const chosen = readMustHaves(entries.ticked).features;
  const offered = wantsOnlyLand(useWatch({ control, name: 'wantedHome.types' }))
    ? featuresAskedOf('land')
    : HOME_FEATURES;

  const update = (change: Partial<Entries>): void => {
    const next = { ...entries, ...change };
    setEntries(next);
    onChange(tidyMustHaves([...next.ticked, ...next.others]));
  };
  const toggle = (feature: HomeFeature): void =>
    update({
      ticked: chosen.includes(feature)
        ? entries.ticked.filter((text) => featureNamedBy(text) !== feature)
        : [...entries.ticked, MUST_HAVE_TEXT[feature]],
    });

  return (
    <>
      <FieldFrame label={t('profile.wanted.mustHaves')} hint={t('profile.wanted.mustHavesHint')} optional>
        <View role="group" aria-label={t('profile.wanted.mustHaves')} className="flex-row flex-wrap gap-x-2">
          {HOME_FEATURES.filter((feature) => offered.includes(feature) || chosen.includes(feature)).map((feature) => (
            <Pill
              key={feature}
              label={t(`common.home.feature.${feature}`)}
              selected={chosen.includes(feature)}
              onPress={() => toggle(feature)}
            />
          ))}
        </View>
      </FieldFrame>
      <TextBox
        ref={ref}
        label={t('profile.wanted.otherMustHaves')}
        hint={t('profile.wanted.otherMustHavesHint')}
        optional
        value={entries.typed}
        onChangeText={(typed) => update({ typed, others: splitMustHaves(typed) })}
        onBlur={onBlur}
        error={listError(fieldState.error)}
      />
    </>
  );
}
