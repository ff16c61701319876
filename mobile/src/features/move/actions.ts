import { MOVE_HALVES, saleRoutes, type Move, type MoveHalfName, type Sale, type SaleStep } from '@movematch/domain';
import { keys, queryClient, refreshTopics, request, resendingIfLost, storeRead } from '@/api';
import { currentUser, updateUser } from '@/auth';
import { dropOnboardingDraft } from '@/features/profile';
import { i18n } from '@/i18n';
import { haptics, memberName } from '@/lib';
import { ask, useToastedTask, type Question } from '@/ui';

/** Shows a changed sale at once. Whatever else follows from it comes with the next read. */
export function storeSale(changed: Sale): void {
  queryClient.setQueryData<Move>(keys.single(saleRoutes.move), (move) => {
    const half = MOVE_HALVES.find((each) => move?.[each].sales.some(({ id }) => id === changed.id));
    if (!move || !half) return move;
    const sales = move[half].sales
      .map((sale) => (sale.id === changed.id ? changed : sale))
      .filter(({ status }) => status !== 'calledOff');
    return { ...move, [half]: { ...move[half], sales, calledOff: sales.length > 0 ? null : changed } };
  });
}

const storeMove = (move: Move): void => storeRead(saleRoutes.move, {}, move);

/** Something done on My move. The server makes each safe to repeat. */
export interface MoveTask {
  question?: Question;
  send: () => Promise<unknown>;
}

export const tasks = {
  tick: ({ id }: Sale, step: SaleStep): MoveTask => ({
    question:
      step === 'settled'
        ? {
            title: i18n.t('move.tracker.settleTitle'),
            message: i18n.t('move.tracker.settleMessage'),
            confirmLabel: i18n.t('move.tracker.settleConfirm'),
          }
        : undefined,
    send: () => request(saleRoutes.tickStep, { params: { id, step } }).then(storeSale).then(haptics.agreed),
  }),

  untick: ({ id }: Sale, step: SaleStep): MoveTask => ({
    question: {
      title: i18n.t('move.tracker.untickTitle', { step: i18n.t(`move.steps.${step}`) }),
      message: i18n.t('move.tracker.untickMessage'),
      confirmLabel: i18n.t('move.tracker.untickConfirm'),
    },
    send: () => request(saleRoutes.untickStep, { params: { id, step } }).then(storeSale),
  }),

  choose: ({ id, other }: Sale): MoveTask => ({
    question: {
      title: i18n.t('move.sale.keepTitle', { name: memberName(other) }),
      message: i18n.t('move.sale.keepMessage'),
      confirmLabel: i18n.t('move.sale.keepConfirm'),
    },
    send: () => request(saleRoutes.choose, { params: { id } }),
  }),

  markDoneElsewhere: (half: MoveHalfName): MoveTask => ({
    question: {
      title: i18n.t(`move.elsewhere.${half}.title`),
      message: i18n.t(`move.elsewhere.${half}.message`),
      confirmLabel: i18n.t('move.elsewhere.confirm'),
    },
    send: () => request(saleRoutes.markDoneElsewhere, { params: { half } }).then(storeMove),
  }),

  unmarkDoneElsewhere: (half: MoveHalfName): MoveTask => ({
    send: () => request(saleRoutes.unmarkDoneElsewhere, { params: { half } }).then(storeMove),
  }),

  finish: (): MoveTask => ({
    question: {
      title: i18n.t('move.next.finish.askTitle'),
      message: i18n.t('move.next.finish.askMessage'),
      confirmLabel: i18n.t('move.next.finish.askConfirm'),
    },
    send: () => request(saleRoutes.finishMove).then(storeMove).then(haptics.agreed),
  }),

  startNewMove: (): MoveTask => ({
    question: {
      title: i18n.t('move.next.startAgain.askTitle'),
      message: i18n.t('move.next.startAgain.askMessage'),
      confirmLabel: i18n.t('move.next.startAgain.askConfirm'),
    },
    async send() {
      dropOnboardingDraft();
      await request(saleRoutes.startNewMove);
      const user = currentUser.get();
      if (user) updateUser({ ...user, hasProfile: false });
      void refreshTopics('profile', 'matches');
    },
  }),
};

/** Asks the task's question, if it has one, and sends it, once more if its reply is lost. A failure is a toast. */
export function useMoveTask(): { run: (task: MoveTask) => Promise<void>; isBusy: boolean } {
  const { run, isBusy } = useToastedTask((task: MoveTask) => {
    const send = (): Promise<true> => task.send().then(() => true);
    return resendingIfLost(send).finally(() => void refreshTopics('sales'));
  });
  const askThenRun = async (task: MoveTask): Promise<void> => {
    if (!isBusy && (!task.question || (await ask(task.question)))) run(task);
  };
  return { run: askThenRun, isBusy };
}
