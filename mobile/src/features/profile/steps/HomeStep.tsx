import { groupDigits, MAX_DESCRIPTION_LENGTH, MAX_NEW_FIGURES, NEW_FIGURE_DAYS, parseArea } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '@/auth';
import { AmountField, ChoiceField, TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Text } from '@/ui';
import { PhotoEditor } from '../photos/PhotoEditor';
import { FeatureFields } from './FeatureFields';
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
  const isVerified = useUser().verificationStatus === 'verified';
  useJointCheck(form, DEPEND_ON_TYPE);

  return (
    <>
      <Card>
        <Text colour="second">{t('profile.home.intro')}</Text>
        <ChoiceField
          control={control}
          name="ownedProperty.type"
          label={t('profile.home.type')}
          options={TYPE_OPTIONS}
        />
        <HomeSuburbFields form={form} saved={saved} />
        {!isLand &&
          ROOMS.map((room) => (
            <RoomsField
              key={room}
              control={control}
              name={`ownedProperty.${room}`}
              label={t(`profile.home.${room}`)}
              inHalves={room === 'baths'}
            />
          ))}
        <LandSizeField form={form} optional={!isLand} />
        <AmountField
          control={control}
          name="ownedProperty.estValueAud"
          label={t('profile.home.value')}
          hint={
            isVerified
              ? t('profile.home.valueLimit', { max: MAX_NEW_FIGURES, days: NEW_FIGURE_DAYS })
              : t('profile.home.valueHint')
          }
        />
        {/* Photos save at once and these fields do not, so editing keeps them on a screen of their own. */}
        {!saved && <PhotoEditor />}
        <DescriptionField form={form} />
      </Card>
      {/* Once saved, these have a screen of their own. */}
      {!saved && <FeatureFields form={form} />}
    </>
  );
}

/** Says what a size in another unit comes to, so that a slip shows before it is saved. */
function LandSizeField({ form: { control }, optional }: StepProps & { optional: boolean }): ReactNode {
  const t = useTranslate();
  const typed = String(useWatch({ control, name: 'ownedProperty.landSqm' }) ?? '');
  const size = parseArea(typed);
  const isConverted = size.ok && /[^\d, ]/.test(typed);
  return (
    <TextField
      control={control}
      name="ownedProperty.landSqm"
      label={t('profile.home.landSize')}
      hint={
        isConverted ? t('profile.home.landSizeIs', { size: groupDigits(size.sqm) }) : t('profile.home.landSizeHint')
      }
      optional={optional}
      // A number pad has no letters for a unit.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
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
