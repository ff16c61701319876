import { isUpcoming, viewingRoutes, wallTimeIn, type Viewing } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { request, serverNow, toProblem, useRead } from '@/api';
import { withoutRefused } from '@/features/details';
import { SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, haptics, useOpenChat, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, Card, Loaded, Screen, Text } from '@/ui';
import { ClashWarning } from './ClashWarning';
import { AddressField, addressSchema, useAsksAddress, WhenFields, whenSchema } from './fields';
import { changeViewing } from './useViewings';
import { ViewingCard, ViewingTime } from './ViewingCard';
import { otherName, whenText } from './wording';

/** Shows the viewing's card, or in its place a form about it for as long as there is something to answer. */
function WithViewing({ form }: { form?: (viewing: Viewing) => ReactNode }): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const openChat = useOpenChat();
  const read = withoutRefused(useRead(viewingRoutes.read, { params: { id } }));
  if (form && read.data && isUpcoming(read.data, serverNow())) return form(read.data);
  return (
    <Screen title={t('viewings.title')} back="/chats">
      <Loaded query={read}>
        {(viewing) => (
          <>
            <ViewingCard viewing={viewing} />
            <Button kind="neutral" label={t('viewings.openChat')} onPress={() => openChat(viewing.conversationId)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export const ViewingScreen = (): ReactNode => <WithViewing />;
export const SuggestTimeScreen = (): ReactNode => <WithViewing form={(viewing) => <TimeForm viewing={viewing} />} />;
export const ConfirmViewingScreen = (): ReactNode => (
  <WithViewing form={(viewing) => <ConfirmForm viewing={viewing} />} />
);

/** Answers the viewing as it was when the form opened, so that a change behind it is pointed out once, not missed. */
function useAnswer(viewing: Viewing, draftKey: string): (send: (version: number) => Promise<Viewing>) => Promise<void> {
  const [seenVersion, setSeenVersion] = useState(viewing.version);
  const whenInFront = useWhenInFront();
  return async (send) => {
    await changeViewing(send(seenVersion)).catch((failure: unknown) => {
      const { code, details } = toProblem(failure);
      if (code === 'viewing_changed') setSeenVersion(Number(details.version));
      throw failure;
    });
    draftStore.remove(draftKey);
    whenInFront(() => goBack(`/chat/${viewing.conversationId}`));
  };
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
  const answer = useAnswer(viewing, draftKey);
  const submission = useSubmission(form, (body) =>
    answer((version) => request(viewingRoutes.suggest, { params: { id }, body: { ...body, version } })).then(
      haptics.sent,
    ),
  );
  return (
    <Screen
      title={t('viewings.suggest')}
      back={`/chat/${conversationId}`}
      footer={<SubmitButton label={t('viewings.form.sendSuggestion')} submission={submission} />}
    >
      <Text colour="second">{t('viewings.form.now', { when: whenText(viewing) })}</Text>
      <WhenFields control={form.control} timeZone={timeZone} viewingId={id} />
      {role === 'owner' && (
        <AddressField control={form.control} conversationId={conversationId} name={otherName(viewing)} />
      )}
    </Screen>
  );
}

function ConfirmForm({ viewing }: { viewing: Viewing }): ReactNode {
  const t = useTranslate();
  const { id, conversationId } = viewing;
  const draftKey = `viewing.confirm.${id}`;
  const schema = z.object({ address: addressSchema(useAsksAddress(conversationId)) });
  const form = useSchemaForm(schema, { address: '' }, draftKey);
  const answer = useAnswer(viewing, draftKey);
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
      <Card>
        <ViewingTime viewing={viewing} />
        <ClashWarning {...viewing} />
      </Card>
      <AddressField control={form.control} conversationId={conversationId} name={otherName(viewing)} />
      <Text size="detail" colour="second">
        {t('viewings.form.safety')}
      </Text>
    </Screen>
  );
}
