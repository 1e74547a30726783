import {
	mergeTimestamps,
	trackTimestamps,
	writeFields,
	type FieldTimestamps,
} from "../edits/field-timestamps";
import type { ShelfStatus } from "../shelf/schemas";

/** A shelf item as one member's own edits left it. It decides what that member gets back on leaving. */
export interface Contribution {
	status: ShelfStatus;
	/** The member removed the game. The contribution stays for their Undo. */
	removed: boolean;
	stamps: FieldTimestamps;
}

/** By profile id. */
export type Contributions = Record<string, Contribution>;

export function createContribution(status: ShelfStatus): Contribution {
	return { status, removed: false, stamps: {} };
}

/** Has its own timestamps, so an edit that loses to a housemate's on the item still applies here. */
export function changeContribution(
	contribution: Contribution,
	{ status, removed }: Partial<Contribution>,
	stamp: number,
): Contribution {
	const timestamps = trackTimestamps(contribution.stamps, stamp);
	return {
		...writeFields(contribution, { status, removed }, timestamps),
		stamps: timestamps.stamps,
	};
}

/** Owned beats wishlist. Undefined when every contribution is missing or removed. */
export function getContributedStatus(
	...contributions: (Contribution | undefined)[]
): ShelfStatus | undefined {
	const statuses = contributions.flatMap((contribution) =>
		contribution && !contribution.removed ? contribution.status : [],
	);
	return statuses.includes("owned") ? "owned" : statuses[0];
}

export function mergeContributions(
	target: Contributions,
	source: Contributions,
): Contributions {
	const merged = { ...target };
	for (const [profileId, contribution] of Object.entries(source)) {
		const status = getContributedStatus(target[profileId], contribution);
		merged[profileId] = {
			status: status ?? contribution.status,
			removed: !status,
			stamps: mergeTimestamps(target[profileId]?.stamps, contribution.stamps),
		};
	}
	return merged;
}

/** Replaces one member's contribution, or deletes it if `status` is null, and derives the item's status from the result. */
export function setContribution<
	Item extends { status: ShelfStatus; contributions: Contributions },
>(item: Item, profileId: string, status: ShelfStatus | null): Item {
	const { [profileId]: _replaced, ...contributions } = item.contributions;
	if (status) contributions[profileId] = createContribution(status);
	return {
		...item,
		contributions,
		status:
			getContributedStatus(...Object.values(contributions)) ?? item.status,
	};
}
