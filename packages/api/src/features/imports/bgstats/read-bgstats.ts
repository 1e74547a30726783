import { pick } from "es-toolkit";
import type { z } from "zod";
import { invalid } from "@lidlift/core/http/api-error";
import {
	playKey,
	type ImportBatch,
	type Skip,
} from "@lidlift/core/imports/batch";
import { describeOmission } from "../describe-omission";
import { createOccurrenceCounter } from "../occurrence-counter";
import { describeOmissions, type PlayOmissions } from "./describe-omissions";
import { bgStatsExport, bgStatsPlay, type BgStatsExport } from "./export-shape";
import { readChallenges } from "./read-challenges";
import { readGame, readItem } from "./read-game";
import { readGroups, readGuests, readPlayers } from "./read-people";
import { readPlay, type References } from "./read-play";

function parseAtPath<T>(
	schema: z.ZodType<T>,
	json: unknown,
	path: PropertyKey[],
): T {
	const { data, error } = schema.safeParse(json);
	if (!error) return data;
	const issuePath = [...path, ...(error.issues[0]?.path ?? [])];
	throw invalid(
		`This BG Stats export is damaged at "${issuePath.join(".")}". Export it again.`,
	);
}

/** Yields each play, and then the rest of the file. */
function* readBatches(file: BgStatsExport): Generator<ImportBatch> {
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
	const playOmissions: PlayOmissions[] = [];
	const playedGameIds = new Set<string>();
	const skipped: Skip[] = [];
	const countOccurrence = createOccurrenceCounter();
	for (const [index, json] of file.plays.entries()) {
		const filePlay = parseAtPath(bgStatsPlay, json, ["plays", index]);
		playOmissions.push(pick(filePlay, ["ignored", "playImages", "rating"]));
		for (const { gameRefId } of [filePlay, ...filePlay.expansionPlays])
			playedGameIds.add(gameRefId);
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
		yield { plays: [play] };
	}
	// A game that was only played is created by its plays, so it must not be reported as skipped.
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
	yield {
		items,
		records: [
			...readGuests(file, references.players),
			...(isShared ? [] : readGroups(file, references.players)),
			...challenges.records,
		],
		skipped: [...skipped, ...challenges.skipped],
		remarks: [
			...describeOmissions(file, playOmissions),
			...describeOmission(
				references.partialSheetCount,
				"score sheet's rows for players whom they can't be tied to (totals are kept)",
				"score sheets' rows for players whom they can't be tied to (totals are kept)",
			),
		],
		isMeUnknown,
	};
}

/** Undefined unless the JSON is a BG Stats export. */
export function readBgStats(json: unknown): Iterable<ImportBatch> | undefined {
	if (
		typeof json !== "object" ||
		!json ||
		!("games" in json && "plays" in json)
	)
		return undefined;
	return readBatches(parseAtPath(bgStatsExport, json, []));
}
