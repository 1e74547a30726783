/** For each field of a record, when it was last written. */
export type Stamps = Record<string, number>;

/** Decides which fields of one record an edit may write: the last write wins, and a tie goes to the later arrival. */
export interface Ledger {
	/** Stamps the field and says yes, unless a later edit has written it. */
	claim(field: string): boolean;
	/** To be stored with the record once the edit is applied. */
	readonly stamps: Stamps;
}

/** With no arguments every claim succeeds, which is how a device lays its queue over a snapshot. */
export function openLedger(earlier: Stamps = {}, stamp = 0): Ledger {
	const stamps = { ...earlier };
	return {
		stamps,
		claim(field) {
			if ((stamps[field] ?? 0) > stamp) return false;
			stamps[field] = stamp;
			return true;
		},
	};
}

/** The record with each given field that the edit can claim. */
export function writeFields<T extends object>(
	record: T,
	changes: Partial<NoInfer<T>>,
	ledger: Ledger = openLedger(),
	prefix = "",
): T {
	const won = Object.entries(changes).filter(
		([field, value]) => value !== undefined && ledger.claim(prefix + field),
	);
	return { ...record, ...Object.fromEntries(won) };
}

/** The later stamp of each field, so that a queued edit loses to a later write on either record. */
export function mergeStamps(a: Stamps = {}, b: Stamps = {}): Stamps {
	const merged = { ...a };
	for (const [field, stamp] of Object.entries(b))
		merged[field] = Math.max(stamp, a[field] ?? 0);
	return merged;
}

/**
 * Records the server time at which an edit arrived. Undoing an import keeps the records that have a later timestamp,
 * and an offline edit's own timestamp can be earlier than an import that it arrives after.
 */
export function recordArrival(stamps: Stamps, receivedAt: number): Stamps {
	return { ...stamps, receivedAt };
}
