import {
  contractNameSchema,
  detailsRoutes,
  phoneSchema,
  streetAddressSchema,
  teamRoutes,
  type ConversationDetails,
  type DetailsChange,
} from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { refreshTopics, request, storeRead, useRead } from '@/api';
import { useChatSummary } from '@/features/chat';
import { useSharedDetails } from '@/features/details';
import { SubmitButton, TextField, TickField, useAskBeforeLeaving, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Card, NotLoaded, Screen, Text } from '@/ui';
import { nameAndFirm } from '../labels';

export function ShareDetailsScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useSharedDetails(id);
  if (details.data) return <ShareForm id={id} details={details.data} />;
  return (
    <Screen title={t('details.form.title')} back={`/chat/${id}`}>
      <NotLoaded query={details} />
    </Screen>
  );
}

/** What is typed beside a box that is not ticked is neither checked nor sent. */
function tickedText(schema: z.ZodType<string, string>): z.ZodType<string | null, { isShared: boolean; text: string }> {
  return z
    .discriminatedUnion('isShared', [
      z.object({ isShared: z.literal(true), text: schema }),
      z.object({ isShared: z.literal(false), text: z.string() }),
    ])
    .transform(({ isShared, text }) => (isShared ? text : null)) as ReturnType<typeof tickedText>;
}

const formSchema = z.object({
  legalName: tickedText(contractNameSchema),
  phone: tickedText(phoneSchema),
  address: tickedText(streetAddressSchema),
  agent: z.boolean(),
});

const TYPED_FIELDS = [
  { name: 'legalName', hint: 'details.form.nameHint', input: { autoComplete: 'name', autoCapitalize: 'words' } },
  { name: 'phone', hint: undefined, input: { autoComplete: 'tel', inputMode: 'tel' } },
  {
    name: 'address',
    hint: 'details.form.addressHint',
    input: { autoComplete: 'street-address', autoCapitalize: 'words' },
  },
] as const;

function ShareForm({ id, details }: { id: string; details: ConversationDetails }): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const name = useChatSummary(id)?.other?.firstName ?? '';
  const team = useRead(teamRoutes.overview).data;
  const [{ mine, remembered }] = useState(details);
  const [isSaved, setIsSaved] = useState(false);
  const startOf = (field: keyof typeof remembered): { isShared: boolean; text: string } => ({
    isShared: mine[field] !== null,
    text: mine[field] ?? remembered[field] ?? '',
  });
  const form = useSchemaForm(formSchema, {
    legalName: startOf('legalName'),
    phone: startOf('phone'),
    address: startOf('address'),
    agent: mine.sharesAgent,
  });
  // A save whose reply was lost may have changed these, so they are sent even once they are back as they began.
  const sentFields = useRef<string[]>([]);
  const submission = useSubmission(form, async (chosen) => {
    // Only what changed here, so that nothing taken back on another device is shared again.
    const before = { ...mine, agent: mine.sharesAgent };
    const changed = Object.entries(chosen).filter(
      ([field, value]) => value !== before[field as keyof typeof chosen] || sentFields.current.includes(field),
    );
    sentFields.current = changed.map(([field]) => field);
    const body: DetailsChange = Object.fromEntries(changed);
    storeRead(detailsRoutes.read, { params: { id } }, await request(detailsRoutes.change, { params: { id }, body }));
    void refreshTopics('details');
    setIsSaved(true);
  });

  const { control } = form;
  const { isDirty } = useFormState({ control });
  useAskBeforeLeaving(isDirty && !isSaved, submission, t('details.form.discard', { returnObjects: true }));
  // After the render that lifts the guard above.
  const leave = useEffectEvent(() => whenInFront(() => goBack(`/chat/${id}/agent`)));
  useEffect(() => void (isSaved && leave()), [isSaved]);

  const values = useWatch({ control });
  const agents = [team?.agent, team?.buyingAgent].flatMap((agent) => (agent ? nameAndFirm(agent) : []));
  return (
    <Screen
      title={t('details.form.title')}
      back={`/chat/${id}/agent`}
      footer={<SubmitButton label={t('details.form.save')} submission={submission} />}
    >
      <Text colour="second">{t('details.form.about', { name })}</Text>
      {TYPED_FIELDS.map(({ name: field, hint, input }) => (
        <Card key={field}>
          <TickField control={control} name={`${field}.isShared`} label={t(`details.form.tick.${field}`)} />
          {values[field]?.isShared && (
            <TextField
              control={control}
              name={`${field}.text`}
              label={t(`details.label.${field}`)}
              hint={hint && t(hint)}
              {...input}
            />
          )}
        </Card>
      ))}
      <Card>
        <TickField
          control={control}
          name="agent"
          label={t('details.form.tick.agent')}
          hint={team && (agents.join('\n') || t('details.form.noAgent'))}
        />
      </Card>
    </Screen>
  );
}
