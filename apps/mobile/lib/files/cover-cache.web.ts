import { Image } from "expo-image";
import type { CoverSource } from "@lidlift/ui/lib/cover-source";

/** The service worker fills these caches: see scripts/build-web.mjs. */
const CACHE_NAMES = ["covers", "cover-photos"];

export async function cacheCover({ uri }: CoverSource): Promise<boolean> {
	if (!("serviceWorker" in navigator)) return false;
	const { serviceWorker } = navigator;
	if (!serviceWorker.controller)
		await new Promise((resolve) =>
			serviceWorker.addEventListener("controllerchange", resolve, {
				once: true,
			}),
		);
	return (
		Boolean(await caches.match(uri, { ignoreVary: true })) ||
		Image.prefetch(uri)
	);
}

export async function clearCoverCache(): Promise<void> {
	if ("caches" in window)
		await Promise.all(CACHE_NAMES.map((name) => caches.delete(name)));
}
