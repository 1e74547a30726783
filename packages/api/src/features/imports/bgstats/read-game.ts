import type { SourceGame, SourceItem } from "@lidlift/core/imports/batch";
import type { BgStatsCopy, BgStatsGame } from "./export-shape";

export function readGame(game: BgStatsGame): SourceGame {
	return {
		name: game.name.trim() || game.bggName,
		externalId: game.bggId,
		year: game.bggYear,
		minPlayers: game.minPlayerCount,
		maxPlayers: game.maxPlayerCount,
		playMinutes: game.maxPlayTime || game.minPlayTime,
		isExpansion: game.isExpansion && !game.isBaseGame,
	};
}

function getStatus(copies: BgStatsCopy[]): SourceItem["status"] {
	if (copies.some((copy) => copy.statusOwned)) return "owned";
	const isWishlisted = copies.some(
		(copy) =>
			copy.statusWishlist || copy.statusWantToBuy || copy.statusPreordered,
	);
	return isWishlisted ? "wishlist" : null;
}

/** Purchase details have no field of their own, so they are preserved as text. */
function buildCopyNote({ metaData }: BgStatsCopy): string {
	if (!metaData) return "";
	const lines = [
		metaData.PublicComment,
		metaData.PrivateComment,
		metaData.PricePaid &&
			`Price paid: ${metaData.PricePaid} ${metaData.PricePaidCurrency}`.trim(),
		metaData.AcquiredFrom && `Acquired from: ${metaData.AcquiredFrom}`,
		metaData.InventoryLocation && `Kept at: ${metaData.InventoryLocation}`,
	];
	return [...new Set(lines)].filter(Boolean).join("\n");
}

export function readItem(
	game: BgStatsGame,
	tagNames: Map<string, string>,
): SourceItem {
	const copyDetails = game.copies.flatMap((copy) => copy.metaData ?? []);
	const acquisitionDate = copyDetails.find(
		(copy) => copy.AcquisitionDate,
	)?.AcquisitionDate;
	const copyRating = copyDetails.find((copy) => copy.Rating > 0)?.Rating;
	return {
		game: readGame(game),
		status: getStatus(game.copies),
		tags: game.tags.flatMap(({ tagRefId }) => tagNames.get(tagRefId) ?? []),
		addedAt: acquisitionDate && `${acquisitionDate}T12:00:00Z`,
		rating: game.rating > 0 ? game.rating / 10 : copyRating,
		privateNote: [...new Set(game.copies.map(buildCopyNote))]
			.filter(Boolean)
			.join("\n\n"),
	};
}
