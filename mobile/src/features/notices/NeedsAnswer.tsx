import type { WaitingItem, WaitingKind } from '@movematch/domain';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useServerNow } from '@/api';
import { i18n, useTranslate } from '@/i18n';
import { Row, RowGroup, type IconName } from '@/ui';
import { useOpenScreen } from './useOpenScreen';
import { useWaiting } from './useWaiting';

/** More would push the first home off the screen. */
const SHOWN_AT_FIRST = 2;

const ICONS: Record<WaitingKind, IconName> = {
  offer: 'pricetag-outline',
  viewing: 'calendar-outline',
  circleInvited: 'sync-outline',
  datesLapsing: 'time-outline',
  datesLapsed: 'time-outline',
  identityRejected: 'id-card-outline',
  chooseBuyer: 'git-branch-outline',
  choosePurchase: 'git-branch-outline',
  saleStep: 'checkbox-outline',
  connectRequested: 'person-add-outline',
};

function detailOf({ kind, dueAt, sale }: WaitingItem): string | undefined {
  if (sale) return i18n.t('notices.waiting.nextStep', { step: i18n.t(`notices.waiting.steps.${sale.step}`) });
  if (!dueAt || kind === 'datesLapsed') return undefined;
  return i18n.t('notices.waiting.by', { day: format(new Date(dueAt), 'EEEE d MMMM') });
}

/** A saved copy can outlive a deadline. Lapsed dates are the one thing that still waits afterwards. */
const isCurrent = ({ kind, dueAt }: WaitingItem, now: Date): boolean =>
  !dueAt || kind.startsWith('dates') || Date.parse(dueAt) > now.getTime();

/** `except` is what the screen says in full by itself. */
export function NeedsAnswer({ except }: { except?: WaitingKind }): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const open = useOpenScreen();
  const [isOpen, setIsOpen] = useState(false);
  const items = useWaiting().items.filter((item) => item.kind !== except && isCurrent(item, now));
  if (items.length === 0) return null;
  const shown = isOpen || items.length <= SHOWN_AT_FIRST ? items : items.slice(0, SHOWN_AT_FIRST - 1);
  return (
    <RowGroup title={t('notices.waiting.title')}>
      {shown.map((item) => (
        <Row
          key={`${item.kind} ${item.id}`}
          icon={ICONS[item.kind]}
          label={t(`notices.waiting.kinds.${item.kind}`, { name: item.name, context: item.sale?.role })}
          detail={detailOf(item)}
          onPress={() => open(item.screen)}
        />
      ))}
      {shown.length < items.length && (
        <Row
          isAction
          icon="chevron-down"
          label={t('notices.waiting.more', { count: items.length - shown.length })}
          onPress={() => setIsOpen(true)}
        />
      )}
    </RowGroup>
  );
}
