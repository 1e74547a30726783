import { formatMoney } from "../copies/prices";
import { addToDay, type Day } from "../days";
import { formatCount, formatDate } from "../formats";
import type { Library } from "../library";
import type { Play } from "../plays/schemas";
import { plural } from "../words";
import type { ChallengeFields } from "./collection";
import type { ChallengeSource } from "./grid-rules";
import { listChallengesOn } from "./next-games";
import type { ChallengePace } from "./pace";
import { getChallengeProgress } from "./progress";

export type ChallengePeriod = Pick<ChallengeFields, "startsOn" | "endsOn">;

/** The month or year that starts on `startsOn`. */
export function getPeriodFrom(
	startsOn: Day,
	unit: "month" | "year",
): ChallengePeriod {
	return { startsOn, endsOn: addToDay(addToDay(startsOn, 1, unit), -1, "day") };
}

/** "2027" or "March 2027". Null unless the period is a calendar year or month. */
function getCalendarName({ startsOn, endsOn }: ChallengePeriod): string | null {
	if (
		startsOn.endsWith("-01-01") &&
		endsOn === getPeriodFrom(startsOn, "year").endsOn
	)
		return startsOn.slice(0, 4);
	if (
		startsOn.endsWith("-01") &&
		endsOn === getPeriodFrom(startsOn, "month").endsOn
	)
		return formatDate(startsOn, "monthAndYear");
	return null;
}

export function describeChallengePeriod(period: ChallengePeriod): string {
	return (
		getCalendarName(period) ??
		`${formatDate(period.startsOn, "medium")} to ${formatDate(period.endsOn, "medium")}`
	);
}

/** "10×10 in 2027", "H-index 12". */
export function getDefaultName(
	challenge: ChallengeFields,
	currency: string | null,
): string {
	const { kind, gameCount, playCount, costPerPlay } = challenge;
	const name = {
		games: `${gameCount}×${playCount}`,
		plays: plural(playCount, "play"),
		newGames: plural(gameCount, "new game"),
		alphabet: "A to Z",
		hIndex: `H-index ${gameCount}`,
		costPerPlay: `${formatMoney({ amount: costPerPlay, currency })} a play`,
	}[kind];
	const calendarName = getCalendarName(challenge);
	return calendarName ? `${name} in ${calendarName}` : name;
}

export function describeGoal(
	challenge: ChallengeFields,
	currency: string | null,
): string {
	const { kind, gameCount, playCount, costPerPlay } = challenge;
	return {
		games: `Play ${plural(gameCount, "game")} ${playCount === 1 ? "once" : plural(playCount, "time")} each`,
		plays: `Log ${plural(playCount, "play")}`,
		newGames: `Play ${plural(gameCount, "game")} for the first time`,
		alphabet: "Play a game for each letter",
		hIndex: `Reach an H-index of ${gameCount}`,
		costPerPlay: `Bring each game down to ${formatMoney({ amount: costPerPlay, currency })} a play`,
	}[kind];
}

export function formatProgress(count: number, targetCount: number): string {
	return `${formatCount(count)} of ${formatCount(targetCount)}`;
}

/** "3 ahead · 143 days left", "Completed 4 May 2027". */
export function describePace(
	{ startsOn, endsOn }: ChallengePeriod,
	{ status, completedOn, lead, remainingDayCount }: ChallengePace,
): string {
	if (status === "completed")
		return completedOn
			? `Completed ${formatDate(completedOn, "medium")}`
			: "Completed";
	if (status === "upcoming") return `Starts ${formatDate(startsOn, "medium")}`;
	if (status === "ended") return `Ended ${formatDate(endsOn, "medium")}`;
	const difference = `${formatCount(Math.abs(lead))} ${lead > 0 ? "ahead" : "behind"}`;
	return `${lead === 0 ? "On pace" : difference} · ${plural(remainingDayCount, "day")} left`;
}

/** "10×10: Root is at 8 of 10", for the first challenge that `play` advanced. */
export function describeChallengeStep(
	play: Play,
	library: ChallengeSource & Pick<Library, "challenges">,
): string | null {
	if (!play.playedOn) return null;
	const isThisPlay = ({ id }: Play) => id === play.id;
	for (const challenge of listChallengesOn(library, play.playedOn)) {
		const { rows, steps, targetCount } = getChallengeProgress(
			challenge,
			library,
		);
		const stepCount = steps.map(isThisPlay).lastIndexOf(true) + 1;
		if (stepCount === 0) continue;
		if (stepCount === targetCount) return `${challenge.name}: completed`;

		const row = rows.find(({ plays }) => plays.some(isThisPlay));
		const game = row && library.games.get(row.key);
		return game && row.targetCount > 1
			? `${challenge.name}: ${game.name} is at ${formatProgress(row.plays.findIndex(isThisPlay) + 1, row.targetCount)}`
			: `${challenge.name}: ${formatProgress(stepCount, targetCount)}`;
	}
	return null;
}
