import { safetyRoutes } from '@movematch/domain';
import { router, type Href } from 'expo-router';
import { eraseReads, resendingIfLost, useAction } from '@/api';
import { useTranslate } from '@/i18n';
import { useWhenInFront } from '@/lib';
import { ask, toast, toastProblem } from '@/ui';
import { openReport, type OtherMember } from './openReport';

interface BlockOptions {
  /** Where to go from the caller's screen. Not merely back, since the screen behind may be the chat that has closed. */
  leaveFor: Href;
  offersReport?: boolean;
  /** Runs whichever screen is open by then. */
  onBlocked?: () => void;
}

/** Asks, then blocks. */
export function useBlockMember({
  leaveFor,
  offersReport = true,
  onBlocked,
}: BlockOptions): (member: OtherMember) => Promise<void> {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const block = useAction(safetyRoutes.blockMember, { refreshes: ['matches', 'conversations', 'offers'] });

  return async (member) => {
    const name = member.firstName ?? t('safety.thisMember');
    const finish = (): void => {
      const report = { label: t('safety.report.action'), onPress: () => openReport(member) };
      toast(t('safety.block.done', { name }), offersReport ? report : undefined);
      onBlocked?.();
      eraseReads(member.id);
      whenInFront(() => router.dismissTo(leaveFor));
    };
    const sendOnce = (): Promise<unknown> => block.mutateAsync({ params: { id: member.id } });
    const send = (): Promise<void> => {
      // The question has closed, and nothing else on the screen shows that this is under way.
      toast(t('safety.block.sending', { name }));
      return resendingIfLost(sendOnce).then(finish, (failure: unknown) => toastProblem(failure, send));
    };

    const isSure = await ask({
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      destructive: true,
    });
    if (isSure) await send();
  };
}
