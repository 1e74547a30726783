/** For each field of a record, when it was last written. */
export type FieldTimestamps = Record<string, number>;

/** Decides which fields of one record an edit may write: the last write wins, and a tie goes to the later arrival. */
export interface TimestampTracker {
	/** Sets the timestamp of `field` and returns true, unless a later edit has written it. */
	claim(field: string): boolean;
	/** To be stored with the record once the edit is applied. */
	readonly stamps: FieldTimestamps;
}

/** With no arguments every claim succeeds, which is how a device applies its queue to a snapshot. */
export function trackTimestamps(
	stored: FieldTimestamps = {},
	timestamp = 0,
): TimestampTracker {
	const stamps = { ...stored };
	return {
		stamps,
		claim(field) {
			if ((stamps[field] ?? 0) > timestamp) return false;
			stamps[field] = timestamp;
			return true;
		},
	};
}

/** The record with each given field that the edit can claim. */
export function writeFields<T extends object>(
	record: T,
	changes: Partial<NoInfer<T>>,
	timestamps: TimestampTracker = trackTimestamps(),
	prefix = "",
): T {
	const claimedEntries = Object.entries(changes).filter(
		([field, value]) => value !== undefined && timestamps.claim(prefix + field),
	);
	return { ...record, ...Object.fromEntries(claimedEntries) };
}

/** The later timestamp of each field, so that a queued edit loses to a later write on either record. */
export function mergeTimestamps(
	a: FieldTimestamps = {},
	b: FieldTimestamps = {},
): FieldTimestamps {
	const merged = { ...a };
	for (const [field, timestamp] of Object.entries(b))
		merged[field] = Math.max(timestamp, a[field] ?? 0);
	return merged;
}

/**
 * Records the server time at which an edit arrived. Undoing an import keeps the records that have a later timestamp,
 * and an offline edit's own timestamp can be earlier than an import that it arrives after.
 */
export function recordArrival(
	stamps: FieldTimestamps,
	receivedAt: number,
): FieldTimestamps {
	return { ...stamps, receivedAt };
}
