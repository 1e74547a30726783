import { formatDecimal } from "../formats";
import type { GameFacts } from "../games/schemas";

export function describePlayers({
	minPlayers,
	maxPlayers,
}: GameFacts): string | null {
	if (minPlayers === null)
		return maxPlayers === null ? null : `≤ ${maxPlayers}`;
	if (maxPlayers === null) return `${minPlayers}+`;
	return minPlayers === maxPlayers
		? `${minPlayers}`
		: `${minPlayers}–${maxPlayers}`;
}

/** Rounds to the one decimal place that the app displays. */
export function roundDifficulty(difficulty: number): number {
	return Math.round(difficulty * 10) / 10;
}

/** "2–4 · 45 min · 1.8/5", without whatever is not known. */
export function describeFacts(game: GameFacts): string {
	return [
		describePlayers(game),
		game.playMinutes && `${game.playMinutes} min`,
		game.difficulty &&
			`${formatDecimal(roundDifficulty(game.difficulty), 1)}/5`,
	]
		.filter(Boolean)
		.join(" · ");
}

const DIFFICULTY_WORDS = [
	{ max: 2, word: "Light" },
	{ max: 3, word: "Medium" },
];

/** "3.8 Heavy" */
export function describeDifficulty(difficulty: number): string {
	const rounded = roundDifficulty(difficulty);
	const word =
		DIFFICULTY_WORDS.find(({ max }) => rounded <= max)?.word ?? "Heavy";
	return `${formatDecimal(rounded, 1)} ${word}`;
}

export function describeYear(year: number): string {
	return year < 0 ? `${-year} BC` : String(year);
}
