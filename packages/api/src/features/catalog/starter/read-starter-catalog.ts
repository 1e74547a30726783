import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import type { CatalogEntry } from "../catalog-entry";

type StarterRow = Record<
	"name" | "year" | "players" | "minutes" | "otherNames",
	string
> &
	Partial<Record<"difficulty" | "fame" | "bggId" | "baseBggIds", string>>;

// Puts our four grades of fame, and expansions at grade 0, on the scale of a count of ratings.
const POPULARITY_BY_FAME = [2_000, 8_000, 20_000, 45_000, 90_000];

function listOf(cell = ""): string[] {
	return cell.split("|").filter(Boolean);
}

async function readList(file: string): Promise<CatalogEntry[]> {
	const csv = await readFile(new URL(file, import.meta.url), "utf8");
	const { data } = Papa.parse<StarterRow>(csv, {
		delimiter: ",",
		header: true,
		skipEmptyLines: true,
	});
	return data.map((row, position) => {
		const [minPlayers, maxPlayers] = row.players.split("-").map(Number);
		return {
			name: row.name,
			externalId: Number(row.bggId) || null,
			year: Number(row.year),
			minPlayers,
			maxPlayers,
			playMinutes: Number(row.minutes) || null,
			difficulty: Number(row.difficulty) || null,
			isExpansion: Boolean(row.baseBggIds),
			popularity: (POPULARITY_BY_FAME[Number(row.fame ?? 0)] ?? 0) - position,
			alternateNames: listOf(row.otherNames),
			baseExternalIds: listOf(row.baseBggIds).map(Number),
		};
	});
}

export async function readStarterCatalog(): Promise<CatalogEntry[]> {
	const lists = await Promise.all(
		["games.csv", "expansions.csv"].map(readList),
	);
	return lists.flat();
}
