function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeField(base: unknown, local: unknown, remote: unknown): unknown {
  if (isEqual(local, base)) return remote;
  if (!Array.isArray(base) || !Array.isArray(local) || !Array.isArray(remote)) return local;
  const knownItems = [...base, ...local];
  return [...local, ...remote.filter((item) => !knownItems.some((known) => isEqual(known, item)))];
}

/**
 * A three-way merge of form values by field. Where both sides changed a field, `local` wins, and an
 * array also gets the items that `remote` added or changed, at its end.
 */
export function mergeValues<Values extends Record<string, unknown>>(
  base: Values,
  local: Values,
  remote: Values,
): Values {
  const entries = Object.keys(remote).map((name) => [
    name,
    mergeField(base[name], local[name], remote[name]),
  ]);
  return Object.fromEntries(entries);
}
