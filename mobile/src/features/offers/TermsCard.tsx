import {
  calendarDateSchema,
  formatAud,
  formatDate,
  MAX_AMOUNT_AUD,
  MIN_AMOUNT_AUD,
  settlementFit,
  type CalendarDate,
} from '@movematch/domain';
import { memo, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AmountField, DateField, TextField, type FieldProps } from '@/forms';
import { useTranslate } from '@/i18n';
import { Callout, Card } from '@/ui';
import { CircleDateButton } from './CircleDateButton';
import type { OfferValues } from './useOfferForm';

interface TermsCardProps extends Pick<FieldProps<OfferValues>, 'control'> {
  conversationId: string;
  /** Missing only while the profile has not loaded. */
  timeframe: { earliest: CalendarDate; latest: CalendarDate } | undefined;
}

export const TermsCard = memo(function TermsCard({ control, conversationId, timeframe }: TermsCardProps): ReactNode {
  const t = useTranslate();
  const date = calendarDateSchema.safeParse(useWatch({ control, name: 'settlementDate' })).data;
  const isDateRefused = useFormState({ control, name: 'settlementDate' }).errors.settlementDate !== undefined;
  const fit = date && timeframe && !isDateRefused ? settlementFit(date, timeframe) : 'within';
  const timeframeHint =
    timeframe &&
    t('offers.form.timeframe', { earliest: formatDate(timeframe.earliest), latest: formatDate(timeframe.latest) });

  return (
    <Card>
      <AmountField
        control={control}
        name="amountAud"
        label={t('offers.form.amount')}
        hint={t('offers.form.amountHint', { min: formatAud(MIN_AMOUNT_AUD), max: formatAud(MAX_AMOUNT_AUD) })}
      />
      <DateField
        control={control}
        name="settlementDate"
        label={t('offers.form.settlementDate')}
        hint={timeframeHint}
        opensAt={timeframe?.earliest}
      />
      <CircleDateButton control={control} conversationId={conversationId} />
      {fit !== 'within' && <Callout isAlert tone="caution" message={t(`offers.form.outside.${fit}`)} />}
      <TextField
        control={control}
        name="conditions"
        label={t('offers.form.conditions')}
        hint={t('offers.form.conditionsHint')}
        optional
        multiline
      />
      <TextField
        control={control}
        name="swapNote"
        label={t('offers.form.swapNote')}
        hint={t('offers.form.swapNoteHint')}
        optional
        multiline
      />
    </Card>
  );
});
