/** Chance with a fixed seed, so that the sample company is much the same on every start. */
export function seededRandom(seed: number) {
  let state = seed;
  const next = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  return {
    chance: (odds: number) => next() < odds,
    between: (low: number, high: number) => low + next() * (high - low),
    /** A `bias` above 1 favours the start of the list. */
    pick<T>(items: readonly T[], bias = 1): T {
      const item = items[Math.floor(next() ** bias * items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
  };
}

export type Random = ReturnType<typeof seededRandom>;
