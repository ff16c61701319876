/** Puts off building a value until it is first needed, so that loading this module costs nothing. */
export function once<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
