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
import { View } from 'react-native';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { CentredMessage, PagedList, RadioRail, Screen } from '@/ui';
import { RequestRecord } from './RequestRecord';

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
    return counts ? t('admin.requests.withCount', { label, total: formatQueueCount(counts[each]) }) : label;
  };
  const subtitle = counts
    ? t('admin.requests.counts', {
        submitted: formatQueueCount(counts.submitted),
        inProgress: formatQueueCount(counts.inProgress),
      })
    : t('common.loading');

  return (
    <Screen title={t('admin.requests.title')} subtitle={subtitle} back="/admin" scrolls={false}>
      <View role="radiogroup" aria-label={t('admin.requests.byStatus')}>
        <RadioRail options={REQUEST_STATUSES} labelOf={countedStatus} selected={status} onSelect={setStatus} />
      </View>
      <View role="radiogroup" aria-label={t('admin.requests.byKind')} className="-mt-2">
        <RadioRail
          options={[undefined, ...REQUEST_KINDS]}
          labelOf={(each) => (each ? t(`team.kind.${each}`) : t('admin.requests.allKinds'))}
          selected={kind}
          onSelect={setKind}
        />
      </View>
      <PagedList
        key={`${status}.${kind}`}
        list={list}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => <RequestRecord request={item} />}
        empty={
          <CentredMessage
            icon="checkmark-done"
            title={t('admin.requests.empty')}
            message={t('admin.requests.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}
