import { clashingViewings } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { Callout } from '@/ui';
import { useUpcomingViewings } from './useViewings';
import { whenText, whoViewsWhat } from './wording';

/** Only warns: an owner may well show two buyers through together. */
export function ClashWarning({ id, startsAt }: { id?: string; startsAt: string }): ReactNode {
  const t = useTranslate();
  const clashes = clashingViewings(useUpcomingViewings(), { id, startsAt }, useServerNow());
  if (clashes.length === 0) return null;
  const lines = clashes.map((each) => t('viewings.clash.line', { what: whoViewsWhat(each), when: whenText(each) }));
  return <Callout tone="caution" title={t('viewings.clash.title')} message={lines.join('\n')} />;
}
