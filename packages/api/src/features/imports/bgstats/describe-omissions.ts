import type { BgStatsExport } from "./export-shape";

/** Summary remarks for the data in `file` that has no equivalent in Lidlift. */
export function describeOmissions(file: BgStatsExport): string[] {
	const { games, plays, players, locations, challenges } = file;
	const seats = plays.flatMap((play) => play.playerScores);
	const remarks = [];
	if (plays.some((play) => play.ignored))
		remarks.push(
			"Plays that BG Stats ignores are marked unfinished, which keeps them out of win rates and bests.",
		);
	if (plays.some((play) => play.playImages.includes("{")))
		remarks.push("Photos are not part of a BG Stats export.");
	if (seats.some((seat) => seat.startPlayer || seat.newPlayer))
		remarks.push("Left out: the marks for starting player and new player.");
	if (games.some((game) => game.previouslyPlayedAmount > 0))
		remarks.push("Left out: counts of plays from before you started logging.");
	if ([...players, ...locations].some(({ tags }) => tags.length > 0))
		remarks.push("Left out: tags on players and locations.");
	if (challenges.length > 0) remarks.push("Left out: challenges.");
	return remarks;
}
