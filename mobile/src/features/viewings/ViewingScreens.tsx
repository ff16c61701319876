import { isUpcoming, viewingRoutes, wallTimeIn, type Viewing } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { request, serverNow, toProblem } from '@/api';
import { withoutRefused } from '@/features/details';
import { DraftNotice, SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, haptics, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, Card, Loaded, Screen, Text } from '@/ui';
import { ClashWarning } from './ClashWarning';
import { AddressField, addressSchema, useAsksAddress, WhenFields, whenSchema } from './fields';
import { changeViewing, useViewing } from './useViewings';
import { ViewingCard, ViewingTime } from './ViewingCard';
import { otherName, whenText, whoViewsWhat } from './wording';

interface ViewingScreenProps {
  openChat?: (conversationId: string) => void;
  form?: (viewing: Viewing) => ReactNode;
}

/** Shows the viewing's card, or in its place a form about it for as long as there is something to answer. */
export function ViewingScreen({ openChat, form }: ViewingScreenProps): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = withoutRefused(useViewing(id));
  if (form && read.data && isUpcoming(read.data, serverNow())) return form(read.data);
  return (
    <Screen title={t('viewings.title')} back="/chats">
      <Loaded query={read}>
        {(viewing) => (
          <>
            <ViewingCard viewing={viewing} />
            {openChat && (
              <Button kind="neutral" label={t('viewings.openChat')} onPress={() => openChat(viewing.conversationId)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export const SuggestTimeScreen = (): ReactNode => <ViewingScreen form={(viewing) => <TimeForm viewing={viewing} />} />;
export const ConfirmViewingScreen = (): ReactNode => (
  <ViewingScreen form={(viewing) => <ConfirmForm viewing={viewing} />} />
);

type Send = (version: number) => Promise<Viewing>;

/**
 * Answers the viewing as it was when the form opened, so that a change behind it is pointed out once, not missed.
 * The form closes when the viewing shows the answer, even if the reply itself was lost.
 */
function useAnswer(viewing: Viewing, draftKey: string, showsMyAnswer: boolean): (send: Send) => Promise<void> {
  const [seenVersion, setSeenVersion] = useState(viewing.version);
  const [wasReplied, setWasReplied] = useState(false);
  const whenInFront = useWhenInFront();
  const isDone = wasReplied || (viewing.version > seenVersion && showsMyAnswer);
  const close = useEffectEvent(() => {
    draftStore.remove(draftKey);
    whenInFront(() => goBack(`/chat/${viewing.conversationId}`));
  });
  useEffect(() => void (isDone && close()), [isDone]);

  return (send) =>
    changeViewing(send(seenVersion)).then(
      () => setWasReplied(true),
      (failure: unknown) => {
        const { code, details } = toProblem(failure);
        if (code === 'viewing_changed') setSeenVersion(Number(details.version));
        throw failure;
      },
    );
}

function TimeForm({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { id, conversationId, timeZone, role } = viewing;
  const asksAddress = useAsksAddress(conversationId) && role === 'owner';
  const draftKey = `viewing.time.${id}`;
  const form = useSchemaForm(
    whenSchema.extend({ address: addressSchema(asksAddress) }),
    { ...wallTimeIn(timeZone, new Date(viewing.startsAt)), address: '' },
    draftKey,
  );
  const answer = useAnswer(viewing, draftKey, viewing.status === 'proposed' && viewing.proposedBy === role);
  const submission = useSubmission(form, (body) =>
    answer((version) => request(viewingRoutes.suggest, { params: { id }, body: { ...body, version } })).then(
      haptics.sent,
    ),
  );
  return (
    <Screen
      title={t('viewings.suggest')}
      subtitle={whoViewsWhat(viewing)}
      back={`/chat/${conversationId}`}
      footer={<SubmitButton label={t('viewings.form.sendSuggestion')} submission={submission} />}
    >
      <DraftNotice form={form} />
      <Text colour="second">{t('viewings.form.now', { when: whenText(viewing) })}</Text>
      <WhenFields control={form.control} timeZone={timeZone} viewingId={id} />
      {role === 'owner' && <AddressField form={form} conversationId={conversationId} name={otherName(viewing)} />}
    </Screen>
  );
}

function ConfirmForm({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { id, conversationId } = viewing;
  const draftKey = `viewing.confirm.${id}`;
  const schema = z.object({ address: addressSchema(useAsksAddress(conversationId)) });
  const form = useSchemaForm(schema, { address: '' }, draftKey);
  const answer = useAnswer(viewing, draftKey, viewing.status === 'confirmed');
  const submission = useSubmission(form, ({ address }) =>
    answer((version) => request(viewingRoutes.accept, { params: { id }, body: { address, version } })).then(
      haptics.agreed,
    ),
  );
  return (
    <Screen
      title={t('viewings.form.confirmTitle')}
      back={`/chat/${conversationId}`}
      footer={<SubmitButton label={t('viewings.form.confirm')} submission={submission} />}
    >
      <DraftNotice form={form} />
      <Card>
        <ViewingTime viewing={viewing} />
        <ClashWarning {...viewing} />
      </Card>
      <AddressField form={form} conversationId={conversationId} name={otherName(viewing)} />
      <Text size="detail" colour="second">
        {t('viewings.form.safety')}
      </Text>
    </Screen>
  );
}
