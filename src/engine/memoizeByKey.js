/** Returns a function that calls `computeValue` once for each key, and keeps the results while it lives. */
export function memoizeByKey(computeValue) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, computeValue(key));
    return results.get(key);
  };
}
