import { tiers } from "@lidlift/core/limits";
import { storageRoutes, storedFileKind } from "@lidlift/core/storage/routes";
import { handle } from "../handle";

// The fake stores no files.
export const storageEndpoints = [
	handle(storageRoutes.getStorageUsage, ({ world, viewer }) => {
		const household = world.households.get(viewer.householdId ?? "");
		return {
			usedBytes: 0,
			maxBytes:
				tiers[household?.membershipActive ? "member" : "free"].storageBytes,
			kinds: storedFileKind.options.map((kind) => ({ kind, usedBytes: 0 })),
		};
	}),
];
