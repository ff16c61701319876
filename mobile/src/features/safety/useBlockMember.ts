import { safetyRoutes } from '@movematch/domain';
import { useAction } from '@/api';
import { useTranslate } from '@/i18n';
import { useWhenInFront } from '@/lib';
import { ask, toast, toastProblem } from '@/ui';
import { openReport, type OtherMember } from './openReport';

interface BlockOptions {
  offersReport?: boolean;
  /** Runs whichever screen is open by then. */
  onBlocked?: () => void;
}

/** Asks, then blocks. Resolves true once the member is blocked and the caller's screen is in front, to be left. */
export function useBlockMember({ offersReport = true, onBlocked }: BlockOptions = {}): (
  member: OtherMember,
) => Promise<boolean> {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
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
    // After a failure, this goes on only if the member tries again.
    await new Promise((resolve) => {
      const send = (): Promise<void> =>
        block
          .mutateAsync({ params: { id: member.id } })
          .then(resolve, (failure: unknown) => toastProblem(failure, send));
      void send();
    });
    const report = { label: t('safety.report.action'), onPress: () => openReport(member) };
    toast(t('safety.block.done', { name }), offersReport ? report : undefined);
    onBlocked?.();
    return new Promise((resolve) => whenInFront(() => resolve(true)));
  };
}
