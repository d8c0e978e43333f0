import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded chance. */
export function diceOf(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (min, max) => uniformInt(generator, min, max);
  const hex = (length) => Array.from({ length }, () => between(0, 15).toString(16)).join('');
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    oneOf: (options) => (options.length > 0 ? options[between(0, options.length - 1)] : undefined),
    /** One of the names, each as likely as its weight. */
    weighted(weights) {
      return this.oneOf(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
    },
    uuid: () => [8, 4, 4, 4, 12].map(hex).join('-'),
  };
}
