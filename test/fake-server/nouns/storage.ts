import { tiers } from "@lidlift/core/limits";
import { storageRoutes, storedFileKind } from "@lidlift/core/storage/routes";
import { handle } from "../handle";
import { getTier } from "./households";

// The fake stores no files.
export const storageEndpoints = [
	handle(storageRoutes.getStorageUsage, (call) => ({
		usedBytes: 0,
		maxBytes: tiers[getTier(call)].storageBytes,
		kinds: storedFileKind.options.map((kind) => ({ kind, usedBytes: 0 })),
	})),
];
