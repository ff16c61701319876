import {
  DUTY_CALCULATORS,
  formatAud,
  sumWorksheet,
  worksheetFiguresSchema,
  worksheetRoutes,
  type State,
  type Worksheet,
  type WorksheetFigure,
  type WorksheetSums,
} from '@movematch/domain';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { request, resendingIfLost, storeRead } from '@/api';
import { AmountField, DraftNotice, SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, Card, Detail, homeTitle, openAddress, Pill, Screen, Section, Text, toast } from '@/ui';
import type { KnownPrice, Start } from './prices';

type FormControl = Control<z.input<typeof worksheetFiguresSchema>, unknown, unknown>;

interface WorksheetFormProps {
  start: Start;
  /** Those whose duty calculators to link to. */
  states: State[];
  draftKey: string;
}

export function WorksheetForm({ start, states, draftKey }: WorksheetFormProps): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const { home, figures, salePrices, purchasePrices } = start;
  const form = useSchemaForm(worksheetFiguresSchema, figures, draftKey);
  const submission = useSubmission(form, async () => {
    // Figures that were saved on another device since this form opened stay, unless they were changed here too.
    const body = { ...form.mergedInto(figures), homeId: home?.id };
    const send = (): Promise<Worksheet> => request(worksheetRoutes.save, { body });
    storeRead(worksheetRoutes.read, {}, await resendingIfLost(send));
    draftStore.remove(draftKey);
    toast(t('worksheet.saved'));
    whenInFront(goBack);
  });

  const { control } = form;
  const typed = worksheetFiguresSchema.safeParse(useWatch({ control })).data;
  const sums = typed && sumWorksheet(typed);
  const cost = (name: Exclude<WorksheetFigure, `${string}PriceAud`>): ReactNode => (
    <AmountField
      control={control}
      name={name}
      label={t(`worksheet.figure.${name}`)}
      hint={t(`worksheet.hint.${name}`)}
    />
  );
  const footer = (
    <>
      {sums ? (
        <Outcome sums={sums} />
      ) : (
        <Text colour="second">{t(typed ? 'worksheet.needsPrices' : 'worksheet.needsCorrecting')}</Text>
      )}
      <SubmitButton label={t('worksheet.save')} submission={submission} />
    </>
  );

  return (
    <Screen title={t('worksheet.title')} footer={footer}>
      <DraftNotice form={form} />
      <Text colour="second">{t('worksheet.private')}</Text>
      <Section title={t('worksheet.selling')}>
        <Card>
          <PriceField control={control} name="salePriceAud" known={salePrices} />
          {cost('loanOwingAud')}
          {cost('sellingCostsAud')}
          {sums && <Detail label={t('worksheet.fromSale')} value={formatAud(sums.fromSaleAud)} />}
        </Card>
      </Section>
      <Section title={home ? t('worksheet.buyingHome', { home: homeTitle(home) }) : t('worksheet.buying')}>
        <Card>
          <PriceField control={control} name="purchasePriceAud" known={purchasePrices} />
          {cost('dutyAud')}
          {states.map((state) => (
            <Button
              key={state}
              kind="neutral"
              role="link"
              icon="open-outline"
              label={t('worksheet.calculator', { state })}
              onPress={() => openAddress(DUTY_CALCULATORS[state])}
            />
          ))}
          {cost('feesAud')}
          {sums && <Detail label={t('worksheet.toBuy')} value={formatAud(sums.toBuyAud)} />}
        </Card>
      </Section>
    </Screen>
  );
}

interface PriceFieldProps {
  control: FormControl;
  name: 'salePriceAud' | 'purchasePriceAud';
  known: KnownPrice[];
}

/** A price, with the ones that the app knows a tap away. */
function PriceField({ control, name, known }: PriceFieldProps): ReactNode {
  const t = useTranslate();
  const { field } = useController({ control, name });
  const amountAud = worksheetFiguresSchema.shape[name].safeParse(field.value).data;
  const label = t(`worksheet.figure.${name}`);
  return (
    <View>
      <AmountField control={control} name={name} label={label} />
      <View className="flex-row flex-wrap gap-x-2">
        {known.map((price) => (
          <Pill
            key={price.source}
            role="button"
            label={t(`worksheet.source.${price.source}`, { amount: formatAud(price.amountAud) })}
            selected={price.amountAud === amountAud}
            onPress={() => field.onChange(price.amountAud)}
          />
        ))}
      </View>
    </View>
  );
}

/** Stays in sight while the figures are typed, and so does whatever it leaves out. */
function Outcome({ sums: { outcome, outcomeAud, blanks } }: { sums: WorksheetSums }): ReactNode {
  const t = useTranslate();
  const figures = blanks.map((name) => t(`worksheet.figure.${name}`).toLowerCase()).join(', ');
  return (
    <View role="status">
      <Text size="title">{t(`worksheet.${outcome}`, { amount: formatAud(outcomeAud) })}</Text>
      {blanks.length > 0 && (
        <Text size="note" colour="second">
          {t('worksheet.blanks', { figures })}
        </Text>
      )}
    </View>
  );
}
