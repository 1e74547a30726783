import { randomUUID } from "node:crypto";
import type { TrackedItem } from "@lidlift/core/household/tracked-items";
import type { World } from "./world";

export function readItems(world: World, shelfId: string) {
	return [...world.shelves.of(shelfId).values()].map(
		({ value, stamps, contributions }) => ({ ...value, stamps, contributions }),
	);
}

export function writeItems(
	world: World,
	shelfId: string,
	items: TrackedItem[],
) {
	const shelf = world.shelves.of(shelfId);
	for (const { stamps, contributions, ...value } of items) {
		const id = shelf.get(value.gameId)?.id ?? randomUUID();
		shelf.set(value.gameId, { id, value, stamps, contributions });
	}
}
