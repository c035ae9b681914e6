import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof seededDice>;

/** Every choice of a run comes from here, so a seed repeats it. */
export function seededDice(seed: number) {
  const pool = createHash('shake256', { outputLength: 1 << 16 })
    .update(String(seed))
    .digest();
  let used = 0;
  const below = (bound: number) => {
    used = (used + 4) % pool.length;
    return pool.readUInt32LE(used) % bound;
  };
  const hex = (length: number) => Array.from({ length }, () => below(16).toString(16)).join('');

  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    weighted<Item>(choices: [weight: number, item: Item][]): Item {
      let roll = below(choices.reduce((sum, [weight]) => sum + weight, 0));
      return choices.find(([weight]) => (roll -= weight) < 0)![1];
    },
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
    bytes: (length: number) => Uint8Array.from({ length }, () => below(256)),
  };
}
