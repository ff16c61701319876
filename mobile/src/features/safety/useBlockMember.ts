import { safetyRoutes } from '@movematch/domain';
import { useTranslation } from 'react-i18next';
import { toProblem, useAction } from '@/api';
import { ask, toast } from '@/ui';
import { openReport, type OtherMember } from './openReport';

/** Asks, then blocks. Resolves true once the member is blocked, when the caller should leave their screen. */
export function useBlockMember({ offersReport = true } = {}): (member: OtherMember) => Promise<boolean> {
  const { t } = useTranslation();
  const block = useAction(safetyRoutes.blockMember, { refreshes: ['matches', 'conversations', 'offers'] });

  return async (member) => {
    const name = member.firstName ?? t('safety.thisMember');
    const isSure = await ask({
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      destructive: true,
    });
    if (!isSure) return false;
    try {
      await block.mutateAsync({ params: { id: member.id } });
    } catch (error) {
      toast(toProblem(error).message);
      return false;
    }
    const report = { label: t('safety.report.action'), onPress: () => openReport(member) };
    toast(t('safety.block.done', { name }), offersReport ? report : undefined);
    return true;
  };
}
