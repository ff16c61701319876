import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { Button, Callout } from '@/ui';
import { dismissFailedUploads, retryUploads, uploads } from './uploads';

export function FailedUploads(): ReactNode {
  const t = useTranslate();
  const problems = useObserved(uploads).flatMap(({ problem }) => problem ?? []);
  if (problems.length === 0) return null;
  const canRetry = problems.some((problem) => problem.isTemporary);
  return (
    <Callout
      isAlert
      tone={canRetry ? 'caution' : 'danger'}
      title={t('profile.photos.failed', { count: problems.length })}
      message={[...new Set(problems.map((problem) => problem.message))].join('\n')}
    >
      {canRetry && <Button kind="neutral" label={t('common.retry')} onPress={retryUploads} />}
      <Button kind="neutral" label={t('profile.photos.dismiss')} onPress={dismissFailedUploads} />
    </Callout>
  );
}
