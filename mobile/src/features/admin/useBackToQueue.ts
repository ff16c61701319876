import { router, type Href } from 'expo-router';
import type { Problem } from '@/api';
import { useWhenInFront } from '@/lib';
import { toast, toastFailure } from '@/ui';

/** What follows a decision. When a colleague's came first the buttons vanish, so a toast has to say why. */
export function useBackToQueue(
  queue: Href,
  confirmation: string,
): { onSuccess: () => void; onError: (problem: Problem) => void } {
  const whenInFront = useWhenInFront();
  return {
    onSuccess() {
      toast(confirmation);
      whenInFront(() => router.dismissTo(queue));
    },
    onError(problem) {
      if (problem.code === 'already_decided') toastFailure(problem.message);
    },
  };
}
