import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useWhenInFront } from '@/lib';
import { ask, type Question } from '@/ui';

/** For a form that keeps no draft. */
export function useAskBeforeLeaving(hasUnsentWork: boolean, question: Question): void {
  const navigation = useNavigation();
  const whenInFront = useWhenInFront();
  usePreventRemove(hasUnsentWork, async ({ data }) => {
    // A save that was under way may have closed the screen behind the question.
    if (await ask({ ...question, destructive: true })) whenInFront(() => navigation.dispatch(data.action));
  });
}
