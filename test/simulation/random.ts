export type Random = ReturnType<typeof createRandom>;

/** A seeded linear congruential generator. Only its high bits are used. */
export function createRandom(seed: number) {
  let state = (seed * 2_654_435_761) % 2 ** 32;

  function nextFraction(): number {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  }

  const nextInteger = (limit: number) => Math.floor(nextFraction() * limit);

  return {
    /** From 0 up to, and without, `limit`. */
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item => items[nextInteger(items.length)],
  };
}
