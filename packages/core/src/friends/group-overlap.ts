/** A region is one of these, or the id of the only owner. */
export const EVERYONE_REGION = "everyone";
export const SEVERAL_REGION = "several";

interface Owned {
	ownerIds: readonly string[];
}

function getGroupRegion({ ownerIds }: Owned, shelfCount: number): string {
	const [firstOwnerId] = ownerIds;
	if (firstOwnerId && ownerIds.length === 1) return firstOwnerId;
	return ownerIds.length === shelfCount ? EVERYONE_REGION : SEVERAL_REGION;
}

export function selectGroupRegion<Item extends Owned>(
	items: readonly Item[],
	region: string,
	shelfCount: number,
): Item[] {
	return items.filter((item) => getGroupRegion(item, shelfCount) === region);
}
