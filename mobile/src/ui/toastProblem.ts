import type { Route } from '@movematch/domain';
import { toProblem, useAction } from '@/api';
import { i18n } from '@/i18n';
import { toastFailure } from './Toast';

/** A failure outside a form. One that may pass by itself gets a retry button. */
export function toastProblem(failure: unknown, retry: () => unknown): void {
  const { message, isTemporary } = toProblem(failure);
  toastFailure(message, isTemporary ? { label: i18n.t('common.retry'), onPress: retry } : undefined);
}

/** An action whose failure is shown that way. */
export function useToastedAction<R extends Route>(
  ...[route, options]: Parameters<typeof useAction<R>>
): ReturnType<typeof useAction<R>> {
  const action = useAction(route, {
    ...options,
    onError: (problem, input): void => toastProblem(problem, () => action.mutate(input)),
  });
  return action;
}
