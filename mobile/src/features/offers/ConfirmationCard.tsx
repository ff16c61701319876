import {
  calendarDateSchema,
  formatAud,
  formatDate,
  isFarFromBand,
  OFFER_LIFETIME_DAYS,
  offerInputSchema,
  type OfferHome,
} from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TickField, type FieldProps } from '@/forms';
import { useTranslate } from '@/i18n';
import { bandText, Callout, Card, Text } from '@/ui';
import type { OfferValues } from './useOfferForm';
import { homeInSentence } from './wording';

interface ConfirmationCardProps extends Pick<FieldProps<OfferValues>, 'control'> {
  home: OfferHome | undefined;
  isSelling: boolean;
}

/** Restates the amount as it will be sent, right above the tick that allows sending. */
export function ConfirmationCard({ control, home, isSelling }: ConfirmationCardProps): ReactNode {
  const t = useTranslate();
  const amountAud = offerInputSchema.shape.amountAud.safeParse(useWatch({ control, name: 'amountAud' })).data;
  const date = calendarDateSchema.safeParse(useWatch({ control, name: 'settlementDate' })).data;
  return (
    <Card>
      {amountAud !== undefined && home && (
        <>
          <View>
            <Text colour="second">{t(isSelling ? 'offers.form.selling' : 'offers.form.buying')}</Text>
            <Text size="display">{formatAud(amountAud)}</Text>
            <Text colour="second">
              {t(date ? 'offers.form.restatedWithDate' : 'offers.form.restated', {
                home: homeInSentence(home),
                date: date && formatDate(date),
                days: OFFER_LIFETIME_DAYS,
              })}
            </Text>
          </View>
          {isFarFromBand(amountAud, home.valueBand) && (
            <Callout
              tone="caution"
              message={t('offers.form.farFromBand', { amount: formatAud(amountAud), band: bandText(home.valueBand) })}
            />
          )}
        </>
      )}
      <TickField control={control} name="acknowledgedNonBinding" label={t('offers.form.acknowledge')} />
    </Card>
  );
}
