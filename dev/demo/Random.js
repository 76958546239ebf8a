import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** A random sequence that is the same for the same `seedParts`. */
export class Random {
  constructor(...seedParts) {
    this.generator = xoroshiro128plus(createHash('sha1').update(seedParts.join(':')).digest().readInt32BE());
  }

  /** Both bounds are inclusive. */
  nextInteger(min, max) {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  nextBoolean(percentTrue) {
    return this.nextInteger(1, 100) <= percentTrue;
  }

  pickOne(items) {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** Returns `count` of `items`, in their original order. */
  pickMany(items, count) {
    const picked = [...items];
    while (picked.length > count) picked.splice(this.nextInteger(0, picked.length - 1), 1);
    return picked;
  }
}
