/** A copy of `items` with `item` removed if present, and otherwise appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
	return items.includes(item)
		? items.filter((other) => other !== item)
		: [...items, item];
}
