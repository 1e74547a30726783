import type { CopyDetails, CopyStatus } from "../copies/collection";

export type SourceCopy = Pick<CopyDetails, "status"> & {
	[Field in keyof CopyDetails]?: CopyDetails[Field] | null;
};

/** A source can set several of these at once. */
type CopyFlags = Record<CopyStatus, boolean>;

function getCopyStatus(flags: CopyFlags): CopyStatus | undefined {
	if (flags.owned) return flags.forTrade ? "forTrade" : "owned";
	if (flags.preordered) return "preordered";
	return flags.previouslyOwned ? "previouslyOwned" : undefined;
}

/** Empty for a row that stands for no box, such as a wish. */
export function toSourceCopies(
	flags: CopyFlags,
	details: Omit<SourceCopy, "status">,
): SourceCopy[] {
	const status = getCopyStatus(flags);
	return status ? [{ ...details, status }] : [];
}
