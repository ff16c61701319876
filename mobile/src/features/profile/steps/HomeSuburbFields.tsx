import { STATES, type Place } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import { ChoiceField, TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { PlaceResults, SUBURB_INPUT } from './PlaceChoices';
import { isKnownSuburb, useJointCheck, type StepProps } from './stepForm';

const PLACE_FIELDS = ['ownedProperty.suburb', 'ownedProperty.state', 'ownedProperty.postcode'] as const;
const STATE_OPTIONS = STATES.map((state) => ({ value: state, label: state }));

const maskPostcode = (text: string): string => formatWithMask({ text, mask: [/\d/, /\d/, /\d/, /\d/] }).masked;

/** Choosing a suggestion fills all three fields. They can also be filled in by hand. */
export function HomeSuburbFields({ form, saved }: StepProps): ReactNode {
  const t = useTranslate();
  const { control, setValue } = form;
  const [suburb, state, postcode] = useWatch({ control, name: PLACE_FIELDS });
  const isSettled = isKnownSuburb({ suburb, state, postcode }, saved);
  useJointCheck(form, PLACE_FIELDS);

  const choose = (place: Place): void => {
    for (const part of ['suburb', 'state', 'postcode'] as const)
      setValue(`ownedProperty.${part}`, place[part], { shouldDirty: true });
    Keyboard.dismiss();
  };

  return (
    <>
      <TextField
        control={control}
        name="ownedProperty.suburb"
        label={t('profile.home.suburb')}
        hint={isSettled ? undefined : t('profile.home.suburbHint')}
        {...SUBURB_INPUT}
      />
      <PlaceResults text={isSettled ? '' : suburb || String(postcode)} onChoose={choose} />
      <ChoiceField
        control={control}
        name="ownedProperty.state"
        label={t('profile.home.state')}
        options={STATE_OPTIONS}
      />
      <TextField
        control={control}
        name="ownedProperty.postcode"
        label={t('profile.home.postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
        mask={maskPostcode}
      />
    </>
  );
}
