import { safetyRoutes } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { Button, Callout, useToastedAction } from '@/ui';

/** Why staff removed each photo, until the member says that they have read it. */
export function RemovedPhotoNotices(): ReactNode {
  const t = useTranslate();
  const { data } = useRead(safetyRoutes.photoRemovals);
  const markRead = useToastedAction(safetyRoutes.readPhotoRemoval);
  return data?.items.map(({ id, reason }) => (
    <Callout key={id} tone="caution" icon="image-outline" title={t('account.removedPhoto.title')} message={reason}>
      <Button
        kind="neutral"
        label={t('account.removedPhoto.read')}
        onPress={() => markRead.mutate({ params: { id } })}
        busy={markRead.isPending && markRead.variables.params.id === id}
      />
    </Callout>
  ));
}
