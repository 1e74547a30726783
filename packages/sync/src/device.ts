import type { ApiClient, Upload } from "./api-client";

/** Text by key, as AsyncStorage and IndexedDB both offer it. A write that doesn't fit rejects. */
export interface KeyValueStorage {
	keys(): Promise<readonly string[]>;
	getMany(keys: string[]): Promise<(string | null | undefined)[]>;
	setMany(entries: [string, string][]): Promise<void>;
	removeMany(keys: string[]): Promise<void>;
}

export type TabNews = "changed" | "valuesChanged" | "wiped";

/** The other running copies of the app that share this storage and profile. */
export interface Tabs {
	/** Runs the work while no other tab runs its own. */
	takeTurn<Result>(work: () => Promise<Result>): Promise<Result>;
	/** The same under a second lock, so that storing a draft never waits for a sync. */
	lockValues<Result>(work: () => Promise<Result>): Promise<Result>;
	announce(news: TabNews): void;
	listen(listener: (news: TabNews) => void): () => void;
}

/** All that syncing needs of a platform. */
export interface Device {
	api: ApiClient;
	storage: KeyValueStorage;
	tabs: Tabs;
	/** The device's own clock, which may be wrong. */
	now(): number;
	newId(): string;
	toUpload(dataUri: string): Upload;
	/** Called after another tab has written a draft or a preference. */
	onValuesChange?(): void;
}
