import { createHash } from 'node:crypto';

/** A seeded source of random values: the same seed gives the same sequence. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number | string) {}

  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number {
    return (
      createHash('sha1').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() /
      2 ** 32
    );
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('pickItem requires at least one item');
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }
}
