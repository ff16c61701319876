import { accountRoutes, mailRoutes, NOTICE_SWITCHES, type NoticeSwitch } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { updateUser, useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Button, Callout, Row, RowGroup, Screen, SwitchRow, useToastedAction } from '@/ui';

/** Moves at once, and moves back with a reason if the server could not keep the change. */
function SwitchFor({ kind }: { kind: NoticeSwitch }): ReactNode {
  const t = useTranslate();
  const saved = useUser().notifications[kind] ?? true;
  const save = useToastedAction(accountRoutes.saveNotifications, {
    // One at a time, so that the last of several quick taps is the one that is kept.
    scope: { id: 'notifications' },
    onSuccess: updateUser,
  });
  return (
    <SwitchRow
      label={t(`settings.notifications.${kind}`)}
      value={(save.isPending ? save.variables.body?.[kind] : undefined) ?? saved}
      onChange={(isOn) => save.mutate({ body: { [kind]: isOn } })}
    />
  );
}

const ALSO_IN_APP: NoticeSwitch[] = ['message', 'offer', 'connect'];

function RefusedMail(): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  const resume = useToastedAction(mailRoutes.resumeMail);
  return (
    <Callout tone="caution" message={t('settings.mail.refused', { email })}>
      <Button
        kind="neutral"
        label={t('settings.mail.resume')}
        busy={resume.isPending}
        onPress={() => resume.mutate({})}
      />
    </Callout>
  );
}

export function NotificationRows(): ReactNode {
  const t = useTranslate();
  const status = useRead(mailRoutes.mailStatus).data?.status ?? 'off';
  return (
    <>
      {status === 'refused' && <RefusedMail />}
      <RowGroup title={t('settings.notifications.title')} note={t(`settings.mail.notes.${status}`)}>
        {ALSO_IN_APP.map((kind) => (
          <SwitchFor key={kind} kind={kind} />
        ))}
        {status !== 'off' && <Row label={t('settings.mail.title')} onPress={() => router.push('/settings/mail')} />}
      </RowGroup>
    </>
  );
}

export function OtherMailScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('settings.mail.title')} back="/settings">
      <RowGroup note={t('settings.mail.always')}>
        {NOTICE_SWITCHES.filter((kind) => !ALSO_IN_APP.includes(kind)).map((kind) => (
          <SwitchFor key={kind} kind={kind} />
        ))}
      </RowGroup>
    </Screen>
  );
}
