/** Returns a function that calls `compute` on first use and then returns the same value. */
export function memoizeValue<Value>(compute: () => Value): () => Value {
  let cache: { value: Value } | null = null;
  return () => (cache ??= { value: compute() }).value;
}

/** Returns a function that calls `compute` once for each immutable `input`, compared by identity. */
export function memoizeByIdentity<Input extends object, Value extends object>(
  compute: (input: Input) => Value,
): (input: Input) => Value {
  const cache = new WeakMap<Input, Value>();
  return (input) => {
    const value = cache.get(input) ?? compute(input);
    cache.set(input, value);
    return value;
  };
}
