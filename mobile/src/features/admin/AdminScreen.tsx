import { staffRoutes, type QueueCounts } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { CountDot, Row, RowGroup, Screen, StaleBanner, type IconName } from '@/ui';
import { TotalsCard } from './TotalsCard';
import { useWaitingText } from './useWaitingText';

export function AdminScreen(): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  return (
    <Screen isTab title={t('admin.hub.title')} subtitle={t('admin.hub.signedInAs', { email })}>
      <StaleBanner query={useRead(staffRoutes.queueCounts)} />
      <TotalsCard />
      <RowGroup title={t('admin.hub.queues')}>
        <QueueRow queue="verifications" icon="id-card-outline" label={t('admin.verifications.title')} />
        <QueueRow queue="requests" icon="briefcase-outline" label={t('admin.requests.title')} />
        <QueueRow queue="reports" icon="flag-outline" label={t('admin.reports.title')} />
        <QueueRow queue="deletions" icon="trash-outline" label={t('admin.hub.deletions')} />
      </RowGroup>
      <RowGroup title={t('admin.hub.records')}>
        <Row icon="people-outline" label={t('admin.members.title')} onPress={() => router.push('/admin/members')} />
        <Row icon="receipt-outline" label={t('admin.audit.title')} onPress={() => router.push('/admin/audit')} />
      </RowGroup>
      <RowGroup>
        <Row icon="settings-outline" label={t('admin.hub.settings')} onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  );
}

function QueueRow({ queue, ...row }: { queue: keyof QueueCounts; icon: IconName; label: string }): ReactNode {
  const { count, text } = useWaitingText(queue);
  return (
    <Row {...row} detail={text} trailing={<CountDot count={count} />} onPress={() => router.push(`/admin/${queue}`)} />
  );
}
