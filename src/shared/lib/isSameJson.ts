/** Compares the serialized values, so two objects must have their keys in the same order. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
