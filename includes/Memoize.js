/** Remembers the results of a pure function of one value. */
export function memoize(compute) {
  const results = new Map();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
