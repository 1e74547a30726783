import { randomUUID } from "node:crypto";
import { buildParticipant } from "@lidlift/core/plays/participant-records";
import { proposeWinners } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Dice } from "./dice";
import type { ScoreSheet } from "./score-sheets";

export type Player = { profileId: string } | { guestName: string };

export function sampleResult(
	{ rule = "highest", points = {}, roles }: ScoreSheet,
	players: Player[],
	dice: Dice,
): Pick<Play, "rule" | "categories" | "nobodyWon" | "participants"> {
	const firstRoleIndex = roles ? dice.between(0, roles.length - 1) : 0;
	const participants = players.map((player, index) => {
		const scores = Object.entries(points).map(([category, range]) => [
			category,
			dice.between(...range),
		]);
		return buildParticipant({
			...player,
			id: randomUUID(),
			role: roles?.[(firstRoleIndex + index) % roles.length],
			categoryScores: Object.fromEntries(scores),
		});
	});
	const participantIds = participants.map(({ id }) => id);
	let winnerIds = proposeWinners(rule, participants);
	if (rule === "noPoints") winnerIds = [dice.favor(participantIds)];
	if (rule === "cooperative" && dice.chance(60)) winnerIds = participantIds;
	return {
		rule,
		categories: Object.keys(points),
		nobodyWon: winnerIds.length === 0,
		participants: participants.map((participant) => ({
			...participant,
			isWinner: winnerIds.includes(participant.id),
		})),
	};
}
