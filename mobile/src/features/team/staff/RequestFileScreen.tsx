import { displayName, isOpenRequest, teamStaffRoutes, type RequestFile } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { request, useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, Button, Card, Detail, Loaded, Row, RowGroup, Screen, Section, Tag, Text, toast } from '@/ui';
import { ContactDetails, WaysToReach } from '../ContactDetails';
import { offerLines, timeframeText, topicList } from '../labels';
import { SettlementRoles } from '../SettlementRoles';
import { TitleAndStatus } from '../StatusTag';
import { Timeline } from '../Timeline';
import { changeTeam, useTeamTask } from '../useTeamTask';

export function RequestFileScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(teamStaffRoutes.teamRequest, { params: { id } });
  const { data } = query;
  const assign = data && isOpenRequest(data) && (
    <Button
      label={t(data.contact ? 'team.staff.reassign' : 'team.staff.assign')}
      onPress={() => router.push(`/admin/requests/${id}/assign`)}
    />
  );
  return (
    <Screen title={data ? t(`team.kind.${data.kind}`) : t('team.staff.request')} back="/admin/requests" footer={assign}>
      <Loaded query={query}>
        {(file) => (
          <>
            <MemberCard file={file} />
            <MoveFacts file={file} />
            {file.contact && (
              <Section title={t('team.staff.contact')}>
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
      {member.status !== 'active' && <Tag tone="caution" label={t(`team.staff.standing.${member.status}`)} />}
      {member.verificationStatus !== 'verified' && <Tag tone="caution" label={t('team.staff.unverified')} />}
      {topics.length > 0 && <Detail label={t('team.staff.topics')} value={topicList(topics)} />}
      {note && <Detail label={t('team.request.note')} value={note} />}
      <WaysToReach name={member.firstName} phone={phone} email={member.email} />
    </Card>
  );
}

function MoveFacts({ file: { kind, move, acceptedOffers } }: { file: RequestFile }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('team.staff.move')}>
      <Card>
        {move ? (
          <>
            <Detail label={t('team.staff.selling')} value={`${move.sellingSuburb} ${move.sellingState}`} />
            <Detail label={t('team.staff.buying')} value={move.buyingStates.join(', ')} />
            <Detail label={t('team.staff.timeframe')} value={timeframeText(move)} />
            {kind === 'settlementFind' && <SettlementRoles move={move} />}
          </>
        ) : (
          <Text colour="second">{t('team.staff.noProfile')}</Text>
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
  const move = useTeamTask(async (status: (typeof PLAIN_STATUSES)[number]) => {
    const question = status === 'closed' ? 'closeQuestion' : contact && 'unassignQuestion';
    if (question && !(await ask({ ...t(`team.staff.${question}`, { returnObjects: true }), destructive: true })))
      return;
    await changeTeam(() => request(teamStaffRoutes.changeTeamRequest, { params: { id }, body: { version, status } }));
    toast(t('team.staff.moved', { status: t(`team.status.${status}`) }));
  });
  return PLAIN_STATUSES.filter((status) => status !== current).map((status) => (
    <Button
      key={status}
      kind={status === 'closed' ? 'danger' : 'secondary'}
      label={t(`team.staff.moveTo.${status}`)}
      onPress={() => move.run(status)}
    />
  ));
}
