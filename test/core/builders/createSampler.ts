import { createSeededRandom, getRandomInteger } from '../../../src/core/random/seededRandom';

/** Draws parameters uniformly, and the same ones on every run. */
export function createSampler(seed: number) {
  const getRandom = createSeededRandom(seed);
  return {
    pickInteger: ({ minimum, maximum }) => getRandomInteger(getRandom, minimum, maximum),
    pickElement: (elements) => elements[getRandomInteger(getRandom, 0, elements.length - 1)],
  };
}
