import {
	playKey,
	type ImportBatch,
	type SourceItem,
	type SourceParticipant,
	type SourcePlay,
} from "../imports/batch";
import { getParticipantDetails } from "../plays/fields";
import type {
	ExportedData,
	ExportedGame,
	ExportedPlay,
	ExportedPlayer,
} from "./format";

export function toSourceItem({
	shelf,
	status,
	tags,
	addedAt,
	rating,
	favorite,
	privateNote,
	...game
}: ExportedGame): SourceItem {
	return { game, status, tags, addedAt, rating, favorite, privateNote };
}

function toSourceParticipant(
	player: ExportedPlayer,
	categories: readonly string[],
): SourceParticipant {
	const { name, kind, guestId, scores } = player;
	const categoryScores = new Map<string, number>();
	categories.forEach((category, index) => {
		const score = scores[index];
		if (typeof score === "number") categoryScores.set(category, score);
	});
	// An import tags nobody.
	return {
		who: kind === "friend" ? "guest" : kind,
		name,
		guestId,
		...getParticipantDetails(player),
		rank: player.enteredRank,
		categoryScores,
	};
}

export function toSourcePlay({
	id,
	roundOf,
	players,
	taggedBy,
	campaignName,
	isOverruled,
	...details
}: ExportedPlay): SourcePlay {
	return {
		...details,
		keys: id ? [playKey("lidlift", id)] : [],
		roundOf: roundOf && playKey("lidlift", roundOf),
		participants: players.map((player) =>
			toSourceParticipant(player, details.categories),
		),
	};
}

export function toImportBatch({
	games,
	plays,
	records,
}: ExportedData): ImportBatch {
	return {
		items: games.map(toSourceItem),
		plays: plays.map(toSourcePlay),
		records,
	};
}
