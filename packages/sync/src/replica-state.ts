import type { Play } from "@lidlift/core/plays/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import { backlogOf, type Backlog } from "./queue/backlog";
import type { QueuedEdit } from "./queue/queued-edit";
import { listRecentPlays } from "./recent-plays";
import { emptyLibrary, type LocalLibrary } from "./reducer/local-library";
import { createOverlay } from "./reducer/overlay";
import { createShelfProjection } from "./reducer/shelf-projection";
import { buildLibrary, type Snapshot } from "./snapshot/snapshot";

export interface ReplicaState {
	/** The server's last snapshot with the queued edits applied on top. */
	library: LocalLibrary;
	loaded: { shelf: boolean; plays: boolean };
	/** The latest days' plays until `loaded.plays`, and then `library.plays`. For lists only: a figure computed from it could be wrong. */
	recentPlays: readonly Play[];
	/** True until the cached shelf has been read from storage, or found missing. */
	isRestoring: boolean;
	/** What `storeShelfPreview` last stored. Undefined unless `isRestoring`. */
	shelfPreview: unknown;
	backlog: Backlog;
	/** Why the last sync did not finish. */
	syncError: Error | null;
	/** By the server's clock. */
	lastSyncedAt: number | null;
	/** The last pull did not fit in storage, so it can't be reopened offline. */
	isStorageFull: boolean;
}

interface Sources {
	snapshot: Snapshot | undefined;
	edits: readonly QueuedEdit[];
	syncError: Error | null;
	hasReadStorage: boolean;
	shelfPreview?: unknown;
}

export interface StateStore {
	getState(): ReplicaState;
	subscribe(listener: () => void): () => void;
	update(changes: Partial<Sources>): void;
}

const NO_PLAYS: readonly Play[] = [];

export function createStateStore(profile: Profile): StateStore {
	const listeners = new Set<() => void>();
	let sources: Sources = {
		snapshot: undefined,
		edits: [],
		syncError: null,
		hasReadStorage: false,
	};
	let base = emptyLibrary(profile);
	let backlog = backlogOf([]);
	const overlay = createOverlay(base);
	const applyShelfDetails = createShelfProjection(base);

	function deriveState({
		snapshot,
		edits,
		syncError,
		hasReadStorage,
		shelfPreview,
	}: Sources): ReplicaState {
		const library = applyShelfDetails(overlay(base, edits));
		const isRestoring = !snapshot && !hasReadStorage;
		return {
			library,
			recentPlays: snapshot?.newestPlays
				? listRecentPlays(base, snapshot.newestPlays, edits)
				: snapshot?.sets.plays
					? library.plays
					: NO_PLAYS,
			loaded: {
				shelf: Boolean(snapshot),
				plays: Boolean(snapshot?.sets.plays),
			},
			isRestoring,
			shelfPreview: isRestoring ? shelfPreview : undefined,
			backlog,
			syncError,
			lastSyncedAt: snapshot?.pulledAt ?? null,
			isStorageFull: snapshot?.isStorageFull ?? false,
		};
	}
	let state = deriveState(sources);

	return {
		getState: () => state,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		update(changes) {
			const { snapshot, edits } = changes;
			const hasNewData = snapshot?.sets !== sources.snapshot?.sets;
			if (snapshot && hasNewData) base = buildLibrary(snapshot);
			if (edits) backlog = backlogOf(edits);
			sources = { ...sources, ...changes };
			state = deriveState(sources);
			for (const listener of listeners) listener();
		},
	};
}
