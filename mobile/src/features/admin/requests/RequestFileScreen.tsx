import { displayName, isOpenRequest, teamStaffRoutes, type RequestFile } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { request, useRead } from '@/api';
import {
  changeTeam,
  ContactDetails,
  offerLines,
  SettlementRoles,
  Timeline,
  TitleAndStatus,
  topicList,
  WaysToReach,
  requestTitle,
} from '@/features/team';
import { useTranslate } from '@/i18n';
import {
  ask,
  Button,
  Card,
  Detail,
  Loaded,
  Row,
  RowGroup,
  Screen,
  Section,
  Tag,
  Text,
  toast,
  useToastedTask,
} from '@/ui';
import { timeframeText } from './timeframeText';

export function RequestFileScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(teamStaffRoutes.teamRequest, { params: { id } });
  const { data } = query;
  const assign = data && isOpenRequest(data) && (
    <Button
      label={t(data.contact ? 'admin.requests.reassign' : 'admin.requests.assign')}
      onPress={() => router.push(`/admin/requests/${id}/assign`)}
    />
  );
  return (
    <Screen title={data ? requestTitle(data) : t('admin.requests.request')} back="/admin/requests" footer={assign}>
      <Loaded query={query}>
        {(file) => (
          <>
            <MemberCard file={file} />
            <MoveFacts file={file} />
            {file.contact && (
              <Section title={t('admin.requests.contact')}>
                <Card>
                  <ContactDetails contact={file.contact} />
                </Card>
              </Section>
            )}
            <Section title={t('team.timeline.label')}>
              <Card>
                <Timeline request={file} />
              </Card>
              {isOpenRequest(file) && <StatusActions file={file} />}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MemberCard({ file: { member, status, topics, note, phone } }: { file: RequestFile }): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <TitleAndStatus title={displayName(member)} status={status} />
      {member.status !== 'active' && <Tag tone="caution" label={t(`admin.members.status.${member.status}`)} />}
      {member.verificationStatus !== 'verified' && <Tag tone="caution" label={t('admin.requests.unverified')} />}
      {topics.length > 0 && <Detail label={t('admin.requests.topics')} value={topicList(topics)} />}
      {note && <Detail label={t('team.request.note')} value={note} />}
      <WaysToReach name={member.firstName} phone={phone} email={member.email} />
    </Card>
  );
}

function MoveFacts({ file: { kind, move, acceptedOffers } }: { file: RequestFile }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('admin.requests.move')}>
      <Card>
        {move ? (
          <>
            <Detail label={t('admin.requests.selling')} value={`${move.sellingSuburb} ${move.sellingState}`} />
            <Detail label={t('admin.requests.buying')} value={move.buyingStates.join(', ')} />
            <Detail label={t('admin.requests.timeframe')} value={timeframeText(move)} />
            {kind === 'settlementFind' && <SettlementRoles move={move} />}
          </>
        ) : (
          <Text colour="second">{t('admin.requests.noProfile')}</Text>
        )}
      </Card>
      {acceptedOffers.length > 0 && (
        <RowGroup title={t('team.offer.accepted')}>
          {acceptedOffers.map((offer) => (
            <Row key={offer.id} icon="document-text-outline" {...offerLines(offer)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** Contact assigned is not among these: only assigning a contact leads there. */
const PLAIN_STATUSES = ['inProgress', 'submitted', 'closed'] as const;

function StatusActions({ file: { id, version, status: current, contact } }: { file: RequestFile }): ReactNode {
  const t = useTranslate();
  const setStatus = useToastedTask(async (status: (typeof PLAIN_STATUSES)[number]) => {
    const question = status === 'closed' ? 'closeQuestion' : contact && 'unassignQuestion';
    if (question && !(await ask({ ...t(`admin.requests.${question}`, { returnObjects: true }), destructive: true })))
      return;
    await changeTeam(() => request(teamStaffRoutes.changeTeamRequest, { params: { id }, body: { version, status } }));
    toast(t('admin.requests.statusChanged', { status: t(`team.status.${status}`) }));
  });
  return PLAIN_STATUSES.filter((status) => status !== current).map((status) => (
    <Button
      key={status}
      kind={status === 'closed' ? 'danger' : 'secondary'}
      label={t(`admin.requests.setStatus.${status}`)}
      onPress={() => setStatus.run(status)}
    />
  ));
}
