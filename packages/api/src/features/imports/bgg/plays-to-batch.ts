import { uniqBy } from "es-toolkit";
import { formatCount } from "@lidlift/core/formats";
import { guests } from "@lidlift/core/guests/collection";
import {
	playKey,
	type ImportBatch,
	type Skip,
	type SourceParticipant,
	type SourcePlay,
} from "@lidlift/core/imports/batch";
import type { BggPlayer, PlayRecord } from "../../bgg/xml/read-plays";
import { deriveId } from "../derive-id";

const MOST_PLAYS_PER_RECORD = 1_000;

/** Only a play with no result stays out of win rates here, so its winners move into the notes. */
function uncountedResult({ countsForWins, participants }: PlayRecord): string {
	const winners = participants
		.filter((participant) => participant.isWinner)
		.map(
			(participant) =>
				participant.name ?? (participant.who === "me" ? "me" : "a guest"),
		);
	if (countsForWins || winners.length === 0) return "";
	return `Won by ${winners.join(", ")}, and left out of win statistics.`;
}

function toSourceParticipant({
	userId,
	...participant
}: BggPlayer): SourceParticipant {
	return participant.who === "guest" && userId
		? { ...participant, guestId: deriveId("bgg user", userId) }
		: participant;
}

/** A record tells one result, so the rest of its quantity gets the date, place and players alone. */
function playsOf(record: PlayRecord): SourcePlay[] {
	const { id, game, date, place, unfinished } = record;
	const participants = record.participants.map(toSourceParticipant);
	const sitting = { game, playedOn: date, place, unfinished };
	const first: SourcePlay = {
		...sitting,
		keys: [playKey("bgg", id)],
		durationMin: record.minutes,
		notes: [record.comments, uncountedResult(record)]
			.filter(Boolean)
			.join("\n\n"),
		participants: participants.map((participant) => ({
			...participant,
			isWinner: participant.isWinner && record.countsForWins,
		})),
	};
	const length = Math.min(record.quantity, MOST_PLAYS_PER_RECORD) - 1;
	const rest = Array.from({ length }, (_, index) => ({
		...sitting,
		keys: [playKey("bgg", `${id}:${index + 2}`)],
		roundOf: playKey("bgg", id),
		participants: participants.map(({ who, name, guestId, team }) => ({
			who,
			name,
			guestId,
			team,
		})),
	}));
	return [first, ...rest];
}

export function playsToBatch(records: PlayRecord[]): ImportBatch {
	const plays: SourcePlay[] = [];
	const skipped: Skip[] = [];
	for (const record of records) {
		const { name } = record.game;
		if (!record.isBoardGame) {
			skipped.push({ name, reason: "Not a board game" });
		} else if (record.quantity < 1) {
			skipped.push({ name, reason: "Logged with a quantity of 0" });
		} else {
			plays.push(...playsOf(record));
			if (record.quantity > MOST_PLAYS_PER_RECORD) {
				skipped.push({
					name,
					reason: `Plays beyond ${formatCount(MOST_PLAYS_PER_RECORD)} in one entry`,
				});
			}
		}
	}
	const linkedGuests = uniqBy(
		plays.flatMap(({ participants }) =>
			participants.filter(({ guestId }) => guestId),
		),
		({ guestId }) => guestId,
	);
	return {
		plays,
		skipped,
		records: linkedGuests.map(({ guestId, name }) => ({
			collection: guests.name,
			fields: { id: guestId, name },
		})),
	};
}
