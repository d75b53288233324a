import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {v4 as createUuidFromBytes} from 'uuid';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first values of two close seeds are correlated.
  generator.jump();
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    getInteger,
    /** From 0 up to, and without, `count`. */
    getIndex: (count: number) => getInteger(0, count - 1),
    hasChance: (percent: number) => getInteger(1, 1000) <= percent * 10,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)],
    createUuid: () =>
      createUuidFromBytes({random: Uint8Array.from({length: 16}, () => getInteger(0, 255))}),
  };
}
