import { deriveId } from "../derive-id";
import type { CleanGame } from "../prepare/clean-game";
import type { Turn } from "../turn";
import { chooseGame } from "./choose-game";
import { readCandidates } from "./read-candidates";

const REASONS = {
	unknown: "Not in the catalog",
	ambiguous: "Several games have this name",
};

type NewGame = CleanGame & { reason: string | null };

async function makeManualGames(
	{ db, viewer, jobId }: Turn,
	games: NewGame[],
): Promise<void> {
	if (games.length === 0) return;
	await db.query(
		`WITH given AS (
			SELECT * FROM json_to_recordset($games) AS given (
				id uuid, "externalId" integer, name text, "nameKey" text, year integer, "minPlayers" integer,
				"maxPlayers" integer, "playMinutes" integer, difficulty double precision, "isExpansion" boolean, reason text
			)
		), made AS (
			INSERT INTO games
				(id, external_id, name, name_key, year, min_players, max_players, play_minutes, difficulty,
				is_expansion, is_manual, created_by)
			SELECT id, "externalId", name, "nameKey", year, "minPlayers", "maxPlayers", "playMinutes", difficulty,
				"isExpansion", true, $viewerId
			FROM given
		)
		INSERT INTO imported_games (game_id, job_id, reason) SELECT id, $jobId, reason FROM given`,
		{ games: JSON.stringify(games), viewerId: viewer.id, jobId },
	);
}

/** Finds the game that each source game stands for, and makes a manual game where there is none. */
export async function matchGames(
	turn: Turn,
	games: CleanGame[],
): Promise<(game: CleanGame) => string> {
	// A manual game's id follows from its row, so a later import finds it even after it is renamed or linked.
	const sources = [...new Set(games)].map((source) => ({
		source,
		manualId: deriveId(turn.viewer.id, source.identity),
	}));
	const candidates = await readCandidates(turn, {
		ids: sources.flatMap(({ source, manualId }) =>
			source.id ? [source.id, manualId] : manualId,
		),
		externalIds: sources.flatMap(({ source }) => source.externalId ?? []),
		nameKeys: sources.map(({ source }) => source.nameKey),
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
		const clues = [`id ${id}`, `name ${source.nameKey}`];
		if (source.externalId) clues.push(`bgg ${source.externalId}`);
		for (const clue of clues) candidates.set(clue, [...under(clue), game]);
		return id;
	}

	const gameIds = new Map<CleanGame, string>();
	for (const { source, manualId } of sources) {
		const { id, externalId, year } = source;
		const choice =
			under(`id ${id}`)[0] ??
			under(`id ${manualId}`)[0] ??
			chooseGame(
				source,
				{
					sameExternalId: under(`bgg ${externalId}`),
					sameName: under(`name ${source.nameKey}`),
				},
				turn.gameClaims,
			);
		const gameId =
			typeof choice === "string"
				? make(source, manualId, REASONS[choice])
				: choice.gameId;
		if (!turn.gameClaims.has(gameId) && (id || externalId || year))
			turn.gameClaims.set(gameId, { id, externalId, year });
		gameIds.set(source, gameId);
	}
	await makeManualGames(turn, made);
	return (game) => gameIds.get(game) as string;
}
