import { randomUUID } from "node:crypto";
import type { AxiosAdapter } from "axios";
import { createApiClient } from "@lidlift/sync/api-client";
import type { TabNews, Tabs } from "@lidlift/sync/device";
import { oneAtATime } from "@lidlift/sync/one-at-a-time";
import { createReplica } from "@lidlift/sync/replica";
import { createNetwork } from "../../fake-server/network";
import type { TestPerson } from "../../support/test-server";
import { memoryStorage } from "./memory-storage";

export interface Reachable {
	adapter: AxiosAdapter;
	url?: string;
}

function tabGroup() {
	const takeTurn = oneAtATime();
	const lockValues = oneAtATime();
	const listeners = new Map<Tabs, (news: TabNews) => void>();
	return function openTab() {
		const tab: Tabs = {
			takeTurn,
			lockValues,
			announce: (news) =>
				listeners.forEach((hear, other) => other !== tab && hear(news)),
			listen(listener) {
				listeners.set(tab, listener);
				return () => listeners.delete(tab);
			},
		};
		return tab;
	};
}

export type TestDevice = ReturnType<typeof createDevice>;
export type TestApp = ReturnType<TestDevice["launch"]>;

/** A phone or browser, with a line, a clock and storage of its own that outlast the app. */
export function createDevice(server: Reachable, storage = memoryStorage()) {
	const network = createNetwork(server.adapter);
	const clock = { error: 0 };
	let openTab = tabGroup();

	/** An app that has read nothing yet. Launch twice for two tabs. */
	function launch({ profile, token }: Pick<TestPerson, "profile" | "token">) {
		const life = { steps: Infinity, onEnd: () => {} };
		function mortal<Args extends unknown[], Result>(
			step: (...args: Args) => Promise<Result>,
		) {
			return (...args: Args) => {
				if (life.steps-- > 0) return step(...args);
				life.onEnd();
				return new Promise<Result>(() => {});
			};
		}
		const replica = createReplica(profile, {
			api: createApiClient({
				serverUrl: server.url ?? "",
				getToken: () => token,
				adapter: mortal(network.adapter),
			}),
			storage: {
				...storage,
				setMany: mortal(storage.setMany),
				removeMany: mortal(storage.removeMany),
			},
			tabs: openTab(),
			now: () => Date.now() + clock.error,
			newId: randomUUID,
			toUpload: (uri) => new Blob([Buffer.from(uri.split(",")[1]!, "base64")]),
		});
		return {
			...replica,
			library: () => replica.getState().library,
			backlog: () => replica.getState().backlog,
			/** Starts a sync, and kills the app after that many requests and writes. */
			async dieWhileSyncing(steps: number) {
				const ended = new Promise<void>((onEnd) =>
					Object.assign(life, { steps, onEnd }),
				);
				await Promise.race([replica.sync(), ended]);
				openTab = tabGroup();
			},
		};
	}

	async function open(person: Parameters<typeof launch>[0]) {
		const app = launch(person);
		await app.load();
		return app;
	}

	return { network, clock, storage, launch, open, openTab: () => openTab() };
}
