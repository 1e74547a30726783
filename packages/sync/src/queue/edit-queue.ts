import { compareText } from "@lidlift/core/names";
import { oneAtATime } from "../one-at-a-time";
import { sameData } from "../same-data";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parse-stored";
import type { ProfileStorage } from "../storage/profile-storage";
import { writeOverCache } from "../storage/write-over-cache";
import { EDIT_FORMAT, type Outcome, type QueuedEdit } from "./queued-edit";

export interface EditQueue {
	/** In the order in which they were made. */
	edits(): readonly QueuedEdit[];
	/** Adds edits, or replaces those with their ids. None goes out before all are stored. */
	put(edits: readonly QueuedEdit[]): Promise<void>;
	settle(edit: QueuedEdit, outcome: Outcome): Promise<void>;
	remove(edits: readonly QueuedEdit[]): Promise<void>;
	/**
	 * Takes up what is stored. Edits that another tab has finished with stay as acknowledged,
	 * and are returned, to be removed once that tab's pull has been read too.
	 */
	load(): Promise<QueuedEdit[]>;
}

const keyOf = (edit: QueuedEdit): string => storageKeys.edits + edit.id;

export function createEditQueue(
	storage: ProfileStorage,
	onChange: () => void,
): EditQueue {
	const inTurn = oneAtATime();
	const byId = new Map<string, QueuedEdit>();
	let ordered: readonly QueuedEdit[] = [];

	function show(changed: readonly QueuedEdit[]): void {
		for (const edit of changed) byId.set(edit.id, edit);
		ordered = [...byId.values()].sort(
			(a, b) => a.stamp - b.stamp || compareText(a.id, b.id),
		);
		onChange();
	}

	/** An edit of a newer app's format is left where it is, for that app to send. */
	async function readStored(): Promise<QueuedEdit[]> {
		const texts = await storage.read(await storage.keys(storageKeys.edits));
		return texts
			.flatMap((text) => parseStored<QueuedEdit>(text) ?? [])
			.filter((edit) => edit.format === EDIT_FORMAT);
	}

	return {
		edits: () => ordered,
		put: (edits) =>
			inTurn(async () => {
				for (const edit of edits)
					await writeOverCache(storage, keyOf(edit), edit);
				show(edits);
			}),
		settle: (edit, outcome) =>
			inTurn(async () => {
				const settled = { ...edit, outcome };
				// An outcome that can't be stored is learnt again, by sending the edit again.
				await writeOverCache(storage, keyOf(edit), settled).catch(
					() => undefined,
				);
				show([settled]);
			}),
		remove: (edits) =>
			inTurn(async () => {
				if (!edits.length) return;
				await storage.remove(edits.map(keyOf));
				for (const edit of edits) byId.delete(edit.id);
				show([]);
			}),
		load: () =>
			inTurn(async () => {
				const stored = await readStored();
				const storedIds = new Set(stored.map((edit) => edit.id));
				const finished = ordered
					.filter((edit) => !storedIds.has(edit.id))
					.map((edit): QueuedEdit =>
						edit.outcome.state === "waiting"
							? { ...edit, outcome: { state: "acknowledged" } }
							: edit,
					);
				const changed = [...stored, ...finished].filter(
					(edit) => !sameData(edit, byId.get(edit.id)),
				);
				if (changed.length) show(changed);
				return finished;
			}),
	};
}
