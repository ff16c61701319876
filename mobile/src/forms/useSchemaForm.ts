import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { draftStore } from '@/storage';
import { editsTo, mergeEdits, withEdits } from './edits';

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  /** Set while the form shows what was typed on an earlier visit and never sent. For `DraftNotice`. */
  discardDraft: (() => void) | undefined;
  /** What to save: the newest stored values, with only this form's edits made to them. */
  mergedInto: (newest: unknown) => Input;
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
  const [opened] = useState(defaults);
  const [draft, setDraft] = useState(() => (draftKey ? editsTo(opened, draftStore.read(draftKey)) : undefined));
  const form = useForm<Input, unknown, Output>({
    resolver: (values, ...rest) => zodResolver(typeof schema === 'function' ? schema(values) : schema)(values, ...rest),
    defaultValues: withEdits(opened, draft),
    mode: 'onTouched',
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    const save = ({ values }: { values: Input }): void => {
      const edits = editsTo(opened, values);
      if (edits) draftStore.write(draftKey, edits);
      else draftStore.remove(draftKey);
    };
    return subscribe({ formState: { values: true }, callback: save });
  }, [subscribe, draftKey, opened]);

  const discardDraft = (): void => {
    form.reset(opened, { keepFieldsRef: true });
    if (draftKey) draftStore.remove(draftKey);
    setDraft(undefined);
  };
  return {
    ...form,
    discardDraft: draft ? discardDraft : undefined,
    mergedInto: (newest) => mergeEdits(opened, form.getValues(), newest),
  };
}
