import { MAX_REPORT_LENGTH, paragraph, safetyRoutes } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '@/api';
import { ChoiceField, DraftNotice, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { i18n, useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { draftStore } from '@/storage';
import { Button, Callout, Card, CentredMessage, Screen, Text } from '@/ui';
import type { OtherMember } from './openReport';
import { useBlockMember } from './useBlockMember';

const CONCERNS = ['scam', 'abuse', 'falseListing', 'selling', 'other'] as const;
// The chosen concern is sent as the first line of the reason.
const ROOM_FOR_CONCERN = 100;

const formSchema = z
  .object({
    concern: z.enum(CONCERNS, i18n.t('safety.report.chooseConcern')),
    details: paragraph(MAX_REPORT_LENGTH - ROOM_FOR_CONCERN),
  })
  .refine(({ concern, details }) => concern !== 'other' || details, {
    path: ['details'],
    error: i18n.t('safety.report.detailsNeeded'),
  });

export function ReportScreen(): ReactNode {
  const t = useTranslate();
  const { memberId, name } = useLocalSearchParams<{ memberId: string; name?: string }>();
  const draftKey = `report.${memberId}`;
  const form = useSchemaForm(formSchema, { details: '' }, draftKey);
  const report = useAction(safetyRoutes.report, { onSuccess: () => draftStore.remove(draftKey) });
  const submission = useSubmission(form, ({ concern, details }) => {
    const reason = `${t(`safety.report.concerns.${concern}`)}\n${details}`;
    return report.mutateAsync({ body: { reportedId: memberId, reason } });
  });

  const title = t('safety.report.title', { name: name ?? t('safety.thisMember') });
  if (report.isSuccess) return <ReportSent title={title} member={{ id: memberId, firstName: name }} />;
  return (
    <Screen title={title} footer={<SubmitButton label={t('safety.report.submit')} submission={submission} />}>
      <DraftNotice form={form} />
      <Text colour="second">{t('safety.report.privacy')}</Text>
      <Card>
        <ChoiceField
          control={form.control}
          name="concern"
          label={t('safety.report.concern')}
          options={CONCERNS.map((value) => ({ value, label: t(`safety.report.concerns.${value}`) }))}
        />
        <TextField control={form.control} name="details" label={t('safety.report.details')} multiline />
      </Card>
      <Callout tone="caution" message={t('safety.report.emergency')} />
    </Screen>
  );
}

function ReportSent({ title, member }: { title: string; member: OtherMember }): ReactNode {
  const t = useTranslate();
  const block = useBlockMember({ leaveFor: '/matches', offersReport: false });
  return (
    <Screen title={title}>
      <CentredMessage icon="checkmark" title={t('safety.report.sent.title')} message={t('safety.report.sent.message')}>
        <Button label={t('common.done')} onPress={() => goBack()} />
        <Button
          kind="danger"
          label={t('safety.block.action', { name: member.firstName ?? t('safety.thisMember') })}
          onPress={() => block(member)}
        />
      </CentredMessage>
    </Screen>
  );
}
