/** Returns the next number in [0, 1). */
export type RandomGenerator = () => number;

/** Creates a deterministic generator: a Weyl sequence passed through the MurmurHash3 finalizer. */
export function createSeededRandom(seed: number): RandomGenerator {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer in [minimum, maximum]. */
export function getRandomInteger(getRandom: RandomGenerator, minimum: number, maximum: number): number {
  return minimum + Math.floor(getRandom() * (maximum - minimum + 1));
}
