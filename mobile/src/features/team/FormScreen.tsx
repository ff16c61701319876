import { isOpenRequest, teamRoutes, type MoveTeam, type TeamRequest } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRead } from '@/api';
import { SubmitButton, type Submission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Button, CentredMessage, NotLoaded, Screen, toast } from '@/ui';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  submission: Submission;
  children: ReactNode;
}

export function FormScreen({ title, submitLabel, submission, children }: FormScreenProps): ReactNode {
  return (
    <Screen title={title} back="/team" footer={<SubmitButton label={submitLabel} submission={submission} />}>
      {children}
    </Screen>
  );
}

export function useFinishForm(draftKey: string): (confirmation: string) => void {
  const whenInFront = useWhenInFront();
  return (confirmation) => {
    draftStore.remove(draftKey);
    toast(confirmation);
    whenInFront(() => goBack('/team'));
  };
}

/** Holds a form back until there is something to fill it from. */
export function WithTeam({ title, children }: { title: string; children: (team: MoveTeam) => ReactNode }): ReactNode {
  const query = useRead(teamRoutes.overview);
  if (query.data) return children(query.data);
  return (
    <Screen title={title} back="/team">
      <NotLoaded query={query} />
    </Screen>
  );
}

interface WithOpenRequestProps {
  title: string;
  needsContact?: boolean;
  children: (request: TeamRequest) => ReactNode;
}

/** For a form about the open request of the kind named in the address. */
export function WithOpenRequest(props: WithOpenRequestProps): ReactNode {
  return <WithTeam title={props.title}>{(team) => <RequestAsOpened team={team} {...props} />}</WithTeam>;
}

/** Keeps the request as it first appeared, so that a change by staff never takes the form away in mid-sentence. */
function RequestAsOpened({
  team,
  title,
  needsContact,
  children,
}: WithOpenRequestProps & { team: MoveTeam }): ReactNode {
  const t = useTranslate();
  const params = useLocalSearchParams();
  const [request] = useState(() =>
    Object.values(team.latest).find((each) => each && each.kind === params.kind && isOpenRequest(each)),
  );
  if (request && (request.contact || !needsContact)) return children(request);
  return (
    <Screen title={title} back="/team">
      <CentredMessage icon="time-outline" title={t('team.request.movedOn')} message={t('team.request.movedOnHelp')}>
        <Button label={t('team.backToTeam')} onPress={() => goBack('/team')} />
      </CentredMessage>
    </Screen>
  );
}
