/** Calls `compute` once for each first argument. */
export function remembering(compute) {
  const results = new Map();
  return (key, ...rest) => {
    if (!results.has(key)) results.set(key, compute(key, ...rest));
    return results.get(key);
  };
}
