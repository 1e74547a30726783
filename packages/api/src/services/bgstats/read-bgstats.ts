import {
	playKey,
	type ImportBatch,
	type Skip,
	type SourceGame,
	type SourceItem,
	type SourcePlay,
} from "@lidlift/core/imports/batch";
import { guestKey } from "@lidlift/core/plays/seats";
import { invalid } from "@lidlift/core/refusal";
import {
	bgStatsExport,
	type BgStatsExport,
	type BgStatsGame,
} from "./export-shape";
import { readPlay, type References } from "./read-play";

function toGame(game: BgStatsGame): SourceGame {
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

function toItem(game: BgStatsGame, tagNames: Map<string, string>): SourceItem {
	const isWished = game.copies.some(
		(copy) =>
			copy.statusWishlist || copy.statusWantToBuy || copy.statusPreordered,
	);
	const details = game.copies.flatMap((copy) => copy.metaData ?? []);
	const acquired = details.find(
		(copy) => copy.AcquisitionDate,
	)?.AcquisitionDate;
	const comments = new Set(
		details.flatMap((copy) => [copy.PublicComment, copy.PrivateComment]),
	);
	return {
		game: toGame(game),
		status: game.copies.some((copy) => copy.statusOwned)
			? "owned"
			: isWished
				? "wishlist"
				: null,
		tags: game.tags.flatMap(({ tagRefId }) => tagNames.get(tagRefId) ?? []),
		addedAt: acquired && `${acquired}T12:00:00Z`,
		rating:
			game.rating > 0
				? game.rating / 10
				: details.find((copy) => copy.Rating > 0)?.Rating,
		privateNote: [...comments].filter(Boolean).join("\n\n"),
	};
}

/** Counts each call for a key, from 1. */
function counter(): (key: string) => number {
	const counts = new Map<string, number>();
	return (key) =>
		counts.set(key, (counts.get(key) ?? 0) + 1).get(key) as number;
}

/** Our guests are told apart by name, so a second Chris becomes "Chris (2)". */
function readPlayers({
	players,
	userInfo,
}: BgStatsExport): References["players"] {
	const nth = counter();
	return new Map(
		[...players]
			.sort((a, b) => Number(a.id) - Number(b.id))
			.map(({ id, uuid, name, isAnonymous }) => {
				const who =
					id === userInfo?.meRefId ? "me" : isAnonymous ? "anonymous" : "guest";
				const count = who === "guest" && name ? nth(guestKey(name)) : 1;
				return [
					id,
					{ who, uuid, name: count > 1 ? `${name} (${count})` : name },
				];
			}),
	);
}

/** Undefined unless the JSON is a BG Stats export. */
export function readBgStats(json: unknown): ImportBatch | undefined {
	if (
		typeof json !== "object" ||
		!json ||
		!("games" in json && "plays" in json)
	)
		return undefined;
	const { data: file, error } = bgStatsExport.safeParse(json);
	if (!file)
		throw invalid(
			`This BG Stats export is damaged at "${error.issues[0]?.path.join(".")}". Export it again.`,
		);

	const references: References = {
		games: new Map(
			file.games.map((game) => [
				game.id,
				{ game: toGame(game), settings: game },
			]),
		),
		players: readPlayers(file),
		places: new Map(file.locations.map(({ id, name }) => [id, name])),
		remarks: new Set(),
	};
	const plays: SourcePlay[] = [];
	const skipped: Skip[] = [];
	const nth = counter();
	for (const rough of file.plays) {
		const play = readPlay(rough, references);
		if (!play) {
			skipped.push({
				name: `Play of ${rough.playDate.slice(0, 10)}`,
				reason: "Its game is not in the file",
			});
			continue;
		}
		if (rough.bggId > 0) {
			// BoardGameGeek's one record with a quantity is several plays with one id.
			const count = nth(String(rough.bggId));
			play.keys.push(
				playKey("bgg", count > 1 ? `${rough.bggId}:${count}` : rough.bggId),
			);
		}
		plays.push(play);
	}
	const tagNames = new Map(
		file.tags
			.filter((tag) => !tag.isInternal)
			.map(({ id, name }) => [id, name]),
	);
	// A game that was only played comes with its plays, and is not something left out.
	const played = new Set(
		file.plays
			.flatMap((play) => [play, ...play.expansionPlays])
			.map(({ gameRefId }) => gameRefId),
	);
	const items = file.games
		.filter(
			(game) =>
				game.copies.length > 0 || game.rating > 0 || !played.has(game.id),
		)
		.map((game) => toItem(game, tagNames));
	return { items, plays, skipped, remarks: [...references.remarks] };
}
