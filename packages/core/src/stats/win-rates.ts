import { hasResult, outcomeFor } from "../plays/results";
import type { Participant, Play } from "../plays/schemas";
import {
	compareNumericKeys,
	getLabelKey,
	groupPlays,
	type Label,
} from "./group-plays";
import { getTurnOrder } from "./play-facts";
import { winRecord } from "./win-record";

export interface WinRate {
	/** The value of the filter field that has the dimension's name. */
	key: string;
	name: string;
	/** Counts only plays with a result. */
	playCount: number;
	winCount: number;
}

export type WinRateDimension = "role" | "turnOrder" | "variant" | "playerCount";

/** A label wins a play if any participant who has it won, whoever that was. */
function getParticipantWinRates(
	plays: readonly Play[],
	getLabel: (participant: Participant) => Label,
): WinRate[] {
	return groupPlays(plays.filter(hasResult), (play) =>
		play.participants.map(getLabel),
	).map((group) => ({
		key: group.key,
		name: group.name,
		playCount: group.plays.length,
		winCount: group.plays.filter((play) =>
			play.participants.some(
				(participant) =>
					participant.isWinner &&
					getLabelKey(getLabel(participant)) === group.key,
			),
		).length,
	}));
}

function getOwnWinRates(
	plays: readonly Play[],
	profileId: string,
	getLabel: (play: Play) => Label,
): WinRate[] {
	const ownPlays = plays.filter((play) => outcomeFor(play, profileId));
	return groupPlays(ownPlays, (play) => [getLabel(play)]).map((group) => ({
		key: group.key,
		name: group.name,
		playCount: group.plays.length,
		winCount: winRecord(group.plays, profileId).wins,
	}));
}

// By count, because by rate a role that won its only play would lead the list.
function compareWinCounts(a: WinRate, b: WinRate): number {
	return b.winCount - a.winCount || a.playCount - b.playCount;
}

/** A variant or a player count applies to the whole table, so its rate is that of `profileId`. */
export function getWinRates(
	plays: readonly Play[],
	profileId: string,
): Record<WinRateDimension, WinRate[]> {
	return {
		role: getParticipantWinRates(plays, ({ role }) => role).sort(
			compareWinCounts,
		),
		turnOrder: getParticipantWinRates(plays, getTurnOrder).sort(
			compareNumericKeys,
		),
		variant: getOwnWinRates(plays, profileId, ({ variant }) => variant).sort(
			compareWinCounts,
		),
		playerCount: getOwnWinRates(
			plays,
			profileId,
			({ participants }) => participants.length,
		).sort(compareNumericKeys),
	};
}
