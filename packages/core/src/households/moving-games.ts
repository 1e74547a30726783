import { mergeStamps, type Stamps } from "../records/ledger";
import {
	contributorsAfter,
	mergeItemStamps,
	mergeShelfRecords,
	type ShelfRecord,
} from "../records/shelf-records";

/** A shelf item as a server keeps it. */
export interface KeptItem extends ShelfRecord {
	contributorIds: string[];
	withdrawnBy: string | null;
	stamps: Stamps;
}

interface Move {
	profileId: string;
	/** Both shelves include their removed items. */
	personal: readonly KeptItem[];
	shared: readonly KeptItem[];
}

interface Departure {
	broughtGames: boolean;
	isLast: boolean;
	/** In Unix milliseconds. */
	leftAt: number;
}

function byGame(items: readonly KeptItem[]): Map<string, KeptItem> {
	return new Map(items.map((item) => [item.gameId, item]));
}

/** The items to write to the shared shelf when a person brings their games. */
export function gamesBrought({
	profileId,
	personal,
	shared,
}: Move): KeptItem[] {
	const present = byGame(shared);
	return personal
		.filter((own) => !own.removed)
		.map((own) => {
			const theirs = present.get(own.gameId);
			const brought = { ...own, addedBy: profileId };
			return {
				...(theirs ? mergeShelfRecords(theirs, brought) : brought),
				contributorIds: contributorsAfter(
					theirs?.contributorIds ?? [],
					profileId,
					"added",
				),
				withdrawnBy: null,
				stamps: mergeStamps(theirs?.stamps, own.stamps),
			};
		});
}

/** The items to write to a person's own shelf when they leave. */
export function gamesTakenHome(
	{ profileId, personal, shared }: Move,
	{ broughtGames, isLast, leftAt }: Departure,
): KeptItem[] {
	const hidden = byGame(personal);
	return shared.flatMap((item) => {
		const own = hidden.get(item.gameId);
		const stamps = mergeStamps(own?.stamps, item.stamps);
		const isTheirs =
			item.contributorIds.includes(profileId) || (isLast && !item.removed);
		// Brought, yet no longer theirs: they removed it themselves.
		if (!isTheirs)
			return own && broughtGames ? { ...own, removed: true, stamps } : [];

		const returned = { ...item, removed: false };
		const keptAside = broughtGames ? undefined : own;
		return {
			...(keptAside ? mergeShelfRecords(keptAside, returned) : returned),
			addedBy: profileId,
			contributorIds: [profileId],
			withdrawnBy: null,
			stamps: keptAside ? mergeItemStamps(keptAside, returned, leftAt) : stamps,
		};
	});
}

/** The shared items to write when a person leaves: the copies stay, and their claim on them ends. */
export function claimsEnded({ profileId, shared }: Move): KeptItem[] {
	return shared
		.filter(
			({ contributorIds, withdrawnBy }) =>
				withdrawnBy === profileId || contributorIds.includes(profileId),
		)
		.map((item) => ({
			...item,
			contributorIds: contributorsAfter(
				item.contributorIds,
				profileId,
				"removed",
			),
			withdrawnBy: item.withdrawnBy === profileId ? null : item.withdrawnBy,
		}));
}
