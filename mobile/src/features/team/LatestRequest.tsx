import { isOpenRequest, offersContact, teamRoutes, type TeamRequest } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { request as call } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, Button, Card, Row, RowGroup, Text, toast, useToastedTask } from '@/ui';
import { ContactDetails } from './ContactDetails';
import { topicList } from './labels';
import { StatusTag, TitleAndStatus } from './StatusTag';
import { changeTeam } from './changeTeam';

interface LatestRequestProps {
  request: TeamRequest | null;
  /** More rows for an open request. */
  children?: ReactNode;
}

/** A request in full while there is something to do about it, and one row once there is not. */
export function LatestRequest({ request, children }: LatestRequestProps): ReactNode {
  const t = useTranslate();
  if (!request) return null;
  if (isOpenRequest(request)) {
    return (
      <>
        <RequestCard request={request} />
        <RequestActions request={request}>{children}</RequestActions>
      </>
    );
  }
  if (offersContact(request)) return <RequestCard request={request} />;
  return (
    <RowGroup>
      <Row
        icon="time-outline"
        label={t('team.request.last')}
        trailing={<StatusTag status={request.status} />}
        onPress={() => router.push('/team/requests')}
      />
    </RowGroup>
  );
}

function RequestCard({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const { id, version, kind, status, contact, topics } = request;
  const choose = useToastedTask(async () => {
    const { name } = await changeTeam(() => call(teamRoutes.chooseAgent, { params: { id }, body: { version } }));
    toast(t('team.agent.chosen', { name }));
  });
  return (
    <Card>
      <TitleAndStatus title={t(`team.request.heading.${kind}`)} status={status} />
      {topics.length > 0 && <Text>{topicList(topics)}</Text>}
      <Text colour="second" aria-live="polite">
        {t(`team.request.next.${status}`)}
      </Text>
      {contact && <ContactDetails contact={contact} />}
      {contact && kind === 'settlementFind' && (
        <Button label={t('team.agent.use')} busy={choose.isBusy} onPress={choose.run} />
      )}
      {contact && isOpenRequest(request) && (
        <Button
          kind="plain"
          label={t('team.request.someoneElse')}
          onPress={() => router.push({ pathname: '/team/someone-else', params: { kind } })}
        />
      )}
    </Card>
  );
}

function RequestActions({ request, children }: { request: TeamRequest; children: ReactNode }): ReactNode {
  const t = useTranslate();
  const { id, kind, note, phone } = request;
  const written = [note, phone].filter(Boolean).join('\n');
  const cancel = useToastedTask(async () => {
    if (!(await ask({ ...t('team.request.cancelQuestion', { returnObjects: true }), destructive: true }))) return;
    await changeTeam(() => call(teamRoutes.cancelRequest, { params: { id } }));
    toast(t('team.request.cancelled'));
  });
  return (
    <>
      <RowGroup>
        <Row
          icon="create-outline"
          label={t(written ? 'team.request.editNote' : 'team.request.addNote')}
          detail={written}
          onPress={() => router.push({ pathname: '/team/note', params: { kind } })}
        />
        {children}
      </RowGroup>
      <RowGroup>
        <Row isAction destructive icon="close-circle-outline" label={t('team.request.cancel')} onPress={cancel.run} />
      </RowGroup>
    </>
  );
}
