import { Image } from "expo-image";
import type { CoverSource } from "@lidlift/ui/lib/cover-source";

/** Resolves to whether the cover is now available offline. */
export function cacheCover({ uri, headers }: CoverSource): Promise<boolean> {
	return Image.prefetch(uri, { cachePolicy: "disk", headers });
}

export async function clearCoverCache(): Promise<void> {
	await Image.clearDiskCache();
}
