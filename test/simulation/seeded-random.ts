import { createHash } from 'node:crypto';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Every choice in a run comes from here, so a seed reproduces the run. */
export function createSeededRandom(seed: number) {
  let block = Buffer.from(String(seed));
  let offset = Infinity;

  function nextInt(bound: number) {
    if (offset >= block.length) {
      block = createHash('shake256', { outputLength: 4096 }).update(block).digest();
      offset = 0;
    }
    offset += 4;
    return block.readUInt32LE(offset - 4) % bound;
  }
  const nextHex = (length: number) =>
    Array.from({ length }, () => nextInt(16).toString(16)).join('');

  return {
    nextInt,
    isOneIn: (odds: number) => nextInt(odds) === 0,
    pickItem: <Item>(items: readonly Item[]) => items[nextInt(items.length)],
    pickWeighted<Item>(choices: [weight: number, item: Item][]): Item {
      let remainder = nextInt(choices.reduce((sum, [weight]) => sum + weight, 0));
      return choices.find(([weight]) => (remainder -= weight) < 0)![1];
    },
    uuid: () => `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(12)}`,
    bytes: (length: number) => Uint8Array.from({ length }, () => nextInt(256)),
  };
}
