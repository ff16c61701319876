import {
  calendarDateSchema,
  offerInputSchema,
  offerRoutes,
  openOfferFrom,
  settlementDateProblem,
  termsOf,
  todayIn,
  type CalendarDate,
  type Offer,
} from '@movematch/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { refreshTopics, request, useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useProfile } from '@/features/profile';
import { useSchemaForm, useSubmission, type SchemaForm, type Submission } from '@/forms';
import { i18n } from '@/i18n';
import { goBack, haptics, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { toast } from '@/ui';
import { offerDraftKey } from './drafts';
import { storeOffer } from './offerCache';
import { useOffers } from './useOffers';

export type OfferValues = z.input<typeof offerInputSchema>;
type CheckedValues = z.output<typeof offerInputSchema>;

interface OfferForm {
  form: SchemaForm<OfferValues, CheckedValues>;
  submission: Submission;
  /** True from the tap onwards, when the socket may already be reporting the new offer. */
  isLeaving: boolean;
  myOpenOffer: Offer | undefined;
  timeframe: { earliest: CalendarDate; latest: CalendarDate } | undefined;
}

function schemaFor(today: CalendarDate | undefined): z.ZodType<CheckedValues, OfferValues> {
  return offerInputSchema.extend({
    settlementDate: calendarDateSchema.superRefine((date, context) => {
      const message = today && settlementDateProblem(date, today);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
}

interface Attempt {
  terms: string;
  clientId: string;
  isAcknowledged?: boolean;
}

/** The same terms keep the same id, so sending them again after a lost reply makes no second offer. */
function attemptFor(values: CheckedValues, last: Attempt | undefined): Attempt {
  const terms = JSON.stringify(values);
  return last?.terms === terms ? last : { terms, clientId: randomUUID() };
}

/** A new offer, or a counter that starts from its parent's terms. */
export function useOfferForm(conversationId: string, parent: Offer | undefined): OfferForm {
  const now = useServerNow();
  const whenInFront = useWhenInFront();
  const profile = useProfile().data;
  const { current } = useOffers(conversationId);
  const myOpenOffer = openOfferFrom(current, useUser().id, now);
  const [attempt, setAttempt] = useState<Attempt>();

  const draftKey = offerDraftKey(conversationId, parent?.id);
  const start = (parent && termsOf(parent)) ?? { amountAud: '', settlementDate: '', conditions: '' };
  const schema = (): ReturnType<typeof schemaFor> => schemaFor(profile && todayIn(profile.ownedProperty.state, now));
  const form = useSchemaForm(
    schema,
    { ...start, swapNote: parent?.swapNote ?? '', acknowledgedNonBinding: false },
    draftKey,
  );

  // A draft keeps the terms, but the tick is given afresh each time.
  const { getValues, setValue } = form;
  useEffect(() => {
    if (getValues('acknowledgedNonBinding')) setValue('acknowledgedNonBinding', false);
  }, [getValues, setValue]);

  const submission = useSubmission(form, async (values) => {
    const current = attemptFor(values, attempt);
    setAttempt(current);
    const body = { ...values, clientId: current.clientId };
    const sending = parent
      ? request(offerRoutes.counter, { params: { id: parent.id }, body: { ...body, withdrawOfferId: myOpenOffer?.id } })
      : request(offerRoutes.make, { params: { id: conversationId }, body });
    storeOffer(await sending.finally(() => void refreshTopics('offers')));
    draftStore.remove(draftKey);
    setAttempt({ ...current, isAcknowledged: true });
  });

  // When the reply is lost, the socket or the next read still shows that the offer was made.
  const isSent = attempt?.isAcknowledged || current.some((offer) => attempt && offer.clientId === attempt.clientId);
  useEffect(() => {
    if (!isSent) return;
    draftStore.remove(draftKey);
    haptics.sent();
    toast(i18n.t('offers.form.sent'));
    whenInFront(() => goBack(`/chat/${conversationId}`));
  }, [isSent, draftKey, conversationId, whenInFront]);

  return { form, submission, isLeaving: isSent || submission.isBusy, myOpenOffer, timeframe: profile?.timeframe };
}
