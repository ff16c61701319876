import { nextStepOf, SALE_STEPS, type Sale, type SaleStep } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { formatDay } from '@/lib';
import { Icon, Text, Touchable } from '@/ui';
import { tasks, useMoveTask } from './actions';
import { partyName } from './wording';

/** The steps that the two parties share. Each is a checkbox. */
export function Tracker({ sale, isLocked }: { sale: Sale; isLocked: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <View role="group" aria-label={t('move.tracker.label')}>
      {SALE_STEPS.map((step) => (
        <Step
          key={step}
          sale={sale}
          step={step}
          isLocked={isLocked || (sale.status === 'settled' && step !== 'settled')}
        />
      ))}
    </View>
  );
}

function Step({ sale, step, isLocked }: { sale: Sale; step: SaleStep; isLocked: boolean }): ReactNode {
  const t = useTranslate();
  const { run, isBusy } = useMoveTask();
  const tick = sale.steps.find((each) => each.step === step);
  const isCurrent = nextStepOf(sale) === step;
  const detail = tick
    ? t('move.tracker.tickedBy', { name: partyName(sale, tick.tickedBy), day: formatDay(tick.tickedAt) })
    : isCurrent && t('move.tracker.current');
  const ring = tick ? 'border-good bg-good-tint' : isCurrent ? 'border-action bg-action-tint' : 'border-outline';

  return (
    <Touchable
      role="checkbox"
      aria-checked={tick !== undefined}
      aria-busy={isBusy}
      disabled={isLocked}
      onPress={() => void run(tick ? tasks.untick(sale, step) : tasks.tick(sale, step))}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className={`h-7 w-7 items-center justify-center rounded-full border-2 ${ring}`}>
          {isBusy ? (
            <Icon name="ellipsis-horizontal" size={16} />
          ) : (
            tick && <Icon name="checkmark" size={18} colour="good" />
          )}
        </View>
        {step !== 'settled' && <View className={`w-0.5 flex-1 ${tick ? 'bg-good' : 'bg-hairline'}`} />}
      </View>
      <View className="flex-1 pb-3 pt-0.5">
        <Text weight={isCurrent ? 'semibold' : 'regular'} colour={tick || isCurrent ? 'ink' : 'second'}>
          {t(`move.steps.${step}`)}
        </Text>
        {detail && (
          <Text size="detail" colour={isCurrent ? 'action-ink' : 'second'}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
