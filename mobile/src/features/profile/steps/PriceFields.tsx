import { formatAud, parseAud, PRICE_STEP_AUD, roundedRange } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '@/auth';
import { AmountField } from '@/forms';
import { useTranslate } from '@/i18n';
import { useJointCheck, type StepProps } from './stepForm';

const PRICE_FIELDS = ['wantedHome.priceMinAud', 'wantedHome.priceMaxAud'] as const;

function amountOf(typed: string | number): number {
  const parsed = parseAud(String(typed));
  return parsed.ok ? parsed.amountAud : 0;
}

/** The server rounds a verified member's changed price, so the form says what will be saved. */
export function PriceFields({ form, saved }: StepProps): ReactNode {
  const t = useTranslate();
  const { control } = form;
  const isRounded = useUser().verificationStatus === 'verified';
  const [lowest, highest] = useWatch({ control, name: PRICE_FIELDS });
  useJointCheck(form, PRICE_FIELDS);

  const typed = { priceMinAud: amountOf(lowest), priceMaxAud: amountOf(highest) };
  const stored = isRounded ? roundedRange(typed, saved?.wantedHome) : typed;
  const rounding = (end: keyof typeof typed): string | undefined =>
    stored[end] === typed[end]
      ? undefined
      : t('profile.wanted.rounded', { amount: formatAud(stored[end]), step: formatAud(PRICE_STEP_AUD) });

  return (
    <>
      <AmountField
        control={control}
        name="wantedHome.priceMinAud"
        label={t('profile.wanted.priceMin')}
        hint={rounding('priceMinAud')}
      />
      <AmountField
        control={control}
        name="wantedHome.priceMaxAud"
        label={t('profile.wanted.priceMax')}
        hint={rounding('priceMaxAud') ?? t('profile.wanted.priceHint')}
      />
    </>
  );
}
