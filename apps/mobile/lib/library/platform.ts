import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "@lidlift/sync/device";
import { oneAtATime } from "@lidlift/sync/one-at-a-time";

export type Platform = Pick<Device, "storage" | "tabs" | "toUpload">;

// A phone has no tabs, but a person may sign in again while their last sync is still under way.
const takeTurn = oneAtATime();

export function openPlatform(_profileId: string): Platform {
	return {
		storage: {
			keys: () => AsyncStorage.getAllKeys(),
			async getMany(keys) {
				const found = new Map(await AsyncStorage.multiGet(keys));
				return keys.map((key) => found.get(key));
			},
			setMany: (entries) => AsyncStorage.multiSet(entries),
			removeMany: (keys) => AsyncStorage.multiRemove(keys),
		},
		tabs: {
			takeTurn,
			lockValues: (work) => work(),
			announce: () => undefined,
			listen: () => () => undefined,
		},
		toUpload: (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),
	};
}
