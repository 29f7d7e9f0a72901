/** Caches `compute` per argument object. Valid only for arguments that are never mutated. */
export function memoizeByReference<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    const cachedResult = cache.get(argument);
    if (cachedResult) return cachedResult;
    const result = compute(argument);
    cache.set(argument, result);
    return result;
  };
}
