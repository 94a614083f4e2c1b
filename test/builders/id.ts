let idCount = 0;

/** Returns a UUID that no earlier call returned. */
export function buildId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}
