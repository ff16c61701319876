import { signOut } from '@/auth';
import { useUnsentCount } from '@/features/chat';
import { useUnsentPhotoCount } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { ask } from '@/ui';

/** Always asks, since signing out wipes drafts and whatever is unsent, which exist nowhere else. */
export function useSignOut(): () => Promise<void> {
  const t = useTranslate();
  const count = useUnsentCount();
  const hasUnsentPhotos = useUnsentPhotoCount() > 0;
  return async () => {
    const hasUnsent = count > 0 || hasUnsentPhotos;
    const unsentTitle = count > 0 ? t('settings.unsent.title', { count }) : t('settings.unsent.photos');
    const isSure = await ask({
      title: hasUnsent ? unsentTitle : t('settings.signOut.title'),
      message: t(hasUnsent ? 'settings.unsent.message' : 'settings.signOut.message'),
      confirmLabel: t(hasUnsent ? 'settings.unsent.confirm' : 'settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.cancel'),
      destructive: hasUnsent,
    });
    if (isSure) await signOut();
  };
}
