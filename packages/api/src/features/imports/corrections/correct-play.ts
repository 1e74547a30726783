import { pick } from "es-toolkit";
import type { ParticipantDetails } from "@lidlift/core/plays/fields";
import { newlyTagged } from "@lidlift/core/plays/play-records";
import { isDecided } from "@lidlift/core/plays/results";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import type { StoredPlay } from "../../plays/repository";
import {
	DETAILS,
	hasPlainScore,
	isBlank,
	mergeCategories,
	mergeParticipantDetails,
} from "../plays/fill-play";
import { pairParticipants } from "../plays/pair-participants";

/** A photo, or a deletion that was undone, changes nothing that a source has. */
const IGNORED_STAMPS = ["photo", "deleted"];

/** False once the user has edited or deleted the play, or tagged a friend in it. */
export function isCorrectable(play: StoredPlay): boolean {
	return (
		!play.deleted &&
		Object.keys(play.stamps).every((key) => IGNORED_STAMPS.includes(key)) &&
		newlyTagged(play).length === 0
	);
}

function correctParticipant(
	stored: Participant,
	source: Participant,
	sourcePlay: Play,
): Participant {
	const keepsScores =
		source.total === null ||
		(hasPlainScore(source) && source.total === stored.total);
	const { total, categoryScores } = keepsScores ? stored : source;
	const { isWinner } = isDecided(sourcePlay) ? source : stored;
	const isSameResult = total === stored.total && isWinner === stored.isWinner;
	// An unmarked participant is information only if the source marks someone in the play.
	const hasSourceValue = (field: keyof ParticipantDetails): boolean =>
		source[field] === false
			? sourcePlay.participants.some((participant) => participant[field])
			: source[field] !== null;
	return {
		...stored,
		...mergeParticipantDetails((field) =>
			hasSourceValue(field) ? source : stored,
		),
		total,
		categoryScores,
		isWinner,
		rank: source.rank ?? (isSameResult ? stored.rank : null),
	};
}

/** `stored` with the values of `source`. A blank in `source` clears nothing, because the value may come from another source. */
export function correctPlay(stored: StoredPlay, source: Play): StoredPlay {
	const storedBySource = pairParticipants(source, stored);
	const participants =
		source.participants.length === 0
			? stored.participants
			: source.participants.map((participant) => {
					const existing = storedBySource.get(participant);
					return existing
						? correctParticipant(existing, participant, source)
						: participant;
				});
	const fields = DETAILS.filter((field) => !isBlank(source[field]));
	return {
		...stored,
		...pick(source, fields),
		gameId: source.gameId,
		playedOn: source.playedOn ?? stored.playedOn,
		rule: source.rule,
		unfinished: source.unfinished,
		nobodyWon: isDecided(source) ? source.nobodyWon : stored.nobodyWon,
		participants,
		categories: mergeCategories(stored, source, participants),
	};
}

/** `stored` with only the date and results of `source`. Two kinds of source word the other fields differently. */
export function takeResult(stored: Play, source: Play): Play {
	const sourceByStored = pairParticipants(stored, source);
	const takesWinners =
		isDecided(source) && sourceByStored.size === source.participants.length;
	return {
		...stored,
		playedOn: source.playedOn,
		categories: source.categories,
		nobodyWon: takesWinners ? source.nobodyWon : stored.nobodyWon,
		participants: stored.participants.map((participant) => {
			const { total, categoryScores, isWinner, rank } =
				sourceByStored.get(participant) ?? participant;
			return {
				...participant,
				total,
				categoryScores,
				...(takesWinners && { isWinner, rank }),
			};
		}),
	};
}
