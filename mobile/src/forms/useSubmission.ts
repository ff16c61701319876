import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { get, useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Problem, toProblem } from '@/api';
import { i18n } from '@/i18n';
import { toastProblem } from '@/ui';
import { sendingDraft } from './drafts';

export interface Submission {
  submit: () => Promise<void>;
  isBusy: boolean;
  /** For a `ProblemBanner` beside the button. Causes that belong to a field are shown at that field. */
  problem: Problem | null;
}

/** Validates, sends, and puts the server's complaints beside their fields. What was typed always stays. */
export function useSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output> & { draftKey?: string },
  send: (values: Output) => Promise<unknown>,
): Submission {
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const attempt = async (values: Output): Promise<void> => {
    try {
      await sendingDraft(form.draftKey, () => send(values));
    } catch (failure) {
      // The member left while it was under way, and would otherwise take it as done.
      if (!isOpen.current) return toastProblem(failure, () => attempt(values));
      const problem = toProblem(failure);
      const shown = Object.entries(problem.fields).filter(([name]) => get(form.getValues(), name) !== undefined);
      if (shown.length === 0) throw problem;
      for (const [index, [name, message]] of shown.entries())
        form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 });
    }
  };
  const { mutate, isPending, error } = useMutation({ mutationFn: attempt });

  const { errors, submitCount } = useFormState({ control: form.control });
  const needsChecking = submitCount > 0 && Object.keys(errors).length > 0;
  return {
    submit: () => form.handleSubmit((values) => void (isPending || mutate(values)))(),
    isBusy: isPending,
    problem: needsChecking ? new Problem('invalid_input', i18n.t('common.errors.checkFields')) : error,
  };
}
