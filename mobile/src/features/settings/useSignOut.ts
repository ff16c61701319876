import { signOut } from '@/auth';
import { useUnsentCount } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { ask } from '@/ui';

/** Always asks, since signing out wipes drafts and unsent messages, which exist nowhere else. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const count = useUnsentCount();
  return async () => {
    const hasUnsent = count > 0;
    const isSure = await ask({
      title: hasUnsent ? t('settings.unsent.title', { count }) : t('settings.signOut.title'),
      message: t(hasUnsent ? 'settings.unsent.message' : 'settings.signOut.message'),
      confirmLabel: t(hasUnsent ? 'settings.unsent.confirm' : 'settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.cancel'),
      destructive: hasUnsent,
    });
    if (isSure) await signOut();
  };
}
