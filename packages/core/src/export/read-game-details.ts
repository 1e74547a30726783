import { parsePlayerCounts } from "../games/fact-lists";
import { toRatingFields } from "../games/ratings";
import { shelfDetails } from "../games/shelf-details";
import type { SourceRecord } from "../imports/batch";
import type { ExportedGame } from "./format";
import type { GameHeading } from "./games-csv";
import type { RowReader } from "./row-reader";

type GameRow = RowReader<GameHeading>;

/** If the two columns disagree, "Rating" was edited in a spreadsheet. */
function readRating(row: GameRow): number | null {
	const rating = row.readDecimal("Rating");
	const exactRating = row.readDecimal("Exact rating");
	return toRatingFields(exactRating).rating === rating ? exactRating : rating;
}

/** Reads the columns of games.csv that 1.0 did not write, and the fields that depend on them. */
export function readGameDetails(
	row: GameRow,
): Pick<ExportedGame, "rating"> & Partial<ExportedGame> {
	const originalName = row.readText("Original name");
	const baseName = row.readText("Base game");
	const designers = row.readList("Designers");
	return {
		...(originalName && { name: originalName, ownName: row.readText("Name") }),
		rating: readRating(row),
		designers: designers.length > 0 ? designers : null,
		minAge: row.readInteger("Min age"),
		bestPlayerCounts: row.readValue(
			"Best players",
			"player counts",
			parsePlayerCounts,
		),
		recommendedPlayerCounts: row.readValue(
			"Recommended players",
			"player counts",
			parsePlayerCounts,
		),
		coverUrl: row.readText("Cover"),
		baseGame: baseName
			? {
					id: row.readText("Lidlift base game id")?.toLowerCase() ?? null,
					name: baseName,
					year: null,
					externalId: null,
					isManual: false,
				}
			: null,
		ownFields: row.readList("Own details"),
	};
}

/** The shelf's details in the rows of games.csv. An archive has them as records already. */
export function listDetailRecords(
	games: readonly ExportedGame[],
): SourceRecord[] {
	return games.flatMap(({ ownFields = [], baseGame, ...game }) => {
		if (ownFields.length === 0) return [];
		const values = {
			...game,
			name: game.ownName ?? null,
			baseGameId: baseGame ? "baseGame" : null,
		};
		const fields = Object.entries(values).filter(([field]) =>
			ownFields.includes(field),
		);
		return {
			collection: shelfDetails.name,
			fields: { ...Object.fromEntries(fields), gameId: "game" },
			games: {
				game,
				...(baseGame && ownFields.includes("baseGameId") && { baseGame }),
			},
		};
	});
}
