import { teamRoutes, type MoveAction } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { Button, Card, Text } from '@/ui';
import { tasks, useMoveTask } from './actions';
import { actionWording, firstNameOf, stageOf, type Stage, type StepAction } from './wording';

/** The one thing to do next, and the way to it. */
export function NextAction({ action }: { action: MoveAction }): ReactNode {
  const t = useTranslate();
  const team = useRead(teamRoutes.overview).data;
  const { title, help } = actionWording(action, team);
  return (
    <Card role="group" aria-label={t('move.next.label')}>
      <View className="gap-1">
        {action.kind !== 'startAgain' && (
          <Text size="tag" colour="action-ink">
            {t('move.next.label')}
          </Text>
        )}
        <Text size="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text colour="second">{help}</Text>
      </View>
      {action.kind === 'takeStep' ? (
        <StepButtons action={action} stage={stageOf(action, team)} />
      ) : (
        <ActionButtons action={action} />
      )}
    </Card>
  );
}

function ActionButtons({ action }: { action: MoveAction }): ReactNode {
  const t = useTranslate();
  const { run, isBusy } = useMoveTask();
  switch (action.kind) {
    case 'findMatch':
      return (
        <Button label={t(`move.next.findMatch.${action.half}.action`)} onPress={() => router.dismissTo('/matches')} />
      );
    case 'seeOffers':
      return (
        <Button
          label={t(`move.next.seeOffers.${action.half}.action`)}
          onPress={() => router.push(`/move/offers/${action.half}`)}
        />
      );
    case 'finish':
      return <Button label={t('move.next.finish.action')} busy={isBusy} onPress={() => run(tasks.finish())} />;
    case 'startAgain':
      return (
        <>
          <Button
            kind="secondary"
            label={t('move.next.startAgain.action')}
            busy={isBusy}
            onPress={() => run(tasks.startNewMove())}
          />
          <Button
            kind="neutral"
            label={t('move.next.startAgain.delete')}
            onPress={() => router.push('/delete-account')}
          />
        </>
      );
    default:
      return null;
  }
}

/** The way to the step, unless nothing is left to do here, and the way to say that it is done. */
function StepButtons({ action: { sale, step }, stage }: { action: StepAction; stage: Stage }): ReactNode {
  const t = useTranslate();
  const openChat = useOpenChat();
  const { run, isBusy } = useMoveTask();
  const ways = {
    viewed: () => router.push(`/chat/${sale.conversationId}/viewing?homeId=${sale.home?.id}`),
    agentsAppointed: () => router.dismissTo('/team'),
    contractSigned: () => router.push(`/chat/${sale.conversationId}/agent`),
    inspectionsAndFinance: () => openChat(sale.conversationId),
  };
  const hasWay = stage !== 'settled' && stage !== 'theirAgent';
  return (
    <>
      {hasWay && (
        <Button label={t(`move.next.step.${stage}.action`, { name: firstNameOf(sale) })} onPress={ways[stage]} />
      )}
      <Button
        kind={hasWay ? 'neutral' : 'primary'}
        label={t(`move.next.step.${stage}.done`)}
        busy={isBusy}
        onPress={() => run(tasks.tick(sale, step))}
      />
    </>
  );
}
