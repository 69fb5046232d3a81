function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/**
 * Caches the latest result of the pure function `compute` for each first argument, for as long as that
 * object lives. Arguments compare by identity. Every caller receives the same result and must not modify it.
 */
export function memoizeByIdentity<
  Inputs extends [object, ...unknown[]],
  Result,
>(compute: (...inputs: Inputs) => Result): (...inputs: Inputs) => Result {
  const cache = new WeakMap<object, { inputs: Inputs; result: Result }>();

  return (...inputs) => {
    const entry = cache.get(inputs[0]);
    if (entry && hasSameItems(entry.inputs, inputs)) return entry.result;
    const result = compute(...inputs);
    cache.set(inputs[0], { inputs, result });
    return result;
  };
}
