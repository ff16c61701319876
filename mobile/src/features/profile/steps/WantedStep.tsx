import { ownedPropertySchema, wantedHomeSchema, wantsOnlyLand, MAX_AMOUNT_AUD } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Callout, Card, Text } from '@/ui';
import { describeDirection } from '../describe';
import { MustHavesField } from './MustHavesField';
import { PriceFields } from './PriceFields';
import { RoomsField } from './RoomsField';
import { useJointCheck, type StepProps } from './stepForm';
import { TYPE_OPTIONS } from './typeOptions';

const SIZE_FIELDS = ['wantedHome.types', 'wantedHome.bedsMin', 'wantedHome.bedsMax'] as const;
// The direction depends on size alone, so it shows before any price is typed.
const ANY_PRICE = { priceMinAud: 0, priceMaxAud: MAX_AMOUNT_AUD };

export function WantedStep({ form, saved }: StepProps): ReactNode {
  const t = useTranslate();
  const { control, getValues } = form;
  const [types, bedsMin, bedsMax] = useWatch({ control, name: SIZE_FIELDS });
  useJointCheck(form, SIZE_FIELDS);
  const home = ownedPropertySchema.safeParse(getValues('ownedProperty')).data;
  const wanted = wantedHomeSchema.safeParse({ types, bedsMin, bedsMax, ...ANY_PRICE }).data;

  return (
    <Card>
      <Text colour="second">{t('profile.wanted.intro')}</Text>
      <ChoiceField
        control={control}
        name="wantedHome.types"
        label={t('profile.wanted.types')}
        hint={t('profile.wanted.typesHint')}
        options={TYPE_OPTIONS}
        multiple
      />
      {!wantsOnlyLand(types) && (
        <>
          <RoomsField control={control} name="wantedHome.bedsMin" label={t('profile.wanted.bedsMin')} />
          <RoomsField control={control} name="wantedHome.bedsMax" label={t('profile.wanted.bedsMax')} />
        </>
      )}
      {home && wanted && (
        <Callout icon="swap-vertical" title={t('profile.direction.title')} message={describeDirection(home, wanted)} />
      )}
      <PriceFields form={form} saved={saved} />
      <MustHavesField form={form} />
    </Card>
  );
}
