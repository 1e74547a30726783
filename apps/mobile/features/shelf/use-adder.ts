import dayjs from "dayjs";
import { describeTimeSince, type Day } from "@lidlift/core/days";
import { useLibrary } from "@/lib/library/use-library";

export interface Adder {
	displayName: string;
	isCurrentUser: boolean;
}

/** The household member with the id `addedBy`. Undefined if they have left, or the shelf is not shared. */
export function useAdder(addedBy: string | null): Adder | undefined {
	const isCurrentUser = useLibrary(
		({ account }) => account.profile.id === addedBy,
	);
	const displayName = useLibrary(({ account, people }) => {
		const memberIds = account.household?.memberIds ?? [];
		const isShared = memberIds.length > 1;
		if (isShared && addedBy && memberIds.includes(addedBy))
			return people.get(addedBy)?.displayName;
	});
	return displayName ? { displayName, isCurrentUser } : undefined;
}

/** "Added by Maya 3 days ago", or "Added 3 days ago" without `adder`. */
export function describeAddition(
	addedAt: string,
	today: Day,
	adder?: Adder,
): string {
	const timeSince = describeTimeSince(
		dayjs(addedAt).format("YYYY-MM-DD"),
		today,
	);
	if (!adder) return `Added ${timeSince}`;
	const name = adder.isCurrentUser ? "you" : adder.displayName;
	return `Added by ${name} ${timeSince}`;
}
