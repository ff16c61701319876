import { displayName } from '@movematch/domain';
import { i18n } from '@/i18n';

/** "Margaret T.", or "Former member" for someone who has left. */
export function memberName(member: Parameters<typeof displayName>[0] | null | undefined): string {
  return member ? displayName(member) : i18n.t('common.formerMember');
}
