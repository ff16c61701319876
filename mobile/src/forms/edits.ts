import { dequal } from 'dequal/lite';

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => value instanceof Object && !Array.isArray(value);
const holds = (list: unknown[], item: unknown): boolean => list.some((other) => dequal(other, item));

/** Only the fields that differ from what the form opened with. Undefined when none does. */
export function editsTo(opened: unknown, typed: unknown): unknown {
  if (!hasFields(opened) || !hasFields(typed)) return dequal(opened, typed) ? undefined : typed;
  const edits = Object.entries(typed)
    .map(([name, value]) => [name, editsTo(opened[name], value)])
    .filter(([, edit]) => edit !== undefined);
  return edits.length > 0 ? Object.fromEntries(edits) : undefined;
}

/** The reverse of `editsTo`. */
export function withEdits<Values>(values: Values, edits: unknown): Values {
  if (!hasFields(values) || !hasFields(edits)) return edits === undefined ? values : (edits as Values);
  const edited = Object.entries(edits).map(([name, edit]) => [name, withEdits(values[name], edit)]);
  return { ...values, ...Object.fromEntries(edited) };
}

/** Makes this form's edits to the newest copy, so that what another device changed meanwhile stays. Lists are sets. */
export function mergeEdits<Values>(opened: unknown, typed: Values, newest: unknown): Values {
  if (Array.isArray(opened) && Array.isArray(typed) && Array.isArray(newest)) {
    const kept = newest.filter((item) => holds(typed, item) || !holds(opened, item));
    return [...kept, ...typed.filter((item) => !holds(opened, item) && !holds(kept, item))] as Values;
  }
  if (!hasFields(opened) || !hasFields(typed) || !hasFields(newest))
    return dequal(opened, typed) ? (newest as Values) : typed;
  const merged = Object.entries(typed).map(([name, value]) => [name, mergeEdits(opened[name], value, newest[name])]);
  return { ...newest, ...Object.fromEntries(merged) };
}
