import { randomUUID } from "node:crypto";
import type { TrackedItem } from "@lidlift/core/household/tracked-items";
import type { ShelfRecord } from "@lidlift/core/shelf/shelf-records";
import type { Stamped, World } from "./world";

function toTrackedItem({
	value,
	stamps,
	contributions,
}: Stamped<ShelfRecord> & Pick<TrackedItem, "contributions">): TrackedItem {
	return { ...value, stamps, contributions };
}

export function readItems(world: World, shelfId: string) {
	return [...world.shelves.of(shelfId).values()].map(toTrackedItem);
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
