import { formatCount } from "@lidlift/core/formats";
import { plural } from "@lidlift/core/words";
import type { LoadReport } from "./load-catalog-file";
import type { GameReport } from "./load-game-rows";

const MOST_PROBLEMS = 50;

function describeGames(report: GameReport): (string | false)[] {
	const { added, updated, unchanged, leftOut, withoutId, problems } = report;
	return [
		`${plural(added + updated + unchanged, "game")}: ${formatCount(added)} added, ${formatCount(updated)} updated, ${formatCount(unchanged)} unchanged.`,
		report.ignoredIds &&
			`The ID column was ignored, as its numbers don't look like BoardGameGeek's. If they are, head it "bggId".`,
		withoutId > 0 &&
			`${plural(withoutId, "game has", "games have")} no BoardGameGeek id, and went by name and year.`,
		leftOut > 0 && `${plural(leftOut, "row was", "rows were")} left out.`,
		...problems
			.slice(0, MOST_PROBLEMS)
			.map(({ row, text }) => `  Row ${row}: ${text}`),
		problems.length > MOST_PROBLEMS &&
			`  … and ${formatCount(problems.length - MOST_PROBLEMS)} more`,
	];
}

export function describeLoad({ games, barcodes }: LoadReport): string {
	return [
		...(games ? describeGames(games) : []),
		barcodes && `${plural(barcodes.linked, "barcode")} linked.`,
		barcodes?.leftOut &&
			`${plural(barcodes.leftOut, "barcode was", "barcodes were")} left out: not valid, repeated, or for a game that is not in the catalog.`,
	]
		.filter(Boolean)
		.join("\n");
}
