import {
  calendarDateSchema,
  FINANCE_MODES,
  MAX_POINTS,
  plusMonths,
  type FinanceMode,
  type Timeframe,
} from '@movematch/domain';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { ChoiceField, DateField, FieldFrame } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Pill, Text } from '@/ui';
import { todayAtHome, type StepProps } from './stepForm';

const PRESET_MONTHS = [
  { from: 0, to: 3 },
  { from: 3, to: 6 },
  { from: 6, to: 12 },
  { from: 12, to: 24 },
];

export function TimeframeStep({ form: { control, getValues, setValue, trigger } }: StepProps): ReactNode {
  const t = useTranslate();
  const [earliest, latest, mode] = useWatch({
    control,
    name: ['timeframe.earliest', 'timeframe.latest', 'finance.mode'],
  });
  const today = todayAtHome(getValues(), useServerNow());
  const earliestDate = calendarDateSchema.safeParse(earliest).data;
  const latestDate = calendarDateSchema.safeParse(latest).data;

  // Checking builds the schema, which would hold up the first frame.
  const isDrawn = useDeferredValue(true, false);
  // A picked date is complete at once, so its error need not wait for the field to be left.
  useEffect(() => {
    if (isDrawn && earliestDate && latestDate) void trigger(['timeframe.earliest', 'timeframe.latest']);
  }, [isDrawn, earliestDate, latestDate, trigger]);

  const choose = (preset: Timeframe): void => {
    setValue('timeframe.earliest', preset.earliest, { shouldDirty: true });
    setValue('timeframe.latest', preset.latest, { shouldDirty: true });
  };

  return (
    <Card>
      <Text colour="second">{t('profile.timeframe.intro')}</Text>
      <FieldFrame label={t('profile.timeframe.presets')}>
        <View role="radiogroup" aria-label={t('profile.timeframe.presets')} className="flex-row flex-wrap gap-x-2">
          {PRESET_MONTHS.map(({ from, to }) => {
            const preset = { earliest: plusMonths(today, from), latest: plusMonths(today, to) };
            return (
              <Pill
                key={from}
                role="radio"
                label={t(from === 0 ? 'profile.timeframe.withinMonths' : 'profile.timeframe.inMonths', { from, to })}
                selected={preset.earliest === earliest && preset.latest === latest}
                onPress={() => choose(preset)}
              />
            );
          })}
        </View>
      </FieldFrame>
      <DateField control={control} name="timeframe.earliest" label={t('profile.timeframe.earliest')} opensAt={today} />
      <DateField
        control={control}
        name="timeframe.latest"
        label={t('profile.timeframe.latest')}
        opensAt={plusMonths(earliestDate ?? today, 3)}
      />
      <ChoiceField
        control={control}
        name="finance.mode"
        label={t('profile.timeframe.finance')}
        hint={t(`profile.timeframe.modeHints.${mode as FinanceMode}`, { points: MAX_POINTS.finance })}
        options={FINANCE_MODES.map((value) => ({ value, label: t(`profile.timeframe.modes.${value}`) }))}
      />
    </Card>
  );
}
