import type { Replica } from "../replica";
import { LOST_RECORDS_VALUE } from "../storage/keys";
import { planRecovery, type LostRecord } from "./lost-records";

export function discardLostRecords({ values }: Replica): Promise<void> {
	return values.update(LOST_RECORDS_VALUE, () => null);
}

/** Queues the lost records, and retries the edits that were refused because their target was missing. */
export async function resendLostRecords(replica: Replica): Promise<void> {
	const stored = await replica.values.read(LOST_RECORDS_VALUE);
	const lostRecords = (stored ?? []) as LostRecord[];
	const { library, backlog } = replica.getState();
	const retriedEdits = backlog.refused
		.filter(({ code }) => code === "not_found")
		.map(({ edit }) => edit);
	await replica.take({
		plan: ({ newId }) => ({
			queued: [...planRecovery(lostRecords, library, newId), ...retriedEdits],
		}),
	});
	await discardLostRecords(replica);
}
