import { useMemo } from "react";
import type { QueuedEdit } from "@lidlift/sync/queue/queued-edit";
import {
	planRecovery,
	type LostRecord,
} from "@lidlift/sync/recovery/lost-records";
import { LOST_RECORDS_VALUE } from "@lidlift/sync/storage/keys";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useReplicaState } from "@/lib/library/use-replica";

function parseLostRecords(stored: unknown): LostRecord[] | undefined {
	return Array.isArray(stored) ? (stored as LostRecord[]) : undefined;
}

/** A preview of the edits that would resend what a restore lost. Null unless the device has stored lost records. */
export function useLostEdits(): QueuedEdit[] | null {
	const { value: lostRecords } = useDeviceValue(
		LOST_RECORDS_VALUE,
		parseLostRecords,
	);
	// Without lost records, a change to the library does not render the caller.
	const library = useReplicaState((state) =>
		lostRecords && state.loaded.plays ? state.library : null,
	);
	return useMemo(
		() =>
			lostRecords && library && planRecovery(lostRecords, library, () => ""),
		[lostRecords, library],
	);
}
