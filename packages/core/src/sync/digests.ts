/** Versions and digests are integers below this, so the sum of two is exact in a double. */
export const VERSION_MODULUS = 2 ** 52;

/** A version is a hash that identifies one state of one record. */
type VersionedRecord = readonly [version: number, ...rest: unknown[]];

/** For each of `bucketCount` buckets, the sum of the versions that leave its index as their remainder. */
export function getBucketDigests(
	records: readonly VersionedRecord[],
	bucketCount: number,
): number[] {
	const digests = new Array<number>(bucketCount).fill(0);
	for (const [version] of records) {
		const bucket = version % bucketCount;
		digests[bucket] = ((digests[bucket] ?? 0) + version) % VERSION_MODULUS;
	}
	return digests;
}

export function getDigest(records: readonly VersionedRecord[]): number {
	return getBucketDigests(records, 1)[0] ?? 0;
}
