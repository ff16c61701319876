import { displayName, REPORT_STATUSES, staffRoutes, type ReportStatus } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { usePages, useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { formatAge } from '@/lib';
import { PagedList, RadioRail, Screen } from '@/ui';
import { EmptyQueue } from '../EmptyQueue';
import { RecordCard } from '../RecordCard';
import { useWaitingText } from '../useWaitingText';
import { ReportTag } from './ReportTag';

export function ReportQueueScreen(): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const [status, setStatus] = useState<ReportStatus>('open');
  const list = usePages(staffRoutes.reports, { query: { status } });
  const waiting = useWaitingText('reports');
  return (
    <Screen title={t('admin.reports.title')} subtitle={waiting.count > 0 ? waiting.text : undefined} scrolls={false}>
      <RadioRail
        options={REPORT_STATUSES}
        labelOf={(option) => t(`admin.reports.status.${option}`)}
        selected={status}
        onSelect={setStatus}
      />
      <PagedList
        list={list}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => (
          <RecordCard
            href={`/admin/reports/${item.id}`}
            title={t('admin.reports.about', { name: displayName(item.reported) })}
            detail={item.reason ?? t('admin.reports.reasonErased')}
            tags={<ReportTag status={item.status} />}
            note={formatAge(item.createdAt, now)}
          />
        )}
        empty={<EmptyQueue isWaitingList={status === 'open'} />}
      />
    </Screen>
  );
}
