import type { Profile } from "@lidlift/core/profile/schemas";
import type { Device, TabNews } from "./device";
import { oneAtATime } from "./one-at-a-time";
import { draftEdit } from "./queue/draft-edit";
import { createEditQueue } from "./queue/edit-queue";
import type { EditInput, EditName } from "./queue/edit-routes";
import type { Known } from "./queue/queued-edit";
import { createServerClock } from "./queue/server-clock";
import type { WayOut } from "./queue/ways-out";
import { createStateStore, type StateStore } from "./replica-state";
import { openDeviceValues, type DeviceValues } from "./storage/device-values";
import { storageKeys } from "./storage/keys";
import { parseStored } from "./storage/parse-stored";
import { openProfileStorage } from "./storage/profile-storage";
import { createSyncer } from "./syncer";

/** Resolves once the edit is stored and shows in the library. Rejects with an ApiError. */
export type Edit = <Name extends EditName>(
	name: Name,
	input: EditInput<Name>,
	known?: Known,
) => Promise<void>;

/** One person's library on one device. */
export interface Replica extends Pick<StateStore, "getState" | "subscribe"> {
	/** Reads what the device has stored: the shelf's preview, the shelf, then the plays. */
	load(): Promise<void>;
	/** Caches the start of the shelf, for the next launch to show while it reads the rest. Never rejects. */
	storeShelfPreview(preview: unknown): Promise<void>;
	/** Takes up what other tabs store, until the returned function is called. */
	followTabs(): () => void;
	edit: Edit;
	take(action: Pick<WayOut, "plan">): Promise<void>;
	/** Sends the queue and then pulls. Never rejects: false says that it did not finish. */
	sync(): Promise<boolean>;
	/** Forgets everything stored for this person, in every tab. The replica is of no use afterwards. */
	wipe(): Promise<void>;
	values: DeviceValues;
}

export function createReplica(profile: Profile, device: Device): Replica {
	const { tabs, newId } = device;
	const store = createStateStore(profile);
	const storage = openProfileStorage(device.storage, profile.id);
	const clock = createServerClock(storage, device.now);
	const queue = createEditQueue(storage, () =>
		store.update({ edits: queue.edits() }),
	);
	const values = openDeviceValues(storage, tabs);
	const syncer = createSyncer({
		profileId: profile.id,
		device,
		storage,
		clock,
		queue,
		store,
		values,
	});
	const runExclusive = oneAtATime();

	function getNextTimestamp(): number {
		return Math.max(clock.now(), (queue.edits().at(-1)?.stamp ?? 0) + 1);
	}

	/** One change at a time, so that each is checked against those before it. */
	function changeQueue(change: () => Promise<void>): Promise<void> {
		return runExclusive(async () => {
			// The stamp depends on both. They are read before the shelf is.
			if (!store.getState().loaded.shelf)
				await Promise.all([clock.load(), queue.load()]);
			await change();
			tabs.announce("changed");
		});
	}

	// The shelf loads without its preview too, so a storage error is ignored.
	async function loadShelfPreview(): Promise<void> {
		const [text] = await storage
			.read([storageKeys.shelfPreview])
			.catch(() => []);
		if (text) store.update({ shelfPreview: parseStored(text) });
	}

	function storeShelfPreview(preview: unknown): Promise<void> {
		return storage
			.write(storageKeys.shelfPreview, JSON.stringify(preview))
			.catch(() => undefined);
	}

	async function wipeStorage(): Promise<void> {
		storage.seal();
		await syncer.stop();
		await runExclusive(storage.wipe);
	}

	function handleTabMessage(message: TabNews): void {
		if (message === "wiped") void wipeStorage();
		else if (message === "valuesChanged") device.onValuesChange?.();
		else void syncer.catchUp();
	}

	return {
		getState: store.getState,
		subscribe: store.subscribe,
		async load() {
			await Promise.all([loadShelfPreview(), syncer.catchUp()]);
		},
		storeShelfPreview,
		sync: syncer.sync,
		values,
		followTabs: () => tabs.listen(handleTabMessage),
		edit: (name, input, known = {}) =>
			changeQueue(() => {
				const request = { name, input, known, stamp: getNextTimestamp() };
				return queue.put([draftEdit(request, store.getState().library, newId)]);
			}),
		take: (resolution) =>
			changeQueue(async () => {
				const { queued = [], dropped = [] } = resolution.plan({
					newId,
					stamp: getNextTimestamp(),
				});
				await queue.put(
					queued.map((edit) => ({ ...edit, outcome: { state: "waiting" } })),
				);
				await queue.remove(dropped);
			}),
		wipe() {
			tabs.announce("wiped");
			return wipeStorage();
		},
	};
}
