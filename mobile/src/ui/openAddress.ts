import { openURL } from 'expo-linking';
import { i18n } from '@/i18n';
import { toastFailure } from './Toast';

/** Hands a link to another app. A tablet has no dialler and a phone may have no mail app, so a failure spells it out. */
export async function openAddress(url: string, address = url): Promise<void> {
  await openURL(url).catch(() => toastFailure(i18n.t('common.errors.cannotOpen', { address })));
}
