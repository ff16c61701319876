import type { Move, MoveHalfName, Sale } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { Button, Callout, Row, RowGroup, Section } from '@/ui';
import { tasks, useMoveTask } from './actions';
import { SaleCard } from './SaleCard';
import { partyName } from './wording';

/** My sale, or my purchase. */
export function HalfSection({ move, half }: { move: Move; half: MoveHalfName }): ReactNode {
  const t = useTranslate();
  const { run, isBusy } = useMoveTask();
  const { sales, calledOff, doneElsewhereAt, openOffers } = move[half];
  const hasMoved = move.movedAt !== null;
  const hasNotBegun = sales.length === 0 && !doneElsewhereAt;

  return (
    <View role="group" aria-label={t(`move.halves.${half}`)}>
      <Section title={t(`move.halves.${half}`)}>
        {sales.map((sale) => (
          <SaleCard key={sale.id} sale={sale} hasMoved={hasMoved} />
        ))}
        {calledOff && <CalledOff sale={calledOff} half={half} />}
        {doneElsewhereAt && (
          <Callout tone="good" message={t(`move.elsewhere.${half}.done`)}>
            {!hasMoved && (
              <Button
                kind="neutral"
                label={t(`move.elsewhere.${half}.undo`)}
                busy={isBusy}
                onPress={() => run(tasks.unmarkDoneElsewhere(half))}
              />
            )}
          </Callout>
        )}
        {(hasNotBegun || openOffers > 0 || sales.some(({ status }) => status === 'active')) && (
          <RowGroup>
            <Row
              icon="pricetags-outline"
              label={t(`move.offers.${half}`)}
              detail={openOffers > 0 ? t('move.offers.open', { count: openOffers }) : undefined}
              onPress={() => router.push(`/move/offers/${half}`)}
            />
            {hasNotBegun && (
              <Row
                isAction
                icon="checkmark-done-outline"
                label={t(`move.elsewhere.${half}.mark`)}
                onPress={() => run(tasks.markDoneElsewhere(half))}
              />
            )}
          </RowGroup>
        )}
      </Section>
    </View>
  );
}

/** Why it stopped. */
function CalledOff({ sale, half }: { sale: Sale; half: MoveHalfName }): ReactNode {
  const t = useTranslate();
  const day = formatDay(sale.endedAt ?? sale.startedAt);
  const cause =
    sale.calledOffBy && !sale.isBlocked
      ? t('move.calledOff.by', { name: partyName(sale, sale.calledOffBy), day })
      : t('move.calledOff.automatically', { day });
  const reason = sale.reason && t('move.calledOff.reason', { reason: sale.reason });
  return (
    <Callout
      tone="caution"
      icon="close-circle"
      title={t(`move.calledOff.title.${half}`)}
      message={[cause, reason].filter(Boolean).join('\n')}
    />
  );
}
