/* eslint-disable no-bitwise */

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
  return (twice ^ (twice >>> 15)) >>> 0;
}

/** The same seed, topic and day always give the same run of numbers. */
export class Dice {
  private state: number;

  constructor(seed: number, topic: string, day: number) {
    let state = scramble(scramble(seed) + day);
    for (let index = 0; index < topic.length; index++) {
      state = Math.imul(state ^ topic.charCodeAt(index), 0x01000193);
    }
    this.state = scramble(state);
  }

  between(low: number, high: number): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    return low + (scramble(this.state) / 2 ** 32) * (high - low);
  }

  /** Both ends are included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  /** Bell-shaped, and never more than three deviations out. */
  around(mean: number, deviation: number): number {
    const bell =
      this.between(-1, 1) + this.between(-1, 1) + this.between(-1, 1);
    return mean + bell * deviation;
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.whole(0, items.length - 1)];
  }
}
