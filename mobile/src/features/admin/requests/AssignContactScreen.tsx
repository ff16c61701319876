import { assignedContactInputSchema, displayName, teamStaffRoutes, type RequestFile } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { request, toProblem, useRead } from '@/api';
import { changeTeam, ContactFields, contactValues, nameAndFirm } from '@/features/team';
import { SubmitButton, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { Callout, Card, Detail, NotLoaded, Screen, toast } from '@/ui';
import { Suggestions } from './Suggestions';

export function AssignContactScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(teamStaffRoutes.teamRequest, { params: { id } });
  if (query.data) return <AssignForm file={query.data} />;
  return (
    <Screen title={t('admin.requests.assign')} back="/admin/requests">
      <NotLoaded query={query} />
    </Screen>
  );
}

function AssignForm({ file }: { file: RequestFile }): ReactNode {
  const t = useTranslate();
  const { id, member, suggestions } = file;
  // The file is kept live, so its own version would let this form overwrite a colleague's change unannounced.
  const [version, setVersion] = useState(file.version);
  const [opened] = useState(file);
  const form = useSchemaForm(assignedContactInputSchema, contactValues(file.contact));
  const typedName = useWatch({ control: form.control, name: 'name' });
  const whenInFront = useWhenInFront();

  const submission = useSubmission(form, async (contact) => {
    const body = { version, status: 'contactAssigned', contact };
    try {
      await changeTeam(() => request(teamStaffRoutes.changeTeamRequest, { params: { id }, body }));
    } catch (failure) {
      // They have now been told, so saving again is a decision to go ahead.
      const { code, details } = toProblem(failure);
      if (code === 'request_changed') setVersion(Number(details.version));
      throw failure;
    }
    toast(t('admin.requests.assigned', { name: contact.name }));
    whenInFront(() => goBack(`/admin/requests/${id}`));
  });

  const now = file.contact
    ? t('admin.requests.nowAssigned', { contact: nameAndFirm(file.contact) })
    : t(`team.status.${file.status}`);
  // Only the member changes a request without adding a step to its timeline.
  const isMembersChange = file.timeline.length === opened.timeline.length;
  const wasOvertaken = submission.problem?.code === 'request_changed';
  const isOutOfDate = file.version !== version && !submission.isBusy && !submission.problem;
  return (
    <Screen
      title={t('admin.requests.assign')}
      subtitle={`${t(`team.kind.${file.kind}`)}, ${displayName(member)}`}
      back={`/admin/requests/${id}`}
      footer={
        <>
          {(wasOvertaken || isOutOfDate) && (
            <Callout
              isAlert
              tone="caution"
              message={
                isMembersChange
                  ? t(wasOvertaken ? 'admin.requests.notSavedForNote' : 'admin.requests.noteChanged', {
                      name: member.firstName,
                    })
                  : t(wasOvertaken ? 'admin.requests.notSaved' : 'admin.requests.changedMeanwhile', { now })
              }
            />
          )}
          <SubmitButton
            label={t('admin.requests.assignSave')}
            submission={wasOvertaken ? { ...submission, problem: null } : submission}
          />
        </>
      }
    >
      {(file.note ?? file.phone) && (
        <Card>
          {file.note && <Detail label={t('team.request.note')} value={file.note} />}
          {file.phone && <Detail label={t('admin.requests.phone')} value={file.phone} />}
        </Card>
      )}
      <Suggestions
        contacts={suggestions}
        typedName={typedName === file.contactName ? '' : typedName}
        onChoose={(contact) => form.reset(contactValues(contact))}
      />
      <ContactFields form={form} mustBeReachable />
    </Screen>
  );
}
