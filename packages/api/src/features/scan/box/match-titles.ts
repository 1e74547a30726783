import type { Game } from "@lidlift/core/games/schemas";
import { nameKey } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";
import { findSimilarGames } from "./find-similar-games";
import type { TitleGuess } from "./guess-titles";

export interface TitleMatch {
	game: Game;
	/** From 0 to 1, where 1 is an exact match with the most prominent text. */
	score: number;
}

const MAX_MATCH_COUNT = 5;
const MIN_SIMILARITY = 0.3;
/** For the share of a name that occurs anywhere on the box, which combines a title read in fragments. */
const COVERAGE_WEIGHT = 0.25;
const ALTERNATE_NAME_WEIGHT = 0.95;
/** For a name without its subtitle, which is often printed too small to read. */
const MAIN_TITLE_WEIGHT = 0.85;

/** Maps letter sequences that OCR confuses to one spelling. Line detection drops the dot of an "i", so "in" is read as "m". */
function foldConfusables(key: string): string {
	return key
		.replace(/in|ni|rn/g, "m")
		.replace(/[l1]/g, "i")
		.replaceAll("0", "o");
}

function getNgrams(name: string, size: number): Set<string> {
	const text = ` ${foldConfusables(nameKey(name))} `;
	return new Set(
		Array.from({ length: text.length - size + 1 }, (_, index) =>
			text.slice(index, index + size),
		),
	);
}

function countShared(a: Set<string>, b: Set<string>): number {
	return [...a].filter((ngram) => b.has(ngram)).length;
}

/** The Dice coefficient, from 0 to 1. One misread letter changes at most two bigrams. */
function getSimilarity(a: Set<string>, b: Set<string>): number {
	return (2 * countShared(a, b)) / (a.size + b.size);
}

/** Discounts names under five letters, such as "Ra", which misread artwork matches by chance. */
function getLengthWeight(name: string): number {
	return Math.min(1, 0.5 + nameKey(name).length / 10);
}

function createNameScorer(guesses: TitleGuess[]): (name: string) => number {
	const weightedGuesses = guesses.map(({ text, prominence }) => ({
		bigrams: getNgrams(text, 2),
		weight: 0.5 + prominence / 2,
	}));
	const boxTrigrams = new Set(
		guesses.flatMap(({ text }) => [...getNgrams(text, 3)]),
	);
	return (name) => {
		const nameBigrams = getNgrams(name, 2);
		const scores = weightedGuesses.map(({ bigrams, weight }) => {
			const similarity = getSimilarity(nameBigrams, bigrams);
			return similarity < MIN_SIMILARITY ? 0 : similarity * weight;
		});
		const nameTrigrams = getNgrams(name, 3);
		const coverage =
			countShared(nameTrigrams, boxTrigrams) / Math.max(nameTrigrams.size, 1);
		const score =
			Math.max(0, ...scores) * (1 - COVERAGE_WEIGHT) +
			coverage * COVERAGE_WEIGHT;
		return score * getLengthWeight(name);
	};
}

/** Returns the games whose primary or alternate names best match `guesses`, highest score first. */
export async function matchTitles(
	db: Database,
	viewerId: string,
	guesses: TitleGuess[],
): Promise<TitleMatch[]> {
	const games = await findSimilarGames(db, viewerId, guesses);
	const alternateNames = await db.models.GameName.findAll({
		attributes: ["gameId", "nameKey"],
		where: { gameId: games.map((game) => game.id) },
		raw: true,
	});

	const scoreName = createNameScorer(guesses);
	const matches = games.map((game) => ({
		game,
		score: Math.max(
			scoreName(game.name),
			scoreName(game.name.replace(/[:(].*/, "")) * MAIN_TITLE_WEIGHT,
			...alternateNames
				.filter(({ gameId }) => gameId === game.id)
				.map((name) => scoreName(name.nameKey) * ALTERNATE_NAME_WEIGHT),
		),
	}));
	const bestScore = Math.max(0, ...matches.map((match) => match.score));
	return matches
		.filter((match) => match.score > bestScore / 2)
		.sort(
			(a, b) => b.score - a.score || b.game.name.length - a.game.name.length,
		)
		.slice(0, MAX_MATCH_COUNT);
}
