import { formatDate } from "../formats";
import type { CopyDetails, CopyStatus } from "./collection";
import { formatMoney } from "./prices";

export const COPY_STATUS_LABELS: Record<CopyStatus, string> = {
	owned: "Owned",
	forTrade: "For trade",
	preordered: "Preordered",
	previouslyOwned: "Previously owned",
};

/** "English, 4th printing · €55 · Hall, top shelf". Empty for a copy without these details. */
export function describeCopy({
	language,
	edition,
	price,
	currency,
	storageLocation,
}: CopyDetails): string {
	return [
		[language, edition].filter(Boolean).join(", "),
		price !== null && formatMoney({ amount: price, currency }),
		storageLocation,
	]
		.filter(Boolean)
		.join(" · ");
}

/** "Acquired 2 Mar 2019 from Corner shop · Like new". */
export function describeCopyHistory({
	acquiredOn,
	acquiredFrom,
	condition,
}: CopyDetails): string {
	const acquisition = [
		acquiredOn && formatDate(acquiredOn, "medium"),
		acquiredFrom && `from ${acquiredFrom}`,
	]
		.filter(Boolean)
		.join(" ");
	return [acquisition && `Acquired ${acquisition}`, condition]
		.filter(Boolean)
		.join(" · ");
}
