import type { ReactNode } from 'react';
import { config } from '@/config';
import { useTranslate } from '@/i18n';
import { shareText } from '@/lib';
import { Button, Card, Text, toast, toastFailure } from '@/ui';

/** The message says nothing about the member or their home, and the link is the same for everyone. */
export function InviteNeighbour(): ReactNode {
  const t = useTranslate();
  const invite = (): Promise<void> =>
    shareText(t('matches.invite.subject'), t('matches.invite.text', { url: config.serverUrl })).then(
      (outcome) => (outcome === 'copied' ? toast(t('matches.invite.copied')) : undefined),
      () => toastFailure(t('matches.invite.failed', { url: config.serverUrl })),
    );
  return (
    <Card>
      <Text>{t('matches.invite.why')}</Text>
      <Button kind="secondary" icon="share-outline" label={t('matches.invite.action')} onPress={invite} />
    </Card>
  );
}
