import { sumBy } from "es-toolkit";
import { day } from "@lidlift/core/field-schemas";
import { invalid } from "@lidlift/core/http/api-error";
import {
	playKey,
	type ImportBatch,
	type SourceGame,
	type SourceItem,
	type SourceParticipant,
} from "@lidlift/core/imports/batch";
import { toSourceCopies } from "@lidlift/core/imports/copy-flags";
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
		minAge: game.minAge,
		coverUrl: game.urlThumb,
		isExpansion: game.expansion,
	};
}

function readItem(game: BackupGame): SourceItem {
	const forTrade = game.fortrade || game.forTrade;
	const owned = game.own || forTrade;
	const preordered = game.preordered || game.preOrdered;
	const previouslyOwned = game.prevowned || game.prevOwned;
	const isWished =
		game.wishlist || game.wanttobuy || game.wantToBuy || preordered;
	return {
		game: readGame(game),
		status: owned ? "owned" : isWished ? "wishlist" : null,
		copies: toSourceCopies(
			{ owned, forTrade, preordered, previouslyOwned },
			{},
		),
		wishlistPriority: (game.wishlist && game.wishlistPriority) || null,
		rating: game.myRating,
		addedAt: `${game.addedDate.slice(0, 10)}T12:00:00.000Z`,
		privateNote: game.notes,
	};
}

function readParticipantsByPlayId({
	players,
	playersPlays,
}: BgCatalogBackup): Map<string, SourceParticipant[]> {
	const playersById = new Map(players.map((player) => [player.id, player]));
	const participantsByPlayId = new Map<string, SourceParticipant[]>();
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
	participants: SourceParticipant[],
): PlayRule | undefined {
	const isSplit =
		new Set(participants.map(({ isWinner }) => isWinner)).size > 1;
	const hasScores = participants.some(({ score }) => Number(score));
	return (gameRule === "cooperative" && isSplit) ||
		(gameRule === "noPoints" && hasScores)
		? "highest"
		: gameRule;
}

function describeOmissions(backup: BgCatalogBackup): string[] {
	const { plays, images } = backup;
	const countsByNoun = {
		"play photo":
			plays.filter(({ image }) => image).length +
			images.filter(({ imageType }) => imageType === "play").length,
		"custom field value": backup.customData.length,
		"category score": backup.finalScoring.length,
		campaign: backup.campaigns.length,
		loan: backup.lents.length,
		"repeat play": sumBy(plays, ({ quantity }) => Math.max(quantity - 1, 0)),
	};
	return Object.entries(countsByNoun).flatMap(([noun, count]) =>
		count > 0 ? `${plural(count, noun)} left out.` : [],
	);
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
		backup.games.map(
			(game) =>
				[
					game.id,
					game.cooperative
						? "cooperative"
						: findReadySheet(readGame(game))?.rule,
				] as const,
		),
	);
	const gamesByExternalId = new Map(
		[...games.values()].map((game) => [game.externalId, game]),
	);
	const places = new Map(backup.locations.map(({ id, name }) => [id, name]));
	const participantsByPlayId = readParticipantsByPlayId(backup);
	const playedGameIds = new Set(backup.plays.map(({ gameId }) => gameId));
	return {
		// A game that was only played is created by its plays, so it must not be reported as skipped.
		items: backup.games.flatMap((game) => {
			const item = readItem(game);
			return item.status ||
				item.rating ||
				item.copies?.length ||
				item.privateNote ||
				!playedGameIds.has(game.id)
				? item
				: [];
		}),
		plays: backup.plays.flatMap((play) => {
			const game = games.get(play.gameId);
			if (!game) return [];
			const participants = participantsByPlayId.get(play.id) ?? [];
			const rule = getRule(rules.get(play.gameId), participants);
			const playedOn = day.safeParse(play.playDate.slice(0, 10)).data ?? null;
			const unfinished = play.noInStats || play.incomplete;
			return {
				// `id` is a row number, which another installation uses for another play.
				keys: [
					playKey("bgcatalog", `${play.id}:${play.gameId}:${playedOn}`),
					...(play.bggPlayId > 0 ? [playKey("bgg", play.bggPlayId)] : []),
				],
				game,
				playedOn,
				loggedAt: `${playedOn}T${play.playDate.slice(11, 19)}Z`,
				durationMin: play.length,
				place: places.get(play.locationId),
				notes: play.notes,
				rule,
				unfinished,
				expansions: (play.expansionBggIds.match(/[1-9]\d*/g) ?? []).flatMap(
					(id) => gamesByExternalId.get(Number(id)) ?? [],
				),
				nobodyWon:
					rule === "cooperative" &&
					!unfinished &&
					participants.length > 0 &&
					!participants.some(({ isWinner }) => isWinner),
				participants,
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
