import {
  formatQueueCount,
  REQUEST_KINDS,
  REQUEST_STATUSES,
  teamStaffRoutes,
  type RequestCounts,
  type RequestKind,
  type RequestStatus,
} from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { BlankState, Box, PagedList, RadioRail, Screen } from '@/ui';
import { QueueCard } from './QueueCard';

export function RequestsQueueScreen(): ReactNode {
  const t = useTranslate();
  const [status, setStatus] = useState<RequestStatus>('submitted');
  const [kind, setKind] = useState<RequestKind>();
  const list = usePages(teamStaffRoutes.teamRequests, { query: { status, kind } });

  // The last counts stay while another filter loads, so that the pills do not jump.
  const [counts, setCounts] = useState<RequestCounts>();
  const freshCounts = list.query.data?.pages[0]?.counts;
  if (freshCounts && freshCounts !== counts) setCounts(freshCounts);

  const countedStatus = (each: RequestStatus): string => {
    const label = t(`team.status.${each}`);
    return counts ? t('team.staff.withCount', { label, total: formatQueueCount(counts[each]) }) : label;
  };
  const subtitle = counts
    ? t('team.staff.counts', {
        submitted: formatQueueCount(counts.submitted),
        inProgress: formatQueueCount(counts.inProgress),
      })
    : t('common.loading');

  return (
    <Screen title={t('team.staff.title')} subtitle={subtitle} back="/admin" scrolls={false}>
      <Box role="radiogroup" aria-label={t('team.staff.byStatus')}>
        <RadioRail options={REQUEST_STATUSES} labelOf={countedStatus} selected={status} onSelect={setStatus} />
      </Box>
      <Box role="radiogroup" aria-label={t('team.staff.byKind')} className="-mt-2">
        <RadioRail
          options={[undefined, ...REQUEST_KINDS]}
          labelOf={(each) => (each ? t(`team.kind.${each}`) : t('team.staff.allKinds'))}
          selected={kind}
          onSelect={setKind}
        />
      </Box>
      <PagedList
        key={`${status}.${kind}`}
        list={list}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => <QueueCard request={item} />}
        empty={<BlankState icon="checkmark-done" title={t('team.staff.empty')} message={t('team.staff.emptyHelp')} />}
      />
    </Screen>
  );
}
