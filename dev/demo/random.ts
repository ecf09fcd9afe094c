import seedrandom from 'seedrandom';

export type Random = Readonly<{
  next: () => number;
  between: (min: number, max: number) => number;
  whole: (min: number, max: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}>;

export function createRandom(seed: string): Random {
  const next = seedrandom(seed);
  const between = (min: number, max: number): number => min + next() * (max - min);
  const whole = (min: number, max: number): number => Math.floor(between(min, max + 1));
  const pick = <Item>(items: readonly Item[]): Item => items[whole(0, items.length - 1)] as Item;
  return { next, between, whole, pick };
}
