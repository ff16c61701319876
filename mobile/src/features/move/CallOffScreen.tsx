import { callOffSchema, saleRoutes, type Sale } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { refreshTopics, request, resendingIfLost } from '@/api';
import { useMove } from '@/features/offers';
import { DraftNotice, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, Callout, Card, CentredMessage, NotLoaded, Screen, Text, toast } from '@/ui';
import { storeSale } from './actions';
import { SaleHeading } from './SaleHeading';
import { firstNameOf } from './wording';

export function CallOffScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMove();
  const sale = [query.data?.selling, query.data?.buying]
    .flatMap((half) => [...(half?.sales ?? []), half?.calledOff])
    .find((each) => each?.id === id);
  // The socket can report this member's own call-off before its reply arrives, and the form must stay until then.
  const [sending, setSending] = useState<Sale>();

  const shown = sending ?? (sale?.status === 'active' ? sale : undefined);
  if (shown) return <CallOffForm sale={shown} onSend={() => setSending(shown)} />;
  return (
    <Screen title={t('move.callOff.title')} back="/move">
      {query.data ? (
        <CentredMessage icon="time-outline" title={t('move.callOff.goneTitle')}>
          <Button label={t('move.callOff.back')} onPress={() => goBack('/move')} />
        </CentredMessage>
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}

function CallOffForm({ sale, onSend }: { sale: Sale; onSend: () => void }): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const name = firstNameOf(sale);
  const draftKey = `move.callOff.${sale.id}`;
  const form = useSchemaForm(callOffSchema, { reason: '' }, draftKey);
  const submission = useSubmission(form, async (body) => {
    onSend();
    const send = (): Promise<Sale> => request(saleRoutes.callOff, { params: { id: sale.id }, body });
    const ended = await resendingIfLost(send).finally(() => void refreshTopics('sales', 'offers'));
    storeSale(ended);
    draftStore.remove(draftKey);
    toast(t(ended.calledOffBy === sale.role ? 'move.callOff.done' : 'move.callOff.already'));
    whenInFront(() => goBack('/move'));
  });

  return (
    <Screen
      title={t('move.callOff.title')}
      back="/move"
      footer={<SubmitButton label={t('move.callOff.submit')} submission={submission} />}
    >
      <DraftNotice form={form} />
      <Card>
        <SaleHeading sale={sale} />
        <Text>{t(`move.callOff.about.${sale.role}`, { name })}</Text>
        <Callout tone="caution" message={t('move.callOff.contract')} />
        <TextField
          control={form.control}
          name="reason"
          label={t('move.callOff.reason')}
          hint={t('move.callOff.reasonHint', { name })}
          optional
          multiline
        />
      </Card>
    </Screen>
  );
}
