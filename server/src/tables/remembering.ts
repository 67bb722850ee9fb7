const CAPACITY = 50_000;

/** Codes, names and dates repeat down a table and from push to push, so each is worked out once. */
export function remembering<K, T>(work: (given: K) => T): (given: K) => T {
  const known = new Map<K, T>();
  return (given) => {
    const found = known.get(given);
    if (found !== undefined) return found;
    const value = work(given);
    if (known.size >= CAPACITY) known.clear();
    known.set(given, value);
    return value;
  };
}
