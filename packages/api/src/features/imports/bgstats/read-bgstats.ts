import { invalid } from "@lidlift/core/http/api-error";
import {
	playKey,
	type ImportBatch,
	type Skip,
	type SourcePlay,
} from "@lidlift/core/imports/batch";
import { guestKey } from "@lidlift/core/plays/seats";
import { describeOmissions } from "./describe-omissions";
import { bgStatsExport, type BgStatsExport } from "./export-shape";
import { readGame, readItem } from "./read-game";
import { readPlay, type References } from "./read-play";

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

	// In a shared file, the user, the copies and the ratings are the sender's.
	const isShared = file.about !== "";
	const references: References = {
		games: new Map(
			file.games.map((game) => [
				game.id,
				{ game: readGame(game), settings: game },
			]),
		),
		players: readPlayers(isShared ? { ...file, userInfo: null } : file),
		places: new Map(file.locations.map(({ id, name }) => [id, name])),
		tagNames: new Map(
			file.tags
				.filter((tag) => !tag.isInternal)
				.map(({ id, name }) => [id, name]),
		),
		remarks: new Set(describeOmissions(file)),
	};
	const plays: SourcePlay[] = [];
	const skipped: Skip[] = [];
	const nth = counter();
	for (const filePlay of file.plays) {
		const play = readPlay(filePlay, references);
		if (!play) {
			skipped.push({
				name: `Play of ${filePlay.playDate.slice(0, 10)}`,
				reason: "Its game is not in the file",
			});
			continue;
		}
		if (filePlay.bggId > 0) {
			// BoardGameGeek's one record with a quantity is several plays with one id.
			const count = nth(String(filePlay.bggId));
			play.keys.push(
				playKey(
					"bgg",
					count > 1 ? `${filePlay.bggId}:${count}` : filePlay.bggId,
				),
			);
		}
		plays.push(play);
	}
	// A game that was only played is created by its plays, so it must not be reported as skipped.
	const playedGameIds = new Set(
		file.plays
			.flatMap((play) => [play, ...play.expansionPlays])
			.map(({ gameRefId }) => gameRefId),
	);
	const items = (isShared ? [] : file.games)
		.filter(
			(game) =>
				game.copies.length > 0 ||
				game.rating > 0 ||
				!playedGameIds.has(game.id),
		)
		.map((game) => readItem(game, references.tagNames));
	const isMeUnknown = ![...references.players.values()].some(
		({ who }) => who === "me",
	);
	return {
		items,
		plays,
		skipped,
		remarks: [...references.remarks],
		isMeUnknown,
	};
}
