import { accountRoutes, notificationSettingsSchema, type NotificationSettings } from '@movematch/domain';
import type { ReactNode } from 'react';
import { updateUser, useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { RowGroup, SwitchRow, useToastedAction } from '@/ui';

/** Moves at once, and moves back with a reason if the server could not keep the change. */
function NoticeSwitch({ kind }: { kind: keyof NotificationSettings }): ReactNode {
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

export function NotificationRows(): ReactNode {
  const t = useTranslate();
  return (
    <RowGroup title={t('settings.notifications.title')} note={t('settings.notifications.note')}>
      {notificationSettingsSchema.keyof().options.map((kind) => (
        <NoticeSwitch key={kind} kind={kind} />
      ))}
    </RowGroup>
  );
}
