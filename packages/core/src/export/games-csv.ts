import { toRatingFields } from "../games/ratings";
import { csvHeader, csvLines, joinList, type Cell } from "./cells";
import { copyColumns, type CopyCells } from "./copy-columns";
import type { ExportedGame } from "./format";

const columns = {
	Name: (game) => game.ownName ?? game.name,
	Year: (game) => game.year,
	Status: (game) => game.status,
	Shelf: (game) => game.shelf,
	Tags: (game) => joinList(game.tags),
	Rating: (game) => toRatingFields(game.rating).rating,
	Favorite: (game) => game.favorite,
	"Private note": (game) => game.privateNote,
	"Min players": (game) => game.minPlayers,
	"Max players": (game) => game.maxPlayers,
	Minutes: (game) => game.playMinutes,
	Difficulty: (game) => game.difficulty,
	Expansion: (game) => game.isExpansion,
	"Added at": (game) => game.addedAt,
	"Manual game": (game) => game.isManual,
	"BGG id": (game) => game.externalId,
	"Lidlift game id": (game) => game.id,
	...copyColumns,
	"Exact rating": (game) => game.rating,
	"Original name": (game) => (game.ownName ? game.name : null),
	Designers: (game) => joinList(game.designers ?? []),
	"Min age": (game) => game.minAge,
	"Best players": (game) => joinList(game.bestPlayerCounts?.map(String) ?? []),
	"Recommended players": (game) =>
		joinList(game.recommendedPlayerCounts?.map(String) ?? []),
	Cover: (game) => game.coverUrl,
	"Base game": (game) => game.baseGame?.name,
	"Lidlift base game id": (game) => game.baseGame?.id,
	"Own details": (game) => joinList(game.ownFields ?? []),
} satisfies Record<string, (game: ExportedGame & CopyCells) => Cell>;

export type GameHeading = keyof typeof columns;

export const gameHeadings = Object.keys(columns) as GameHeading[];

export function gamesCsv(games: readonly (ExportedGame & CopyCells)[]): string {
	const cellsOf = Object.values(columns);
	return (
		csvHeader(gameHeadings) +
		csvLines(games.map((game) => cellsOf.map((cellOf) => cellOf(game))))
	);
}
