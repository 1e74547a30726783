import { gameFacts } from "../games/schemas";
import type { DifficultyRange, Filters } from "./filters";

export type UrlParams = Record<string, string | string[] | undefined>;

function readFact(
	fact: "minPlayers" | "playMinutes" | "difficulty",
	text: unknown,
): number | undefined {
	if (text === undefined) return undefined;
	return gameFacts.shape[fact].safeParse(Number(text)).data ?? undefined;
}

function readRange(text: UrlParams[string]): DifficultyRange | undefined {
	if (typeof text !== "string") return undefined;
	const [min, max] = text.split("-").map((end) => readFact("difficulty", end));
	return min && max && min <= max ? { min, max } : undefined;
}

/** Anyone can type an address, so a value that makes no sense leaves its filter off. */
export function filtersFromParams(params: UrlParams): Filters {
	return {
		players: readFact("minPlayers", params.players),
		bestAt: readFact("minPlayers", params.best),
		maxMinutes: readFact("playMinutes", params.minutes),
		difficulty: readRange(params.difficulty),
		tags: [params.tag ?? []].flat().filter(Boolean),
	};
}

/** Names every parameter, so that merging it into an address clears the filters that are off. */
export function filtersToParams({
	players,
	bestAt,
	maxMinutes,
	difficulty,
	tags,
}: Filters): UrlParams {
	return {
		players: players?.toString(),
		best: bestAt?.toString(),
		minutes: maxMinutes?.toString(),
		difficulty: difficulty && `${difficulty.min}-${difficulty.max}`,
		tag: tags?.length ? [...tags] : undefined,
	};
}
