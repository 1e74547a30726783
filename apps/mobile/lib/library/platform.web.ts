import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { TabNews, Tabs } from "@lidlift/sync/device";
import type { Platform } from "./platform";

// Not AsyncStorage: in a browser that is localStorage, which holds about 5 MB.
const store = createStore("lidlift", "library");

/** A page on plain HTTP has no locks. Two tabs may then send one edit, which the server applies once. */
async function runWithLock<Result>(
	lockName: string,
	work: () => Promise<Result>,
): Promise<Result> {
	return isSecureContext ? navigator.locks.request(lockName, work) : work();
}

function openTabs(name: string): Tabs {
	let channel: BroadcastChannel | undefined;
	return {
		takeTurn: (work) => runWithLock(name, work),
		lockValues: (work) => runWithLock(`${name}/values`, work),
		announce: (news) => channel?.postMessage(news),
		listen(listener) {
			channel = new BroadcastChannel(name);
			channel.onmessage = ({ data }: MessageEvent<TabNews>) => listener(data);
			return () => {
				channel?.close();
				channel = undefined;
			};
		},
	};
}

function toBlob(dataUri: string): Blob {
	const bytes = atob(dataUri.slice(dataUri.indexOf(",") + 1));
	return new Blob([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))], {
		type: "image/jpeg",
	});
}

export function openPlatform(profileId: string): Platform {
	return {
		storage: {
			keys: () => keys<string>(store),
			getMany: (wanted) => getMany<string>(wanted, store),
			setMany: (entries) => setMany(entries, store),
			removeMany: (going) => delMany(going, store),
		},
		tabs: openTabs(`lidlift/${profileId}`),
		toUpload: toBlob,
	};
}
