import { i18n } from '@/i18n';
import { openDeviceSettings } from '@/lib';
import { ask } from '@/ui';

/** After a denial, only the system's Settings can grant the permission. */
export async function offerDeviceSettings(permission: 'photos' | 'camera'): Promise<void> {
  const wantsSettings = await ask({
    title: i18n.t(`common.permission.${permission}.title`),
    message: i18n.t(`common.permission.${permission}.message`),
    confirmLabel: i18n.t('common.permission.openSettings'),
    cancelLabel: i18n.t('common.permission.notNow'),
  });
  if (wantsSettings) await openDeviceSettings?.();
}
