import { isUpcoming, timeZoneOf, viewingRoutes, type Conversation, type HomeSummary } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { request, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { ChoiceField, DraftNotice, SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, haptics, memberName, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Callout, Card, Screen, Text } from '@/ui';
import { AddressField, addressSchema, useAsksAddress, WhenFields, whenSchema } from './fields';
import { changeViewing, findProposal, useUpcomingViewings } from './useViewings';
import { ViewingCard } from './ViewingCard';

interface ProposalProps {
  conversation: Conversation;
  /** The home to begin with, if not the pinned one. */
  homeId?: string;
}

export function ProposeViewingScreen({ conversation, homeId }: ProposalProps): ReactNode {
  const t = useTranslate();
  const homes = [conversation.pinnedProperty, conversation.otherProperty].filter((home) => home !== null);
  const first = homes.find((home) => home.id === homeId) ?? homes[0];
  const { readOnlyReason } = conversation;
  if (first && !readOnlyReason && !homes.some((home) => home.hasMovedOut))
    return <ProposalForm conversation={conversation} homes={homes} first={first} />;
  return (
    <Screen title={t('viewings.arrange')} back={`/chat/${conversation.id}`}>
      <Callout message={t(readOnlyReason ? `chat.readOnly.${readOnlyReason}` : 'viewings.form.noHome')} />
    </Screen>
  );
}

interface FormProps {
  conversation: Conversation;
  homes: HomeSummary[];
  first: HomeSummary;
}

function ProposalForm({ conversation: { id, other }, homes, first }: FormProps): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const now = useServerNow();
  const whenInFront = useWhenInFront();
  const name = other?.firstName ?? '';
  const homeOf = (homeId: string): HomeSummary => homes.find((each) => each.id === homeId) ?? first;
  const asksAddress = useAsksAddress(id);

  const draftKey = `viewing.${id}.${first.id}`;
  const form = useSchemaForm(
    (values: { homeId: string; date: string; time: string; address: string }) =>
      whenSchema.extend({
        homeId: z.string(),
        address: addressSchema(asksAddress && homeOf(values.homeId).ownerId === myId),
      }),
    { homeId: first.id, date: '', time: '', address: '' },
    draftKey,
  );
  const submission = useSubmission(form, async (body) => {
    await changeViewing(request(viewingRoutes.propose, { params: { id }, body }), () => findProposal(id, body));
    haptics.sent();
    draftStore.remove(draftKey);
    whenInFront(() => goBack(`/chat/${id}`));
  });

  const { control } = form;
  const home = homeOf(useWatch({ control, name: 'homeId' }));
  const arranged = useUpcomingViewings().find(
    (viewing) => viewing.conversationId === id && viewing.homeId === home.id && isUpcoming(viewing, now),
  );
  const showsArranged = arranged && !submission.isBusy;
  const options = homes.map((each) => ({
    value: each.id,
    label: t(each.ownerId === myId ? 'viewings.form.myHome' : 'viewings.form.theirHome', { name }),
  }));
  return (
    <Screen
      title={t('viewings.arrange')}
      subtitle={t('viewings.form.with', { name: memberName(other) })}
      back={`/chat/${id}`}
      footer={!showsArranged && <SubmitButton label={t('viewings.form.send')} submission={submission} />}
    >
      {!showsArranged && <DraftNotice form={form} />}
      <Card>
        <ChoiceField control={control} name="homeId" label={t('viewings.form.home')} options={options} />
      </Card>
      {showsArranged ? (
        <>
          <Text colour="second">{t('viewings.form.arranged')}</Text>
          <ViewingCard viewing={arranged} />
        </>
      ) : (
        <>
          <WhenFields control={control} timeZone={timeZoneOf(home)} />
          {home.ownerId === myId && <AddressField form={form} conversationId={id} name={name} />}
          <Text size="detail" colour="second">
            {t('viewings.form.safety')}
          </Text>
        </>
      )}
    </Screen>
  );
}
