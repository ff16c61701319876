import { signOut } from '@/auth';
import { i18n } from '@/i18n';
import { outboxStore } from '@/storage';
import { ask } from '@/ui';

/** Signs out, asking first if that would lose messages that exist nowhere else. */
export async function confirmSignOut(): Promise<void> {
  const count = outboxStore.keys().length;
  const mayProceed =
    count === 0 ||
    (await ask({
      title: i18n.t('settings.unsent.title', { count }),
      message: i18n.t('settings.unsent.message'),
      confirmLabel: i18n.t('settings.unsent.confirm'),
      cancelLabel: i18n.t('settings.unsent.cancel'),
      destructive: true,
    }));
  if (mayProceed) await signOut();
}
