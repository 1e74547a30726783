import {
	redirectShelfItems,
	type GameReplacement,
} from "@lidlift/core/household/game-replacement";
import type { EditStore } from "../../edit-store";
import { redirectReferences } from "../collections/references";

/** The caller holds the lock of `scope.shelfId`. Records outside the scope keep the replaced games. */
export async function replaceGames(
	store: EditStore,
	replacement: GameReplacement,
): Promise<void> {
	const { redirects, scope, requester } = replacement;
	const replacedIds = Object.keys(redirects);
	await store.lockManualGames(replacedIds);
	for (const ownerId of new Set([scope.shelfId, ...scope.profileIds])) {
		const items = await store.lockShelfItems({
			shelfIds: [ownerId],
			gameIds: Object.entries(redirects).flat(),
		});
		await store.deleteItems(ownerId, replacedIds);
		await store.saveItems(redirectShelfItems(items, replacement));
		const request = requester?.profileId === ownerId ? requester : undefined;
		await redirectReferences(store, ownerId, {
			target: "games",
			redirects,
			request,
		});
	}
	const barcodes = await store.redirectGameReferences(replacement);
	if (barcodes.length > 0) await store.recountVotes(barcodes);
}
