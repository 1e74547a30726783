import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export interface Dice {
	between(min: number, max: number): number;
	chance(percent: number): boolean;
	/** Early items come up more often, as favorites do. */
	favor<Item>(items: readonly Item[]): Item;
}

/** The same seed rolls the same numbers, so the sample accounts look alike on every machine. */
export function createDice(seed: number): Dice {
	const generator = xoroshiro128plus(seed);
	const between = (min: number, max: number): number =>
		unsafeUniformIntDistribution(min, max, generator);
	return {
		between,
		chance: (percent) => between(1, 100) <= percent,
		favor<Item>(items: readonly Item[]) {
			const last = items.length - 1;
			return items[Math.min(between(0, last), between(0, last))] as Item;
		},
	};
}
