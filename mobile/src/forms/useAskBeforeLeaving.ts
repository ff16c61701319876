import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { NoReply } from '@/api';
import { i18n } from '@/i18n';
import { useWhenInFront } from '@/lib';
import { ask, type Question } from '@/ui';
import type { Submission } from './useSubmission';

/** Nothing that has been sent can be discarded, so the offer to do so is made only when nothing has. */
function questionFor({ isBusy, problem }: Submission, discard: Question): Question {
  if (isBusy) return i18n.t('forms.stillSending', { returnObjects: true });
  if (problem instanceof NoReply) return i18n.t('forms.unanswered', { returnObjects: true });
  return { ...discard, destructive: true };
}

/** For a form that keeps no draft. */
export function useAskBeforeLeaving(hasUnsentWork: boolean, submission: Submission, discard: Question): void {
  const navigation = useNavigation();
  const whenInFront = useWhenInFront();
  usePreventRemove(hasUnsentWork, async ({ data }) => {
    // A save that was under way may have closed the screen behind the question.
    if (await ask(questionFor(submission, discard))) whenInFront(() => navigation.dispatch(data.action));
  });
}
