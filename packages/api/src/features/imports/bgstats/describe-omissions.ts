import { sumBy } from "es-toolkit";
import { describeOmission } from "../describe-omission";
import type {
	BgStatsCopy,
	BgStatsExport,
	BgStatsGame,
	BgStatsPlay,
} from "./export-shape";

export type PlayOmissions = Pick<
	BgStatsPlay,
	"ignored" | "playImages" | "rating"
>;

function hasOwnEditionFacts(copy: BgStatsCopy, game: BgStatsGame): boolean {
	return (
		!["", game.name, game.bggName].includes(copy.gameName) ||
		![0, game.bggYear].includes(copy.year) ||
		!["", game.urlThumb].includes(copy.urlThumb)
	);
}

/** Summary remarks for the data in `file` that has no equivalent in Lidlift. */
export function describeOmissions(
	file: BgStatsExport,
	plays: PlayOmissions[],
): string[] {
	const { games, players, locations, challenges, groups } = file;
	const copies = games.flatMap((game) => game.copies);
	return [
		plays.some((play) => play.ignored)
			? "Plays that BG Stats ignores are marked unfinished, which keeps them out of win rates and bests."
			: [],
		describeOmission(
			plays.filter((play) => play.playImages.includes("{")).length,
			"play's photos, which the file doesn't hold",
			"plays' photos, which the file doesn't hold",
		),
		describeOmission(
			plays.filter((play) => play.rating).length,
			"rating of a single play",
			"ratings of single plays",
		),
		describeOmission(
			sumBy(games, (game) => game.previouslyPlayedAmount),
			"play from before you started logging",
			"plays from before you started logging",
		),
		describeOmission(
			copies.filter((copy) => copy.statusWantToPlay).length,
			"“Want to play” mark",
		),
		describeOmission(
			copies.filter((copy) => copy.statusWantInTrade).length,
			"“Want in trade” mark",
		),
		describeOmission(
			games.flatMap((game) =>
				game.copies.filter((copy) => hasOwnEditionFacts(copy, game)),
			).length,
			"copy's own title, year or picture",
			"copies' own titles, years or pictures",
		),
		describeOmission(
			copies.filter((copy) => copy.metaData?.Barcode).length,
			"barcode",
		),
		describeOmission(
			players.filter((player) => player.bggUsername).length,
			"player's BoardGameGeek username",
			"players' BoardGameGeek usernames",
		),
		describeOmission(
			sumBy(locations, ({ tags }) => tags.length),
			"tag on a place",
			"tags on places",
		),
		describeOmission(
			groups.filter((group) => !group.isDefault).length,
			"saved filter",
		),
		describeOmission(
			challenges.filter(({ hardCore, completed }) => hardCore || completed)
				.length,
			"challenge's “hardcore” or “completed” mark",
			"challenges' “hardcore” or “completed” marks",
		),
	].flat();
}
