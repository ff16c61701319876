import { circleRoutes, formatDate } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api';
import type { FieldProps } from '@/forms';
import { useTranslate } from '@/i18n';
import { Button } from '@/ui';
import type { OfferValues } from './useOfferForm';

interface CircleDateProps extends Pick<FieldProps<OfferValues>, 'control'> {
  conversationId: string;
}

/** Where this chat is a link in a circle, offers the day on which all its sales are meant to settle. */
export function CircleDateButton({ control, conversationId }: CircleDateProps): ReactNode {
  const t = useTranslate();
  const { field } = useController({ control, name: 'settlementDate' });
  const circle = useRead(circleRoutes.formedCircles).data?.items.find(({ progress }) =>
    progress?.links.some((link) => link.conversationId === conversationId),
  );
  const date = circle?.progress?.settlementDate;
  if (!date || field.value === date) return null;
  const label = t('circles.offerDate', { date: formatDate(date) });
  return <Button kind="secondary" icon="sync-outline" label={label} onPress={() => field.onChange(date)} />;
}
