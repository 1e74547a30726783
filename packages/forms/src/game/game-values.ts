import {
	formatPlayerCounts,
	parseDesigners,
	parsePlayerCounts,
} from "@lidlift/core/games/fact-lists";
import { changeGame } from "@lidlift/core/games/game-records";
import { gameFacts, type GameFacts } from "@lidlift/core/games/schemas";
import type { ApiError } from "@lidlift/core/http/api-error";

export type GameField = keyof GameFacts;

/** The form holds text, so that what was typed stays as typed. */
export type GameValues = Record<GameField, string>;

type Reading =
	| { facts: GameFacts; problems?: undefined }
	| { facts?: undefined; problems: Partial<GameValues> };

const fields = gameFacts.keyof().options;

export function toGameValues(facts: Partial<GameFacts>): GameValues {
	const values = Object.fromEntries(
		fields.map((field) => [field, String(facts[field] ?? "")]),
	) as GameValues;
	return {
		...values,
		designers: facts.designers?.join(", ") ?? "",
		bestPlayerCounts: formatPlayerCounts(facts.bestPlayerCounts ?? []),
		recommendedPlayerCounts: formatPlayerCounts(
			facts.recommendedPlayerCounts ?? [],
		),
	};
}

function readNumber(text: string): number | null {
	return text.trim() === "" ? null : Number(text);
}

/** Text without a count gives an empty list, which the schema rejects. */
function readPlayerCounts(text: string): number[] | null {
	return text.trim() === "" ? null : (parsePlayerCounts(text) ?? []);
}

export function readGameValues(values: GameValues): Reading {
	const { data, error } = gameFacts.safeParse({
		name: values.name,
		year: readNumber(values.year),
		minPlayers: readNumber(values.minPlayers),
		maxPlayers: readNumber(values.maxPlayers),
		playMinutes: readNumber(values.playMinutes),
		difficulty: readNumber(values.difficulty.replace(",", ".")),
		designers: parseDesigners(values.designers),
		minAge: readNumber(values.minAge),
		bestPlayerCounts: readPlayerCounts(values.bestPlayerCounts),
		recommendedPlayerCounts: readPlayerCounts(values.recommendedPlayerCounts),
	});
	if (error)
		return {
			problems: Object.fromEntries(
				error.issues.map(({ path, message }) => [path[0], message]),
			),
		};
	try {
		return { facts: changeGame(data, {}) };
	} catch (playersReversed) {
		return { problems: { maxPlayers: (playersReversed as ApiError).message } };
	}
}
