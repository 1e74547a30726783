import { uniqBy } from "es-toolkit";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import type { CleanGame } from "../prepare/clean-game";
import { chooseGame } from "./choose-game";
import {
	insertManualGames,
	listReplacedGameIds,
	readCandidates,
	type NewGame,
} from "./repository";

const REASONS = {
	unknown: "Not in the catalog",
	ambiguous: "Several games have this name",
};

/** The name's key, then the key with a leading "The" added or removed. An exported manual game is never such a variant. */
function listNameKeys({ name, nameKey, isManual }: CleanGame): string[] {
	if (isManual) return [nameKey];
	return [
		nameKey,
		/^the\s/i.test(name) ? nameKey.slice("the".length) : `the${nameKey}`,
	];
}

/** Equal for source games that agree in everything that a match depends on. */
function getMatchKey({
	id,
	externalId,
	year,
	isManual,
	name,
}: CleanGame): string {
	return `${id},${externalId},${year},${isManual},${name}`;
}

/** Adds `games` to `scope.matchedGameIds`, and creates a manual game for each that matches none. */
async function matchNewGames(
	scope: ChunkScope,
	games: CleanGame[],
): Promise<void> {
	// A manual game's id follows from its row, so a later import finds it even after it is renamed or linked.
	const sources = games.map((source) => ({
		source,
		manualId: deriveId(scope.viewer.id, source.identity),
		knownId: scope.matchedGameIds.get(getMatchKey(source)) ?? source.id,
	}));
	const candidates = await readCandidates(scope, {
		ids: sources.flatMap(({ manualId, knownId }) =>
			knownId ? [knownId, manualId] : manualId,
		),
		externalIds: games.flatMap(({ externalId }) => externalId ?? []),
		nameKeys: games.flatMap(listNameKeys),
	});
	const under = (clue: string) => candidates.get(clue) ?? [];

	const made: NewGame[] = [];
	function make(source: CleanGame, id: string, reason: string): string {
		made.push({ ...source, id, reason: source.isManual ? null : reason });
		const game = {
			...source,
			id,
			gameId: id,
			isManual: true,
			isOnShelf: false,
		};
		const lookupKeys = [`id ${id}`, `name ${source.nameKey}`];
		if (source.externalId) lookupKeys.push(`bgg ${source.externalId}`);
		for (const clue of lookupKeys) candidates.set(clue, [...under(clue), game]);
		return id;
	}

	for (const { source, manualId, knownId } of sources) {
		const { id, externalId, year } = source;
		const choice =
			under(`id ${knownId}`)[0] ??
			under(`id ${manualId}`)[0] ??
			chooseGame(
				source,
				{
					sameExternalId: under(`bgg ${externalId}`),
					sameName:
						listNameKeys(source)
							.map((key) => under(`name ${key}`))
							.find(({ length }) => length > 0) ?? [],
				},
				scope.gameClaims,
			);
		const gameId =
			typeof choice === "string"
				? make(source, manualId, REASONS[choice])
				: choice.gameId;
		if (!scope.gameClaims.has(gameId) && (id || externalId || year))
			scope.gameClaims.set(gameId, { id, externalId, year });
		scope.matchedGameIds.set(getMatchKey(source), gameId);
	}
	await insertManualGames(scope, made);
}

/** Finds the game that each source game stands for. An earlier chunk's match is reused unless its game was replaced since. */
export async function matchGames(
	scope: ChunkScope,
	games: CleanGame[],
): Promise<(game: CleanGame) => string> {
	const getMatchedId = (game: CleanGame): string =>
		scope.matchedGameIds.get(getMatchKey(game)) ?? "";
	const sources = uniqBy(games, getMatchKey);
	const replacedIds = await listReplacedGameIds(
		scope,
		sources.map(getMatchedId).filter(Boolean),
	);
	const newSources = sources.filter((source) => {
		const matchedId = getMatchedId(source);
		return !matchedId || replacedIds.has(matchedId);
	});
	if (newSources.length > 0) await matchNewGames(scope, newSources);
	return getMatchedId;
}
