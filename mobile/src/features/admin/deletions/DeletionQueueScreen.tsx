import { DELETION_DAYS, DELETION_STATUSES, privacyStaffRoutes, type QueuedDeletion } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant, memberName } from '@/lib';
import {
  ask,
  Button,
  CentredMessage,
  Detail,
  PagedList,
  RadioRail,
  Screen,
  Tag,
  Text,
  toast,
  useToastedAction,
} from '@/ui';
import { RecordCard } from '../RecordCard';

function NextStep({ deletion, name }: { deletion: QueuedDeletion; name: string }): ReactNode {
  const t = useTranslate();
  const purge = useToastedAction(privacyStaffRoutes.purgeNow, {
    onSuccess: () => toast(t('admin.deletions.purged')),
  });
  const confirm = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t('admin.deletions.confirmTitle', { name }),
      message: t('admin.deletions.confirmMessage'),
      confirmLabel: t('admin.deletions.confirm'),
      destructive: true,
    });
    if (isConfirmed) purge.mutate({ params: { id: deletion.id } });
  };

  if (!deletion.member) return <Text colour="second">{t('admin.deletions.filesLeft')}</Text>;
  if (deletion.heldByReport) {
    return (
      <>
        <Text colour="second">{t('admin.deletions.heldWhy', DELETION_DAYS)}</Text>
        <Button
          kind="secondary"
          label={t('admin.deletions.openReports')}
          onPress={() => router.push('/admin/reports')}
        />
      </>
    );
  }
  return (
    <Button
      kind="danger"
      label={t('admin.deletions.purge')}
      aria-label={t('admin.deletions.purgeNamed', { name })}
      busy={purge.isPending}
      onPress={confirm}
    />
  );
}

function DeletionRecord({ deletion }: { deletion: QueuedDeletion }): ReactNode {
  const t = useTranslate();
  const name = memberName(deletion.member);
  return (
    <RecordCard
      title={name}
      tags={deletion.heldByReport && <Tag tone="caution" icon="flag" label={t('admin.deletions.held')} />}
    >
      <Detail label={t('admin.deletions.requested')} value={formatInstant(deletion.requestedAt)} />
      {deletion.purgedAt ? (
        <Detail label={t('admin.deletions.status.purged')} value={formatInstant(deletion.purgedAt)} />
      ) : (
        <>
          <Detail label={t('admin.deletions.due')} value={formatInstant(deletion.purgeAt)} />
          <NextStep key={deletion.id} deletion={deletion} name={name} />
        </>
      )}
    </RecordCard>
  );
}

export function DeletionQueueScreen(): ReactNode {
  const t = useTranslate();
  const [status, setStatus] = useState<(typeof DELETION_STATUSES)[number]>('waiting');
  const list = usePages(privacyStaffRoutes.deletions, { query: { status } });
  return (
    <Screen title={t('admin.deletions.title')} subtitle={t('admin.deletions.subtitle')} back="/admin" scrolls={false}>
      <RadioRail
        options={DELETION_STATUSES}
        labelOf={(option) => t(`admin.deletions.status.${option}`)}
        selected={status}
        onSelect={setStatus}
      />
      <PagedList
        list={list}
        keyExtractor={(deletion) => deletion.id}
        renderItem={({ item }) => <DeletionRecord deletion={item} />}
        empty={<CentredMessage icon="trash-outline" title={t(`admin.deletions.empty.${status}`)} />}
      />
    </Screen>
  );
}
