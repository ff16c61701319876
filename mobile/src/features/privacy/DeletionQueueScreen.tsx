import { DELETION_DAYS, DELETION_STATUSES, privacyStaffRoutes, type QueuedDeletion } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant, memberName } from '@/lib';
import {
  ask,
  BlankState,
  Button,
  Card,
  Detail,
  PagedList,
  RadioRail,
  Screen,
  Tag,
  Text,
  toast,
  useToastedAction,
} from '@/ui';

function NextStep({ deletion, name }: { deletion: QueuedDeletion; name: string }): ReactNode {
  const t = useTranslate();
  const purge = useToastedAction(privacyStaffRoutes.purgeNow, {
    onSuccess: () => toast(t('privacy.queue.purged')),
  });
  const confirm = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t('privacy.queue.confirmTitle', { name }),
      message: t('privacy.queue.confirmMessage'),
      confirmLabel: t('privacy.queue.confirm'),
      destructive: true,
    });
    if (isConfirmed) purge.mutate({ params: { id: deletion.id } });
  };

  if (!deletion.member) return <Text colour="second">{t('privacy.queue.filesLeft')}</Text>;
  if (deletion.heldByReport) {
    return (
      <>
        <Text colour="second">{t('privacy.queue.heldWhy', DELETION_DAYS)}</Text>
        <Button kind="secondary" label={t('privacy.queue.openReports')} onPress={() => router.push('/admin/reports')} />
      </>
    );
  }
  return (
    <Button
      kind="danger"
      label={t('privacy.queue.purge')}
      aria-label={t('privacy.queue.purgeNamed', { name })}
      busy={purge.isPending}
      onPress={confirm}
    />
  );
}

function DeletionCard({ deletion }: { deletion: QueuedDeletion }): ReactNode {
  const t = useTranslate();
  const name = memberName(deletion.member);
  return (
    <Card>
      <Text size="heading">{name}</Text>
      {deletion.heldByReport && <Tag tone="caution" icon="flag" label={t('privacy.queue.held')} />}
      <Detail label={t('privacy.queue.requested')} value={formatInstant(deletion.requestedAt)} />
      {deletion.purgedAt ? (
        <Detail label={t('privacy.queue.status.purged')} value={formatInstant(deletion.purgedAt)} />
      ) : (
        <>
          <Detail label={t('privacy.queue.due')} value={formatInstant(deletion.purgeAt)} />
          <NextStep key={deletion.id} deletion={deletion} name={name} />
        </>
      )}
    </Card>
  );
}

export function DeletionQueueScreen(): ReactNode {
  const t = useTranslate();
  const [status, setStatus] = useState<(typeof DELETION_STATUSES)[number]>('waiting');
  const list = usePages(privacyStaffRoutes.deletions, { query: { status } });
  return (
    <Screen title={t('privacy.queue.title')} subtitle={t('privacy.queue.subtitle')} back="/admin" scrolls={false}>
      <RadioRail
        options={DELETION_STATUSES}
        labelOf={(option) => t(`privacy.queue.status.${option}`)}
        selected={status}
        onSelect={setStatus}
      />
      <PagedList
        list={list}
        keyExtractor={(deletion) => deletion.id}
        renderItem={({ item }) => <DeletionCard deletion={item} />}
        empty={<BlankState icon="trash-outline" title={t(`privacy.queue.empty.${status}`)} />}
      />
    </Screen>
  );
}
