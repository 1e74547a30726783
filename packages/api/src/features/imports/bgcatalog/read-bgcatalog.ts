import { invalid } from "@lidlift/core/http/api-error";
import {
	playKey,
	type ImportBatch,
	type SourceGame,
	type SourceItem,
	type SourceSeat,
} from "@lidlift/core/imports/batch";
import type { PlayRule } from "@lidlift/core/plays/schemas";
import { findReadySheet } from "@lidlift/core/score-sheets/find-ready-sheet";
import { plural } from "@lidlift/core/words";
import { bgCatalogBackup, type BgCatalogBackup } from "./backup-schema";

type BackupGame = BgCatalogBackup["games"][number];

function readGame(game: BackupGame): SourceGame {
	return {
		name: game.name,
		externalId: game.bggId,
		year: game.yearPublished,
		minPlayers: game.minPlayers,
		maxPlayers: game.maxPlayers,
		playMinutes: game.maxPlayTime || game.minPlayTime,
		isExpansion: game.expansion,
	};
}

function readItem(game: BackupGame): SourceItem {
	return {
		game: readGame(game),
		status:
			game.own || game.fortrade ? "owned" : game.wishlist ? "wishlist" : null,
		addedAt: `${game.addedDate.slice(0, 10)}T12:00:00.000Z`,
		privateNote: game.notes,
	};
}

function readParticipantsByPlayId({
	players,
	playersPlays,
}: BgCatalogBackup): Map<string, SourceSeat[]> {
	const playersById = new Map(players.map((player) => [player.id, player]));
	const participantsByPlayId = new Map<string, SourceSeat[]>();
	for (const entry of playersPlays) {
		const player = playersById.get(entry.playerId);
		const participants = participantsByPlayId.get(entry.playId) ?? [];
		participants.push({
			who: player?.me
				? "me"
				: !player || player.isAnonymous
					? "anonymous"
					: "guest",
			name: player?.name,
			score: entry.score,
			isWinner: entry.winner,
			team: /^\d+$/.test(entry.team) ? `Team ${entry.team}` : null,
			isStartPlayer: entry.startPlayer,
			turnOrder: entry.seatOrder || null,
		});
		participantsByPlayId.set(entry.playId, participants);
	}
	// A play without teams has the same team number on every player.
	for (const participants of participantsByPlayId.values())
		if (new Set(participants.map(({ team }) => team)).size === 1)
			for (const participant of participants) participant.team = null;
	return participantsByPlayId;
}

/** The backup stores no rule, so the game's own applies unless the play contradicts it. */
function getRule(
	gameRule: PlayRule | undefined,
	participants: SourceSeat[],
): PlayRule | undefined {
	const isSplit =
		new Set(participants.map(({ isWinner }) => isWinner)).size > 1;
	const hasScores = participants.some(({ score }) => Number(score));
	return (gameRule === "cooperative" && isSplit) ||
		(gameRule === "noPoints" && hasScores)
		? "highest"
		: gameRule;
}

function describeOmissions({ plays, customData }: BgCatalogBackup): string[] {
	const photoCount = plays.filter(({ image }) => image).length;
	return [
		...(photoCount > 0
			? [`${plural(photoCount, "play photo")} left out.`]
			: []),
		...(customData.length > 0
			? [`${plural(customData.length, "custom field value")} left out.`]
			: []),
	];
}

/** Undefined unless `json` is a BG Catalog backup. */
export function readBgCatalog(json: unknown): ImportBatch | undefined {
	if (typeof json !== "object" || !json || !("playersPlays" in json))
		return undefined;
	const { data: backup, error } = bgCatalogBackup.safeParse(json);
	if (!backup)
		throw invalid(
			`This BG Catalog backup is damaged at "${error.issues[0]?.path.join(".")}". Export it again.`,
		);

	const games = new Map(backup.games.map((game) => [game.id, readGame(game)]));
	const rules = new Map(
		[...games].map(([id, game]) => [id, findReadySheet(game)?.rule]),
	);
	const places = new Map(backup.locations.map(({ id, name }) => [id, name]));
	const participantsByPlayId = readParticipantsByPlayId(backup);
	const playedGameIds = new Set(backup.plays.map(({ gameId }) => gameId));
	return {
		// A game that was only played is created by its plays, so it must not be reported as skipped.
		items: backup.games.flatMap((game) => {
			const item = readItem(game);
			return item.status || item.privateNote || !playedGameIds.has(game.id)
				? item
				: [];
		}),
		plays: backup.plays.flatMap((play) => {
			const game = games.get(play.gameId);
			if (!game) return [];
			const seats = participantsByPlayId.get(play.id) ?? [];
			const rule = getRule(rules.get(play.gameId), seats);
			const playedOn = play.playDate.slice(0, 10);
			return {
				// `id` is a row number, which another installation uses for another play.
				keys: [playKey("bgcatalog", `${play.id}:${play.gameId}:${playedOn}`)],
				game,
				playedOn,
				loggedAt: `${playedOn}T${play.playDate.slice(11, 19)}Z`,
				durationMin: play.length,
				place: places.get(play.locationId),
				notes: play.notes,
				rule,
				unfinished: play.noInStats,
				nobodyWon:
					rule === "cooperative" &&
					!play.noInStats &&
					seats.length > 0 &&
					!seats.some(({ isWinner }) => isWinner),
				seats,
			};
		}),
		skipped: backup.plays
			.filter(({ gameId }) => !games.has(gameId))
			.map(({ playDate }) => ({
				name: `Play of ${playDate.slice(0, 10)}`,
				reason: "Its game is not in the file",
			})),
		remarks: describeOmissions(backup),
		isMeUnknown: !backup.players.some(({ me }) => me),
	};
}
