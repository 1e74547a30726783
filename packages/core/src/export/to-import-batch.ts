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
	ExportedRecord,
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

/** A copy's `status` follows from the shelf at the time of the export, so the entered one is imported. */
function toSourceRecord(record: ExportedRecord): ExportedRecord {
	const { enteredStatus, ...fields } = record.fields;
	return enteredStatus
		? { ...record, fields: { ...fields, status: enteredStatus } }
		: record;
}

export function toImportBatch({
	profile = {},
	games,
	plays,
	records,
}: ExportedData): ImportBatch {
	const remarks: string[] = [];
	if (profile.friends?.length) remarks.push("An import adds no friends.");
	if (profile.links?.length) remarks.push("An import makes no shared links.");
	return {
		items: games.map(toSourceItem),
		plays: plays.map(toSourcePlay),
		records: records?.map(toSourceRecord),
		remarks,
	};
}
