import { useTranslation } from 'react-i18next';
import { signOut } from '@/auth';
import { useUnsentCount } from '@/features/chat';
import { ask } from '@/ui';

/** Signs out, asking first if that would lose messages that exist nowhere else. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return async () => {
    const mayProceed =
      count === 0 ||
      (await ask({
        title: t('settings.unsent.title', { count }),
        message: t('settings.unsent.message'),
        confirmLabel: t('settings.unsent.confirm'),
        cancelLabel: t('settings.unsent.cancel'),
        destructive: true,
      }));
    if (mayProceed) await signOut();
  };
}
