import type { Day } from "../days";
import type { RouteInput } from "../http/define-route";
import type { Library } from "../library";
import { compareText } from "../names";
import type { playRoutes } from "./routes";
import type { Play } from "./schemas";
import { reseat } from "./seats";

export type NewPlay = RouteInput<typeof playRoutes.createPlay>["body"] & {
	id: string;
};

interface RoundSetting {
	loggerId: string;
	people: Library["people"];
	makeId: () => string;
	now: Date;
	/** For a round after a play with no date or a future one. */
	today: Day;
	/** In a campaign, the players also keep their roles. */
	campaignId?: string;
}

/** Shared by all rounds of one sitting: the id of the first. */
export function sittingId(play: Pick<Play, "id" | "roundOf">): string {
	return play.roundOf ?? play.id;
}

/** Every round of a play's sitting, itself included, first round first. */
export function roundsOf(play: Play, plays: readonly Play[]): Play[] {
	const sitting = sittingId(play);
	return plays
		.filter((other) => sittingId(other) === sitting)
		.sort((a, b) => compareText(a.loggedAt, b.loggedAt));
}

/** The same game, date, place, players and score sheet, with nothing scored yet. */
export function anotherRound(play: Play, setting: RoundSetting): NewPlay {
	// A round follows the one before it even when this device's clock is behind.
	const loggedAt = Math.max(
		setting.now.getTime(),
		Date.parse(play.loggedAt) + 1,
	);
	return {
		id: setting.makeId(),
		roundOf: sittingId(play),
		loggedAt: new Date(loggedAt).toISOString(),
		gameId: play.gameId,
		playedOn:
			play.playedOn && play.playedOn < setting.today
				? play.playedOn
				: setting.today,
		place: play.place,
		rule: play.rule,
		categories: play.categories,
		variant: play.variant,
		tags: play.tags,
		expansionIds: play.expansionIds,
		campaignId: setting.campaignId,
		participants: play.participants.map((seat) => ({
			id: setting.makeId(),
			team: seat.team,
			role: setting.campaignId ? seat.role : null,
			...reseat(seat, setting.people, setting.loggerId),
		})),
	};
}
