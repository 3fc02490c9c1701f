import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export class SeededRandom {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  nextInt(exclusiveMax: number): number {
    return uniformInt(this.generator, 0, exclusiveMax - 1);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInt(items.length)];
  }

  nextDigits(count: number): string {
    return String(this.nextInt(10 ** count)).padStart(count, '0');
  }

  nextUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.nextInt(16).toString(16),
    );
  }
}
