/** Returns a getter that calls `createValue` on first use only, which keeps indexing out of app launch. */
export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
