import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Problem, toProblem } from '@/api';
import { i18n } from '@/i18n';
import { draftStore } from '@/storage';

/**
 * A form checked by the same schema as the server uses. With a `draftKey` it is saved on every change and reopens
 * as it was left, until `draftStore.remove(draftKey)`. Never give one to a form that holds a password or ID details.
 * A schema that has to be built comes as a function, so that drawing the form does not build it.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input> | (() => z.ZodType<Output, Input>),
  defaults: DefaultValues<NoInfer<Input>>,
  draftKey?: string,
): UseFormReturn<Input, unknown, Output> {
  const draft = draftKey ? draftStore.read<Input>(draftKey) : undefined;
  const form = useForm<Input, unknown, Output>({
    resolver: (...check) => zodResolver(typeof schema === 'function' ? schema() : schema)(...check),
    defaultValues: { ...defaults, ...draft },
    mode: 'onTouched',
  });
  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({ formState: { values: true }, callback: ({ values }) => draftStore.write(draftKey, values) });
  }, [subscribe, draftKey]);
  return form;
}

export interface Submission {
  submit: () => Promise<void>;
  isBusy: boolean;
  /** For a `ProblemBanner` beside the button. Causes that belong to a field are shown at that field. */
  problem: Problem | null;
}

/** Validates, sends, and puts the server's complaints beside their fields. What was typed always stays. */
export function useSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submission {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (values: Output) => {
      try {
        await send(values);
      } catch (failure) {
        const problem = toProblem(failure);
        const shown = Object.entries(problem.fields).filter(([name]) => get(form.getValues(), name) !== undefined);
        for (const [name, message] of shown) form.setError(name as Path<Input>, { message }, { shouldFocus: true });
        if (shown.length === 0) throw problem;
      }
    },
  });
  const { errors, submitCount } = form.formState;
  // The field at fault may have scrolled out of sight.
  const needsChecking = submitCount > 0 && Object.keys(errors).length > 0;
  return {
    submit: () => form.handleSubmit((values) => void (isPending || mutate(values)))(),
    isBusy: isPending,
    problem: needsChecking ? new Problem('invalid_input', i18n.t('common.errors.checkFields')) : error,
  };
}
