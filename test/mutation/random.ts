import { hash } from 'node:crypto';

export interface Random {
  /** From 0 to `count - 1`; 0 when `count` is 0. */
  pickIndex(count: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `key` always gives the same sequence. */
export function createRandom(key: string): Random {
  let drawCount = 0;
  function pickIndex(count: number): number {
    const fraction = hash('sha256', `${key}/${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
    return Math.floor(fraction * count);
  }
  return { pickIndex, pickItem: (items) => items[pickIndex(items.length)]! };
}
