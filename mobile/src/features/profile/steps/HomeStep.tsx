import { groupDigits, MAX_DESCRIPTION_LENGTH } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, ChoiceField, TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Text } from '@/ui';
import { PhotoEditor } from '../photos/PhotoEditor';
import { HomeSuburbFields } from './HomeSuburbFields';
import { RoomsField } from './RoomsField';
import { useJointCheck, type StepProps } from './stepForm';
import { TYPE_OPTIONS } from './typeOptions';

const ROOMS = ['beds', 'baths', 'cars'] as const;
const DEPEND_ON_TYPE = [
  'ownedProperty.type',
  'ownedProperty.landSqm',
  ...ROOMS.map((room) => `ownedProperty.${room}` as const),
] as const;

export function HomeStep({ form, saved }: StepProps): ReactNode {
  const t = useTranslate();
  const { control } = form;
  const isLand = useWatch({ control, name: 'ownedProperty.type' }) === 'land';
  useJointCheck(form, DEPEND_ON_TYPE);

  return (
    <Card>
      <Text colour="second">{t('profile.home.intro')}</Text>
      <ChoiceField control={control} name="ownedProperty.type" label={t('profile.home.type')} options={TYPE_OPTIONS} />
      <HomeSuburbFields form={form} saved={saved} />
      {!isLand &&
        ROOMS.map((room) => (
          <RoomsField key={room} control={control} name={`ownedProperty.${room}`} label={t(`profile.home.${room}`)} />
        ))}
      <TextField
        control={control}
        name="ownedProperty.landSqm"
        label={t('profile.home.landSize')}
        optional={!isLand}
        inputMode="numeric"
      />
      <AmountField
        control={control}
        name="ownedProperty.estValueAud"
        label={t('profile.home.value')}
        hint={t('profile.home.valueHint')}
      />
      {/* Photos save at once and these fields do not, so editing keeps them on a screen of their own. */}
      {!saved && <PhotoEditor />}
      <DescriptionField form={form} />
    </Card>
  );
}

function DescriptionField({ form: { control } }: StepProps): ReactNode {
  const t = useTranslate();
  const used = [...(useWatch({ control, name: 'ownedProperty.description' }) ?? '')].length;
  return (
    <TextField
      control={control}
      name="ownedProperty.description"
      label={t('profile.home.description')}
      placeholder={t('profile.home.descriptionPlaceholder')}
      hint={t('profile.home.descriptionCount', { used: groupDigits(used), max: groupDigits(MAX_DESCRIPTION_LENGTH) })}
      optional
      multiline
    />
  );
}
