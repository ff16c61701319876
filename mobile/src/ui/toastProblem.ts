import type { Route } from '@movematch/domain';
import { useMutation } from '@tanstack/react-query';
import { NoReply, toProblem, useAction } from '@/api';
import { i18n } from '@/i18n';
import { toastFailure } from './Toast';

/** A failure outside a form. One that may pass by itself gets a retry button. */
export function toastProblem(failure: unknown, retry: () => unknown): void {
  const { code, message, isTemporary } = toProblem(failure);
  // The welcome screen says so, and by now the reader may be the next member.
  if (code === 'session_ended') return;
  toastFailure(message, isTemporary ? { label: i18n.t('common.retry'), onPress: retry } : undefined);
}

/** An action whose failure is shown that way. One that is safe to repeat is first sent once more if its reply is lost. */
export function useToastedAction<R extends Route>(
  route: R,
  options?: Omit<NonNullable<Parameters<typeof useAction<R>>[1]>, 'onError'>,
): ReturnType<typeof useAction<R>> {
  const isSafeToRepeat = route.method === 'PUT' || route.method === 'DELETE';
  const action = useAction(route, {
    retry: (failures, problem) => isSafeToRepeat && failures === 0 && problem instanceof NoReply,
    retryDelay: 0,
    ...options,
    onError: (problem, input): void => toastProblem(problem, () => action.mutate(input)),
  });
  return action;
}

export interface Task<Input> {
  run: (input: Input) => void;
  isBusy: boolean;
}

/** The same for a task of several steps. It ignores taps while it runs, and a failure becomes a toast. */
export function useToastedTask<Input = void>(task: (input: Input) => Promise<unknown>): Task<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: task,
    onError: (failure, input): void => toastProblem(failure, () => mutate(input)),
  });
  return { run: (input) => void (isPending || mutate(input)), isBusy: isPending };
}
