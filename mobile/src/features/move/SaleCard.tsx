import type { Sale } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { Button, Callout, Card } from '@/ui';
import { tasks, useMoveTask } from './actions';
import { SaleHeading } from './SaleHeading';
import { Tracker } from './Tracker';
import { firstNameOf } from './wording';

export function SaleCard({ sale, hasMoved }: { sale: Sale; hasMoved: boolean }): ReactNode {
  const t = useTranslate();
  const openChat = useOpenChat();
  const isActive = sale.status === 'active';
  // Going ahead with one buyer calls off the others.
  const isMineToChoose = sale.isContested && sale.role === 'seller';
  return (
    <Card>
      <SaleHeading sale={sale} />
      {sale.isContested ? <Contest sale={sale} /> : <Tracker sale={sale} isLocked={hasMoved} />}
      <View className="flex-row flex-wrap gap-2">
        {!sale.isBlocked && (
          <Button
            kind="neutral"
            label={t('move.sale.chat')}
            onPress={() => openChat(sale.conversationId)}
            className="grow"
          />
        )}
        {isActive && !sale.isContested && (
          <Button
            kind="neutral"
            label={t('move.sale.brief')}
            onPress={() => router.push(`/chat/${sale.conversationId}/agent`)}
            className="grow"
          />
        )}
      </View>
      {isActive && !isMineToChoose && (
        <Button kind="plain" label={t('move.sale.callOff')} onPress={() => router.push(`/move/call-off/${sale.id}`)} />
      )}
    </Card>
  );
}

function Contest({ sale }: { sale: Sale }): ReactNode {
  const t = useTranslate();
  const { run, isBusy } = useMoveTask();
  if (sale.role === 'buyer') return <Callout tone="caution" message={t('move.sale.contested')} />;
  return (
    <Button
      kind="secondary"
      label={t('move.sale.keep', { name: firstNameOf(sale) })}
      busy={isBusy}
      onPress={() => run(tasks.choose(sale))}
    />
  );
}
