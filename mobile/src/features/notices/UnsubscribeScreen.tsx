import { mailRoutes, NOTICE_SWITCHES } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAction } from '@/api';
import { useTranslate } from '@/i18n';
import { Button, Callout, ProblemBanner, Row, RowGroup, Screen } from '@/ui';

/** Opened from a mail, signed in or not. Only the button changes anything, since mail programs fetch links unasked. */
export function UnsubscribeScreen(): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams<{ id: string; switches: string; signature: string }>();
  const stop = useAction(mailRoutes.unsubscribe);
  const kinds = NOTICE_SWITCHES.filter((kind) => params.switches.split('-').includes(kind));
  const footer = stop.isSuccess ? (
    <Button label={t('notices.unsubscribe.openApp')} onPress={() => router.replace('/')} />
  ) : (
    <Button label={t('notices.unsubscribe.confirm')} busy={stop.isPending} onPress={() => stop.mutate({ params })} />
  );
  return (
    <Screen title={t('notices.unsubscribe.title')} back={false} footer={footer}>
      {stop.isSuccess && <Callout isAlert tone="good" message={t('notices.unsubscribe.done')} />}
      <ProblemBanner problem={stop.error} />
      <RowGroup note={t('notices.unsubscribe.note')}>
        {kinds.map((kind) => (
          <Row key={kind} label={t(`settings.notifications.${kind}`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
