import { plural } from "../../words";
import { hasNumberedPlayers } from "./layouts/unnamed-scores";
import type { RowReader } from "./row-reader";

/** What was assumed while reading a play log. The counts are of plays, except that of unread result cells. */
export interface Assumptions {
	isZeroAbsence: boolean;
	isTurnOrder: boolean;
	sideResultCount: number;
	totalOnlyCount: number;
	assumedRuleCount: number;
	unreadResultCount: number;
	firstUnreadResult: string;
}

/** The preview's remark for each assumption that applies. */
export function describeAssumptions(
	reader: RowReader,
	assumptions: Assumptions,
): string[] {
	const {
		unreadResultCount,
		firstUnreadResult,
		assumedRuleCount,
		totalOnlyCount,
	} = assumptions;
	const remarks: string[] = [];
	if (unreadResultCount > 0)
		remarks.push(
			`${plural(unreadResultCount, "result names", "results name")} none of the players, such as ${firstUnreadResult}. That text went into the notes.`,
		);
	if (assumedRuleCount > 0)
		remarks.push(
			`${plural(assumedRuleCount, "play names", "plays name")} no winner and the game's rule is unknown, so the highest score was taken to win.`,
		);
	if (totalOnlyCount > 0)
		remarks.push(
			`${plural(totalOnlyCount, "play keeps", "plays keep")} only the totals, as the score categories are missing or don't add up to them.`,
		);
	if (assumptions.isTurnOrder)
		remarks.push(
			"The positions in this file don't match its results, so they are read as turn order.",
		);
	if (assumptions.isZeroAbsence)
		remarks.push("A score of 0 is read as not having played.");
	if (assumptions.sideResultCount > 0)
		remarks.push(
			"A result of 1 is read as a win for the first player or team.",
		);
	if (hasNumberedPlayers(reader))
		remarks.push(
			"This file doesn't say whose the scores are, so the players are numbered. You can merge each with one of your guests.",
		);
	const { isMeInEveryPlay } = reader.mapping;
	if (isMeInEveryPlay !== null)
		remarks.push(
			`This file doesn't list everyone who played, so you count as a player ${isMeInEveryPlay ? "in every play" : "only where you won"}.`,
		);
	return remarks;
}
