import { invalid } from "@lidlift/core/http/api-error";
import {
	playKey,
	type ImportBatch,
	type Skip,
	type SourcePlay,
} from "@lidlift/core/imports/batch";
import { describeOmission } from "../describe-omission";
import { createOccurrenceCounter } from "../occurrence-counter";
import { describeOmissions } from "./describe-omissions";
import { bgStatsExport } from "./export-shape";
import { readChallenges } from "./read-challenges";
import { readGame, readItem } from "./read-game";
import { readGroups, readGuests, readPlayers } from "./read-people";
import { readPlay, type References } from "./read-play";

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
		partialSheetCount: 0,
	};
	const plays: SourcePlay[] = [];
	const skipped: Skip[] = [];
	const countOccurrence = createOccurrenceCounter();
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
			const count = countOccurrence(String(filePlay.bggId));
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
				game.tags.length > 0 ||
				!playedGameIds.has(game.id),
		)
		.map((game) => readItem(game, references.tagNames));
	const isMeUnknown = ![...references.players.values()].some(
		({ who }) => who === "me",
	);
	const challenges = readChallenges(
		isShared ? [] : file.challenges,
		references.games,
	);
	return {
		items,
		plays,
		records: [
			...readGuests(file, references.players),
			...(isShared ? [] : readGroups(file, references.players)),
			...challenges.records,
		],
		skipped: [...skipped, ...challenges.skipped],
		remarks: [
			...describeOmissions(file),
			...describeOmission(
				references.partialSheetCount,
				"score sheet's rows for players whom they can't be tied to (totals are kept)",
				"score sheets' rows for players whom they can't be tied to (totals are kept)",
			),
		],
		isMeUnknown,
	};
}
