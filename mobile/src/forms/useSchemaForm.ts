import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { draftStore } from '@/storage';
import { readDraft, saveDraft } from './drafts';
import { editsTo, mergeEdits, withEdits } from './edits';

export interface ReopenedDraft {
  isUnanswered: boolean;
  discard: () => void;
}

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  draftKey: string | undefined;
  /** Set while the form shows what was typed on an earlier visit. For `DraftNotice`. */
  reopenedDraft: ReopenedDraft | undefined;
  /** What to save: the newest stored values, with only this form's edits made to them. */
  mergedInto: (newest: unknown) => Input;
  /** Gives a top-level field a starting value that arrived late. It is no edit, and never replaces what was typed. */
  prefill: <Name extends Path<Input>>(name: Name, value: PathValue<Input, Name>) => void;
}

/**
 * A form checked by the same schema as the server uses. With a `draftKey` its edits are saved on every change and it
 * reopens with them, until `draftStore.remove(draftKey)`. Never give one to a form that holds a password or ID details.
 * A schema that has to be built comes as a function, so that drawing the form does not build it.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input> | ((values: Input) => z.ZodType<Output, Input>),
  defaults: DefaultValues<NoInfer<Input>>,
  draftKey?: string,
): SchemaForm<Input, Output> {
  const opened = useRef(defaults);
  const [draft, setDraft] = useState(() => (draftKey ? readDraft(draftKey) : undefined));
  const [edits] = useState(() => editsTo(defaults, draft?.edits));
  const form = useForm<Input, unknown, Output>({
    resolver: (values, ...rest) => zodResolver(typeof schema === 'function' ? schema(values) : schema)(values, ...rest),
    defaultValues: withEdits(defaults, edits),
    mode: 'onTouched',
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    const save = ({ values }: { values: Input }): void => saveDraft(draftKey, editsTo(opened.current, values));
    return subscribe({ formState: { values: true }, callback: save });
  }, [subscribe, draftKey]);

  const discard = (): void => {
    form.reset(opened.current, { keepFieldsRef: true });
    if (draftKey) draftStore.remove(draftKey);
    setDraft(undefined);
  };
  return {
    ...form,
    draftKey,
    reopenedDraft: draft && edits ? { isUnanswered: draft.isUnanswered, discard } : undefined,
    mergedInto: (newest) => mergeEdits(opened.current, form.getValues(), newest),
    prefill(name, value) {
      opened.current = { ...opened.current, [name]: value };
      if (!form.getValues(name)) form.setValue(name, value);
    },
  };
}
