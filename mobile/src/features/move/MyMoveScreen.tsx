import {
  activeSalesOf,
  isHalfDone,
  MOVE_HALVES,
  nextMoveAction,
  settlementGap,
  type Move,
  type MoveHalf,
  type MoveHalfName,
} from '@movematch/domain';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { MyCircles } from '@/features/circles';
import { useMove } from '@/features/offers';
import { UpcomingViewings } from '@/features/viewings';
import { WorksheetButton } from '@/features/worksheet';
import { useTranslate } from '@/i18n';
import { Callout, Loaded, Screen, Text } from '@/ui';
import { HalfSection } from './HalfSection';
import { NextAction } from './NextAction';

const hasNews = (half: MoveHalf): boolean => activeSalesOf(half).length > 0 || half.calledOff !== null;

/** Selling comes first, unless only the purchase has anything to follow. */
function halvesInOrder({ selling, buying }: Move): readonly MoveHalfName[] {
  return hasNews(buying) && !hasNews(selling) ? ['buying', 'selling'] : MOVE_HALVES;
}

export function MyMoveScreen(): ReactNode {
  const t = useTranslate();
  const query = useMove();
  if (!useUser().hasProfile) return <Redirect href="/" />;
  return (
    <Screen title={t('move.title')} subtitle={t('move.subtitle')} back="/team">
      <Loaded query={query}>
        {(move) => (
          <>
            <NextAction action={nextMoveAction(move)} />
            <SettlementGap move={move} />
            <MyCircles />
            <UpcomingViewings />
            {halvesInOrder(move).map((half) => (
              <HalfSection key={half} move={move} half={half} />
            ))}
            {!MOVE_HALVES.every((half) => isHalfDone(move[half])) && <WorksheetButton />}
            {MOVE_HALVES.some((half) => activeSalesOf(move[half]).some(({ isContested }) => !isContested)) && (
              <Text size="note" colour="second" className="px-1">
                {t('move.footnote')}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function SettlementGap({ move }: { move: Move }): ReactNode {
  const t = useTranslate();
  const gap = settlementGap(move);
  if (!gap) return null;
  if (gap.kind === 'sameDay') return <Callout tone="good" icon="calendar" message={t('move.gap.sameDay')} />;
  return (
    <Callout
      tone="caution"
      icon="calendar"
      title={t(`move.gap.${gap.kind}`, { count: gap.days })}
      message={t(`move.gap.${gap.kind}Help`)}
    />
  );
}
