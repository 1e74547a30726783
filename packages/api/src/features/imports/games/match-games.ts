import { uniqBy } from "es-toolkit";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import type { CleanGame } from "../prepare/clean-game";
import { chooseGame } from "./choose-game";
import { insertManualGames, readCandidates, type NewGame } from "./repository";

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
	return [id, externalId, year, isManual, name].join();
}

/** Finds the game that each source game stands for, and makes a manual game where there is none. */
export async function matchGames(
	scope: ChunkScope,
	games: CleanGame[],
): Promise<(game: CleanGame) => string> {
	// A manual game's id follows from its row, so a later import finds it even after it is renamed or linked.
	const sources = uniqBy(games, getMatchKey).map((source) => ({
		source,
		manualId: deriveId(scope.viewer.id, source.identity),
		matchedId: scope.matchedGameIds.get(getMatchKey(source)),
	}));
	// An earlier chunk's match is looked up by id alone, which follows a link that was made since.
	const newSources = sources.filter(({ matchedId }) => !matchedId);
	const candidates = await readCandidates(scope, {
		ids: sources.flatMap(
			({ source, manualId, matchedId }) =>
				matchedId ?? (source.id ? [source.id, manualId] : manualId),
		),
		externalIds: newSources.flatMap(({ source }) => source.externalId ?? []),
		nameKeys: newSources.flatMap(({ source }) => listNameKeys(source)),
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

	const gameIds = new Map<string, string>();
	for (const { source, manualId, matchedId } of sources) {
		const { id, externalId, year } = source;
		const choice =
			under(`id ${matchedId ?? id}`)[0] ??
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
		const matchKey = getMatchKey(source);
		scope.matchedGameIds.set(
			matchKey,
			typeof choice === "string" ? gameId : choice.id,
		);
		gameIds.set(matchKey, gameId);
	}
	await insertManualGames(scope, made);
	return (game) => gameIds.get(getMatchKey(game)) as string;
}
