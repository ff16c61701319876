import { calendarDateSchema, streetAddressSchema, timeOfDaySchema, viewingStart, zoneLabel } from '@movematch/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { z } from 'zod';
import { useServerNow } from '@/api';
import { useSharedDetails } from '@/features/details';
import { DateField, TextField, type SchemaForm } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Text } from '@/ui';
import { ClashWarning } from './ClashWarning';
import { yourTimeText } from './wording';

export const whenSchema = z.object({ date: calendarDateSchema, time: timeOfDaySchema });

/** The field is sent only while it is shown, so that nothing is shared unseen. */
export const addressSchema = (isAsked: boolean): z.ZodType<string | null, string> =>
  isAsked ? streetAddressSchema : z.string().transform(() => null);

export const useAsksAddress = (conversationId: string): boolean => !useSharedDetails(conversationId).data?.mine.address;

interface FieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
}

export function WhenFields<Values extends FieldValues>({
  control,
  timeZone,
  viewingId,
}: FieldsProps<Values> & { timeZone: string; viewingId?: string }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const wall = whenSchema.safeParse(useWatch({ control })).data;
  const start = wall && viewingStart(wall, timeZone, now);
  const startsAt = start?.ok ? start.startsAt.toISOString() : null;
  const yourTime = yourTimeText({ startsAt: startsAt ?? now.toISOString(), timeZone });
  return (
    <>
      <Card>
        <DateField control={control} name={'date' as Path<Values>} label={t('viewings.form.date')} />
        <DateField
          control={control}
          name={'time' as Path<Values>}
          mode="time"
          opensAt="10:00"
          label={yourTime ? t('viewings.form.timeAtHome', { zone: zoneLabel(timeZone) }) : t('viewings.form.time')}
          hint={(startsAt && yourTime) ?? undefined}
        />
      </Card>
      {startsAt && <ClashWarning id={viewingId} startsAt={startsAt} />}
    </>
  );
}

export function AddressField<Values extends FieldValues>({
  form: { control, prefill },
  conversationId,
  name,
}: {
  form: FieldsProps<Values> & Pick<SchemaForm<Values, unknown>, 'prefill'>;
  conversationId: string;
  name: string;
}): ReactNode {
  const t = useTranslate();
  const details = useSharedDetails(conversationId).data;
  const remembered = details?.mine.heldAddress ?? details?.remembered.address;
  const fill = useEffectEvent((address: string) =>
    prefill('address' as Path<Values>, address as PathValue<Values, Path<Values>>),
  );
  useEffect(() => void (remembered && fill(remembered)), [remembered]);

  if (details?.mine.address) return <Text colour="second">{t('viewings.address.alreadyShared', { name })}</Text>;
  return (
    <Card>
      <TextField
        control={control}
        name={'address' as Path<Values>}
        label={t('viewings.address.label')}
        hint={t('viewings.address.hint', { name })}
        autoComplete="street-address"
        autoCapitalize="words"
      />
    </Card>
  );
}
