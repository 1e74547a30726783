import { parseCurrency, parsePrice } from "@lidlift/core/csv/price-cells";
import { parseDesigners } from "@lidlift/core/games/fact-lists";
import type { SourceGame, SourceItem } from "@lidlift/core/imports/batch";
import {
	toSourceCopies,
	type SourceCopy,
} from "@lidlift/core/imports/copy-flags";
import type { BgStatsCopy, BgStatsGame } from "./export-shape";

export function readGame(game: BgStatsGame): SourceGame {
	return {
		name:
			(game.bggId > 0 && game.bggName.trim()) ||
			game.name.trim() ||
			game.bggName,
		ownName: game.name,
		// The full image is the upload itself, and can be many megabytes.
		coverUrl: game.urlThumb || game.urlImage,
		externalId: game.bggId,
		year: game.bggYear,
		minPlayers: game.minPlayerCount,
		maxPlayers: game.maxPlayerCount,
		playMinutes: game.maxPlayTime || game.minPlayTime,
		designers: parseDesigners(game.designers),
		minAge: game.minAge,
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

function readCopy(copy: BgStatsCopy): SourceCopy[] {
	const { metaData } = copy;
	const money = parsePrice(metaData?.PricePaid ?? "");
	return toSourceCopies(
		{
			owned: copy.statusOwned,
			forTrade: copy.statusForTrade,
			preordered: copy.statusPreordered,
			previouslyOwned: copy.statusPrevOwned,
		},
		{
			edition: copy.versionName,
			price: money?.amount,
			currency:
				money &&
				(parseCurrency(metaData?.PricePaidCurrency ?? "") ?? money.currency),
			acquiredOn: metaData?.AcquisitionDate,
			acquiredFrom: metaData?.AcquiredFrom,
			storageLocation: metaData?.InventoryLocation,
		},
	);
}

/** Purchase details that no copy takes, such as those of a wish, are preserved as text. */
function buildCopyNote(copy: BgStatsCopy): string {
	if (!copy.metaData) return "";
	const {
		PublicComment,
		PrivateComment,
		PricePaid,
		PricePaidCurrency,
		AcquiredFrom,
		InventoryLocation,
	} = copy.metaData;
	const [imported] = readCopy(copy);
	const lines = [
		PublicComment,
		PrivateComment,
		imported?.price === undefined &&
			PricePaid &&
			`Price paid: ${PricePaid} ${PricePaidCurrency}`.trim(),
		!imported && AcquiredFrom && `Acquired from: ${AcquiredFrom}`,
		!imported && InventoryLocation && `Kept at: ${InventoryLocation}`,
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
		copies: game.copies.flatMap(readCopy),
		wishlistPriority: game.copies.find((copy) => copy.statusWishlist)
			?.wishlistStatus,
		tags: game.tags.flatMap(({ tagRefId }) => tagNames.get(tagRefId) ?? []),
		addedAt: acquisitionDate && `${acquisitionDate}T12:00:00Z`,
		rating: game.rating > 0 ? game.rating / 10 : copyRating,
		privateNote: [...new Set(game.copies.map(buildCopyNote))]
			.filter(Boolean)
			.join("\n\n"),
	};
}
