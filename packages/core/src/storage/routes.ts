import { z } from "zod";
import { defineRoute } from "../http/define-route";

export const storedFileKind = z.enum(["photos", "rulebooks", "covers"]);
export type StoredFileKind = z.infer<typeof storedFileKind>;

const storageUsage = z.object({
	usedBytes: z.int(),
	maxBytes: z.int(),
	kinds: z.array(z.object({ kind: storedFileKind, usedBytes: z.int() })),
});
export type StorageUsage = z.infer<typeof storageUsage>;

export const storageRoutes = {
	getStorageUsage: defineRoute({
		method: "get",
		path: "/storage",
		summary: "The size of your stored files, and your quota",
		response: storageUsage,
	}),
};
