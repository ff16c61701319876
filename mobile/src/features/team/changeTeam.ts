import { useNavigation } from 'expo-router/react-navigation';
import { refreshTopics, resendingIfLost, toProblem } from '@/api';
import { useTranslate } from '@/i18n';
import { untilDoneOrOffline } from '@/lib';
import { ask, toastFailure } from '@/ui';

/**
 * Sends a change, once more if its reply is lost, and waits until the screens behind show it. A refusal often means
 * that they were out of date.
 */
export async function changeTeam<Result>(send: () => Promise<Result>): Promise<Result> {
  const refresh = (): Promise<void> => refreshTopics('team', 'admin');
  const result = await resendingIfLost(send).catch((failure: unknown) => {
    void refresh();
    throw failure;
  });
  await untilDoneOrOffline(refresh());
  return result;
}

type SwitchingCall = (switchConfirmed: boolean) => Promise<unknown>;

/**
 * Makes a call that may switch between one's own agent and a search. The server, not the screen, knows whether it
 * does, so the member is asked even when the other choice was made on another device. False means nothing changed.
 */
export function useConfirmedSwitch(question: 'toFind' | 'toOwn'): (send: SwitchingCall) => Promise<boolean> {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = async (): Promise<boolean> => {
    const wording = t(`team.agent.${question}`, { returnObjects: true });
    const shared = question === 'toFind' ? `\n\n${t('team.whatIsShared')}` : '';
    if (navigation.isFocused()) return ask({ ...wording, message: wording.message + shared });
    // Over another screen, the question could take a tap that was meant for something else.
    toastFailure(t('team.agent.unconfirmed'));
    return false;
  };
  return async (send) => {
    try {
      await changeTeam(() => send(false));
    } catch (failure) {
      if (toProblem(failure).code !== 'switch_unconfirmed') throw failure;
      if (!(await confirm())) return false;
      await changeTeam(() => send(true));
    }
    return true;
  };
}
