import { newestFirst } from "@lidlift/core/plays/play-order";
import type { Play } from "@lidlift/core/plays/schemas";
import { getBucketDigests } from "@lidlift/core/sync/digests";
import { getKeyInSet, type SetName } from "@lidlift/core/sync/record-sets";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { ChangesRequest, SetSummary } from "@lidlift/core/sync/schemas";
import type { Send } from "../send-as";
import type { CachedRecord } from "./pages";

interface SetPull {
	send: Send;
	name: SetName;
	summary: SetSummary;
	cached: readonly CachedRecord[];
	pulledAt: number;
	/** Receives fetched records while more remain, so that an interrupted pull can resume. */
	saveProgress(records: CachedRecord[]): Promise<unknown>;
}

interface Changes {
	records: CachedRecord[];
	staleVersions: number[];
}

/** Up to this size, sending every cached version costs less than a request for bucket digests. */
const MAX_UNBUCKETED_COUNT = 200;
/** A response is parsed at once, so this bounds how long the UI thread blocks. */
const RECORDS_PER_REQUEST = 1400;
const CONCURRENT_REQUEST_COUNT = 3;

async function findChangedBuckets(
	{ send, name, cached }: SetPull,
	bucketCount: number,
): Promise<number[]> {
	const cachedDigests = getBucketDigests(cached, bucketCount);
	const buckets = [...cachedDigests.keys()];
	if (cached.length <= MAX_UNBUCKETED_COUNT) return buckets;
	const { data } = await send(syncRoutes.getBucketDigests, {
		params: { name },
		query: { bucketCount },
	});
	return buckets.filter(
		(bucket) => data.digests[bucket] !== cachedDigests[bucket],
	);
}

async function planRequests(pull: SetPull): Promise<ChangesRequest[]> {
	const recordCount = Math.max(pull.summary.count, pull.cached.length, 1);
	// The square root minimizes the digests received plus the versions sent. It is also the mean size of a bucket.
	const bucketCount = Math.ceil(Math.sqrt(recordCount));
	const changedBuckets = await findChangedBuckets(pull, bucketCount);
	const cachedVersions = pull.cached.map(([version]) => version);
	const bucketsPerRequest = Math.ceil(RECORDS_PER_REQUEST / bucketCount);
	const requests: ChangesRequest[] = [];
	while (changedBuckets.length > 0) {
		const buckets = new Set(changedBuckets.splice(0, bucketsPerRequest));
		const versions = cachedVersions.filter((version) =>
			buckets.has(version % bucketCount),
		);
		requests.push({ bucketCount, buckets: [...buckets], versions });
	}
	return requests;
}

async function fetchPages(pull: SetPull): Promise<Changes[]> {
	const pendingRequests = await planRequests(pull);

	async function fetchPage(body: ChangesRequest): Promise<Changes> {
		const params = { name: pull.name };
		const { data } = await pull.send(syncRoutes.getChanges, { params, body });
		const versions = body.versions.concat(
			data.records.map(([version]) => version),
		);
		if (data.hasMore) pendingRequests.push({ ...body, versions });
		return {
			staleVersions: data.staleVersions,
			records: data.records.map((record) => [...record, pull.pulledAt]),
		};
	}

	const pages: Changes[] = [];
	while (pendingRequests.length > 0) {
		const fetchedPages = await Promise.all(
			pendingRequests.splice(0, CONCURRENT_REQUEST_COUNT).map(fetchPage),
		);
		pages.push(...fetchedPages);
		if (pendingRequests.length > 0)
			await pull.saveProgress(fetchedPages.flatMap((page) => page.records));
	}
	return pages;
}

/** Brings the `cached` records of one set up to date. Unchanged records keep their identity. */
export async function pullSet(pull: SetPull): Promise<CachedRecord[]> {
	const pages = await fetchPages(pull);
	const staleVersions = new Set(pages.flatMap((page) => page.staleVersions));
	// A record that changed during the pull can occur in two versions. The one fetched last stays.
	const recordsByKey = new Map<string, CachedRecord>();
	for (const record of pull.cached.concat(
		...pages.map((page) => page.records),
	)) {
		const [version, data] = record;
		if (!staleVersions.has(version))
			recordsByKey.set(getKeyInSet(pull.name, data), record);
	}
	const records = [...recordsByKey.values()];
	// Plays are cached in display order, so that opening the app sorts nothing.
	return pull.name === "plays"
		? records.sort(([, a], [, b]) => newestFirst(a as Play, b as Play))
		: records;
}
