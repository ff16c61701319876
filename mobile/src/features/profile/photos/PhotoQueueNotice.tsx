import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { Button, Callout } from '@/ui';
import { dropChange, isQueueStalled, photoQueue, sendWaiting } from './queue';
import { useUnsentPhotoCount } from './useMyPhotos';

/** What has become of the member's photos, for every screen that they may go on to while those are sent. */
export function PhotoQueueNotice(): ReactNode {
  const t = useTranslate();
  const additions = useObserved(photoQueue).filter((change) => change.kind === 'add');
  const refused = additions.filter(({ refusal }) => refusal);
  const sendingCount = additions.length - refused.length;
  const unsentCount = useUnsentPhotoCount();
  const isStalled = useObserved(isQueueStalled) && unsentCount > 0;
  return (
    <>
      {isStalled && (
        <Callout isAlert tone="caution" message={t('profile.photos.stalled', { count: unsentCount })}>
          <Button kind="neutral" label={t('profile.photos.sendNow')} onPress={sendWaiting} />
        </Callout>
      )}
      {!isStalled && sendingCount > 0 && (
        <Callout icon="cloud-upload-outline" message={t('profile.photos.sending', { count: sendingCount })} />
      )}
      {refused.length > 0 && (
        <Callout
          isAlert
          tone="danger"
          title={t('profile.photos.failed', { count: refused.length })}
          message={[...new Set(refused.map(({ refusal }) => refusal))].join('\n')}
        >
          <Button
            kind="neutral"
            label={t('profile.photos.dismiss')}
            onPress={() => refused.forEach(({ id }) => dropChange(id))}
          />
        </Callout>
      )}
    </>
  );
}
