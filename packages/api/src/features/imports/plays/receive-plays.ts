import { randomUUID } from "node:crypto";
import { byId } from "@lidlift/core/index-rows";
import {
	getParticipantDetails,
	getPlayDetails,
} from "@lidlift/core/plays/fields";
import type { Play } from "@lidlift/core/plays/schemas";
import { readGames } from "../../games/repository";
import { lockPlays, type StoredPlay } from "../../plays/repository";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import { matchGames } from "../games/match-games";
import type { CleanPlay } from "../prepare/clean-play";
import { ALREADY_IN_HISTORY, DELETED_PLAY } from "../skip-reasons";
import { readErasedKeys, readKeyedPlays, readOriginals } from "./repository";

interface Arrival {
	source: CleanPlay;
	/** As it would be stored if it were new. */
	play: Play;
	/** The play that an earlier import filed under one of its keys. */
	held: StoredPlay | undefined;
	newKeys: string[];
}

const ID_PREFIX_LENGTH = 6;

/** One job's ids share a prefix, so that its plays lie together in each index instead of rewriting all of its pages. */
function derivePlayId(jobId: string, key: string): string {
	return (
		jobId.slice(0, ID_PREFIX_LENGTH) +
		deriveId(jobId, key).slice(ID_PREFIX_LENGTH)
	);
}

/** Looks each play up by its keys, and passes on those that may still add something. */
export async function receivePlays(
	scope: ChunkScope,
	plays: CleanPlay[],
): Promise<Arrival[]> {
	const { viewer, summary } = scope;
	const allKeys = plays.flatMap(({ keys, roundOf }) =>
		roundOf ? [...keys, roundOf] : keys,
	);
	const keyed = await readKeyedPlays(scope, allKeys);
	const originals = await readOriginals(scope, allKeys);
	const stored = await lockPlays(
		scope.db,
		[...keyed.values()].flatMap((one) => (one.made ? [] : one.playId)),
	);
	const erasedKeys = await readErasedKeys(scope, allKeys);

	const open = plays.flatMap((source) => {
		const [original] = source.keys.flatMap((key) => originals.get(key) ?? []);
		const [filed] = source.keys.flatMap((key) => keyed.get(key) ?? []);
		const held = filed && stored.get(filed.playId);
		const isErased = source.keys.some((key) => erasedKeys.has(key));
		if (isErased || original?.isGone || held?.deleted)
			summary.skip(DELETED_PLAY, source.game.name);
		else if (original) summary.skip(ALREADY_IN_HISTORY, source.game.name);
		else if (!filed?.made) return { source, held };
		return [];
	});

	const storedGames = byId(
		stored.size === 0
			? []
			: await readGames(
					scope.db,
					viewer.id,
					[...stored.values()].map(({ gameId }) => gameId),
				),
	);
	// Matching by name again could give another game than it did, so only a different BoardGameGeek id counts as a change.
	const keepsGame = ({ game }: CleanPlay, held: StoredPlay): boolean => {
		const externalId = storedGames.get(held.gameId)?.externalId;
		return !externalId || !game.externalId || externalId === game.externalId;
	};
	const gameIdOf = await matchGames(
		scope,
		open.flatMap(({ source, held }) =>
			held && keepsGame(source, held)
				? source.expansions
				: [source.game, ...source.expansions],
		),
	);
	// A new play's id follows from its key, so a round can name a first play that has yet to come.
	const playIdOf = (key: string) =>
		(originals.get(key) ?? keyed.get(key))?.playId ??
		derivePlayId(scope.jobId, key);
	return open.map(({ source, held }) => {
		const { keys, game, expansions, participants } = source;
		const play: Play = {
			id: playIdOf(keys[0] as string),
			createdBy: viewer.id,
			gameId: held && keepsGame(source, held) ? held.gameId : gameIdOf(game),
			playedOn: source.playedOn,
			loggedAt: source.loggedAt as string,
			...getPlayDetails(source),
			expansionIds: [...new Set(expansions.map(gameIdOf))],
			roundOf:
				source.roundOf && !keys.includes(source.roundOf)
					? playIdOf(source.roundOf)
					: null,
			photoUrl: null,
			participants: participants.map((participant) => ({
				id: randomUUID(),
				profileId: participant.guestName === null ? viewer.id : null,
				guestId: participant.guestId ?? null,
				guestName: participant.guestName,
				isAnonymous: participant.isAnonymous ?? false,
				categoryScores: participant.categoryScores,
				total: participant.total,
				...getParticipantDetails(participant),
			})),
		};
		return {
			source,
			play,
			held,
			newKeys: keys.filter((key) => !keyed.has(key)),
		};
	});
}
