import { mergeTimestamps } from "../edits/field-timestamps";
import { byGameId } from "../index-rows";
import { mergeItemTimestamps, mergeShelfRecords } from "../shelf/shelf-records";
import {
	createContribution,
	getContributedStatus,
	setContribution,
} from "./contributions";
import { pruneContributions, type TrackedItem } from "./tracked-items";

interface Move {
	profileId: string;
	/** Both shelves include their removed items. */
	personal: readonly TrackedItem[];
	shared: readonly TrackedItem[];
}

interface Departure {
	broughtGames: boolean;
	isLast: boolean;
	/** In Unix milliseconds. */
	leftAt: number;
}

/** The items to write to the shared shelf when a person brings their games. */
export function listBroughtItems({
	profileId,
	personal,
	shared,
}: Move): TrackedItem[] {
	const sharedItems = byGameId(shared);
	return personal
		.filter((item) => !item.removed)
		.map((item) => {
			const existing = sharedItems.get(item.gameId);
			const brought = { ...item, addedBy: profileId };
			return pruneContributions({
				...(existing ? mergeShelfRecords(existing, brought) : brought),
				contributions: {
					...existing?.contributions,
					[profileId]: createContribution(item.status),
				},
				stamps: mergeTimestamps(existing?.stamps, item.stamps),
			});
		});
}

/** The items to write to a person's own shelf when they leave, each with the status that they last gave it. */
export function listReturnedItems(
	{ profileId, personal, shared }: Move,
	{ broughtGames, isLast, leftAt }: Departure,
): TrackedItem[] {
	const personalItems = byGameId(personal);
	return shared.flatMap((item) => {
		const own = personalItems.get(item.gameId);
		const stamps = mergeTimestamps(own?.stamps, item.stamps);
		const inheritedStatus = isLast && !item.removed ? item.status : undefined;
		const status =
			getContributedStatus(item.contributions[profileId]) ?? inheritedStatus;
		// A brought game with no contribution is one that they removed themselves.
		if (!status)
			return own && broughtGames ? { ...own, removed: true, stamps } : [];

		const returned = { ...item, status, removed: false };
		const keptAside = broughtGames ? undefined : own;
		return {
			...(keptAside ? mergeShelfRecords(keptAside, returned) : returned),
			addedBy: profileId,
			contributions: {},
			stamps: keptAside
				? mergeItemTimestamps(keptAside, returned, leftAt)
				: stamps,
		};
	});
}

/** The shared items to write when a person leaves. They stay, with the status that the remaining members gave them. */
export function listReleasedItems({ profileId, shared }: Move): TrackedItem[] {
	return shared
		.filter(({ contributions }) => profileId in contributions)
		.map((item) => setContribution(item, profileId, null));
}
