import { getDigest } from "@lidlift/core/sync/digests";
import type { SetName } from "@lidlift/core/sync/record-sets";

/** `pulledAt` is the server time at which this version was fetched. */
export type CachedRecord = [version: number, data: unknown, pulledAt: number];

/** The CachedRecords of one storage entry. Parallel arrays parse faster than tuples when the app opens. */
export interface Page {
	digest: number;
	records: unknown[];
	versions: number[];
	pullTimes: number[];
}

const MAX_PAGE_LENGTH = 300;
// A page of typical plays then fits in one storage chunk. The first one is parsed before the first screen.
const MAX_PLAY_PAGE_LENGTH = 120;
/** A record whose version is a multiple of this ends its page. */
const BOUNDARY_DIVISOR = 509;

export function createPage(records: readonly CachedRecord[]): Page {
	return {
		digest: getDigest(records),
		records: records.map(([, data]) => data),
		versions: records.map(([version]) => version),
		pullTimes: records.map(([, , pulledAt]) => pulledAt),
	};
}

/** Versions decide where a page ends, so inserting a record shifts pages only up to the next boundary. */
export function splitIntoPages(
	name: SetName,
	records: readonly CachedRecord[],
): Page[] {
	const maxLength = name === "plays" ? MAX_PLAY_PAGE_LENGTH : MAX_PAGE_LENGTH;
	const pages: Page[] = [];
	let startIndex = 0;
	records.forEach(([version], index) => {
		const endIndex = index + 1;
		const isPageEnd =
			version % BOUNDARY_DIVISOR === 0 ||
			endIndex - startIndex === maxLength ||
			endIndex === records.length;
		if (!isPageEnd) return;
		pages.push(createPage(records.slice(startIndex, endIndex)));
		startIndex = endIndex;
	});
	return pages;
}

export function listCachedRecords(pages: readonly Page[] = []): CachedRecord[] {
	return pages.flatMap(({ records, versions, pullTimes }) =>
		versions.map((version, index): CachedRecord => [
			version,
			records[index],
			pullTimes[index] ?? 0,
		]),
	);
}
