/** Returns a function that calls `bindFunction` once, at its own first call. */
export function bindLazily<Arguments extends unknown[], Result>(
  bindFunction: () => (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  let nativeFunction: ((...values: Arguments) => Result) | undefined;
  return (...values) => {
    nativeFunction ??= bindFunction();
    return nativeFunction(...values);
  };
}
