import { z } from "zod";
import {
	challenges,
	type ChallengeFields,
} from "@lidlift/core/challenges/collection";
import { getDefaultName } from "@lidlift/core/challenges/describe-challenge";
import { day } from "@lidlift/core/field-schemas";
import type {
	Skip,
	SourceGame,
	SourceRecord,
} from "@lidlift/core/imports/batch";
import { deriveId } from "../derive-id";
import { createListSchema, flag, number, text } from "../lenient-schemas";

/** The date part of "2026-12-31 23:59:59". Undefined if it is missing or invalid. */
const optionalDay = text.transform(
	(value) => day.safeParse(value.slice(0, 10)).data,
);

export const bgStatsChallenge = z.object({
	uuid: text,
	name: text,
	type: number,
	value1: number,
	value2: number,
	startDate: optionalDay,
	endDate: optionalDay,
	autoFill: flag,
	hardCore: flag,
	completed: flag,
	games: createListSchema(z.object({ gameRefId: text, dontInclude: flag })),
});
type BgStatsChallenge = z.infer<typeof bgStatsChallenge>;

const TYPES = {
	automaticGames: 0,
	chosenGames: 1,
	plays: 2,
	hIndex: 3,
	alphabet: 5,
	costPerPlay: 6,
};

function readGoal({
	type,
	value1,
	value2,
}: BgStatsChallenge): Partial<ChallengeFields> | undefined {
	switch (type) {
		case TYPES.automaticGames:
		case TYPES.chosenGames:
			return { kind: "games", gameCount: value1, playCount: value2 };
		case TYPES.plays:
			return { kind: "plays", playCount: value2 };
		case TYPES.hIndex:
			return { kind: "hIndex", gameCount: value1 };
		case TYPES.alphabet:
			return { kind: "alphabet" };
		case TYPES.costPerPlay:
			return { kind: "costPerPlay", costPerPlay: value2 / 100 };
		default:
			return undefined;
	}
}

/** An automatic challenge also lists the games that BG Stats picked for it, which are not the user's choice. */
function isAutomatic({ type, autoFill }: BgStatsChallenge): boolean {
	return (
		type === TYPES.automaticGames || (autoFill && type !== TYPES.chosenGames)
	);
}

/** `games` is keyed by the file's `gameRefId`. */
export function readChallenges(
	sources: BgStatsChallenge[],
	games: ReadonlyMap<string, { game: SourceGame }>,
): { records: SourceRecord[]; skipped: Skip[] } {
	const records: SourceRecord[] = [];
	const skipped: Skip[] = [];
	for (const source of sources) {
		const { uuid, name, startDate: startsOn, endDate: endsOn } = source;
		const goal = readGoal(source);
		if (!goal || !startsOn || !endsOn) {
			skipped.push({
				name: name || "Unnamed challenge",
				reason: goal
					? "A challenge without a first and last day"
					: "A kind of challenge that Lidlift doesn't know",
			});
			continue;
		}

		const listGameIds = (isExcluded: boolean) =>
			source.games
				.filter(({ dontInclude }) => dontInclude === isExcluded)
				.map(({ gameRefId }) => gameRefId);
		const gameIds = isAutomatic(source) ? [] : listGameIds(false);
		const excludedGameIds = listGameIds(true);
		const fields = {
			...challenges.defaults,
			...goal,
			name,
			startsOn,
			endsOn,
			gameIds,
			excludedGameIds,
		};
		records.push({
			collection: challenges.name,
			fields: {
				...fields,
				id: deriveId(
					"bgstats-challenge",
					uuid.toLowerCase() || [name, source.type, startsOn],
				),
				name: name.trim() || getDefaultName(fields, null),
			},
			games: Object.fromEntries(
				[...gameIds, ...excludedGameIds].flatMap((gameRefId) => {
					const game = games.get(gameRefId)?.game;
					return game ? [[gameRefId, game]] : [];
				}),
			),
		});
	}
	return { records, skipped };
}
