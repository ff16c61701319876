import { circleRoutes, formatDate, type Circle, type CircleProgress } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshTopics, request, resendingIfLost, storeRead, useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { formatDay, haptics } from '@/lib';
import {
  ask,
  Button,
  Callout,
  Card,
  CentredMessage,
  IconLine,
  Loaded,
  Screen,
  Text,
  useToastedTask,
  type Task,
} from '@/ui';
import { CircleFacts, CircleTag } from './CircleFacts';
import { CircleLinks } from './CircleLinks';
import { CirclePicture } from './CirclePicture';

/** Joining and leaving are both safe to repeat. */
function useAnswer(answer: 'joinCircle' | 'leaveCircle', id: string): Task<void> {
  const route = circleRoutes[answer];
  const input = { params: { id } };
  const send = (): Promise<Circle> => request(route, input);
  return useToastedTask(() =>
    resendingIfLost(send)
      .then((circle) => storeRead(circleRoutes.circle, input, circle))
      .finally(() => void refreshTopics(route.topic)),
  );
}

export function CircleScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Nothing announces an offer between two other members, so each visit checks.
  const query = useRead(circleRoutes.circle, { params: { id } }, { staleTime: 0 });
  const isGone = query.error?.code === 'not_found';
  const circle = isGone ? undefined : query.data;
  const mayJoin = circle && !circle.iJoined && (circle.status === 'suggested' || circle.status === 'forming');
  return (
    <Screen title={t('circles.one')} back="/circles" footer={mayJoin && <JoinButton circle={circle} />}>
      {isGone ? (
        <Ended title={t('circles.gone.title')} message={t('circles.gone.message')} />
      ) : (
        <Loaded query={query}>{(loaded) => <CirclePage circle={loaded} />}</Loaded>
      )}
    </Screen>
  );
}

function Ended(words: { title: string; message: string }): ReactNode {
  const t = useTranslate();
  return (
    <CentredMessage icon="sync-outline" {...words}>
      <Button label={t('circles.seeOthers')} onPress={() => router.dismissTo('/circles')} />
    </CentredMessage>
  );
}

function CirclePage({ circle }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const { status, lapsesAt, progress } = circle;
  if (status === 'broken') return <Ended title={t('circles.broken.title')} message={t('circles.broken.message')} />;
  return (
    <>
      <Card>
        <CircleTag circle={circle} />
        <CirclePicture members={circle.members} />
        {progress ? <Settlement progress={progress} /> : <CircleFacts circle={circle} />}
        {lapsesAt && <IconLine icon="time-outline" text={t('circles.lapses', { day: formatDay(lapsesAt) })} />}
      </Card>
      <CircleLinks circle={circle} />
      <Callout message={t('circles.dependence')} />
      {status !== 'suggested' && <LeaveButton circle={circle} />}
    </>
  );
}

function Settlement({ progress: { settlementDate, datesAgree } }: { progress: CircleProgress }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <IconLine icon="calendar-outline" text={t('circles.dates.suggested', { date: formatDate(settlementDate) })} />
      {datesAgree !== null && (
        <Callout
          tone={datesAgree ? 'good' : 'caution'}
          message={t(datesAgree ? 'circles.dates.agree' : 'circles.dates.differ')}
        />
      )}
    </>
  );
}

function JoinButton({ circle: { id, joinedCount, members } }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const join = useAnswer('joinCircle', id);
  const onPress = (): void => {
    haptics.sent();
    join.run();
  };
  return (
    <>
      <Text size="detail" colour="second" className="text-center">
        {t(joinedCount === members.length - 1 ? 'circles.joinLastNote' : 'circles.joinNote')}
      </Text>
      <Button label={t('circles.join')} busy={join.isBusy} onPress={onPress} />
    </>
  );
}

function LeaveButton({ circle: { id, iJoined } }: { circle: Circle }): ReactNode {
  const t = useTranslate();
  const leave = useAnswer('leaveCircle', id);
  const confirm = async (): Promise<void> => {
    const { title, message, confirm: confirmLabel } = t('circles.leaveQuestion', { returnObjects: true });
    if (await ask({ title, message, confirmLabel, destructive: true })) leave.run();
  };
  return (
    <Button
      kind="plain"
      label={t(iJoined ? 'circles.leave' : 'circles.decline')}
      busy={leave.isBusy}
      onPress={confirm}
    />
  );
}
