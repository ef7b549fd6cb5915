import seedrandom from 'seedrandom';

/** Creates a reproducible source of random values from `seed`. */
export const createRandom = (seed) => {
  const getFloat = seedrandom(String(seed));
  /** Returns an integer from `min` to `max`, both included. */
  const getInteger = (min, max) => min + Math.floor(getFloat() * (max - min + 1));
  return {
    getFloat,
    getInteger,
    getBoolean: (probability = 0.5) => getFloat() < probability,
    pickOne: (values) => values[getInteger(0, values.length - 1)],
    pickMany: (values, count) =>
      values
        .map((value) => ({ value, rank: getFloat() }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, count)
        .map(({ value }) => value),
  };
};
