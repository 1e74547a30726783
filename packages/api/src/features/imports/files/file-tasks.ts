import { serialize } from "node:v8";
import { constants, deflateSync } from "node:zlib";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import type { CleanItem } from "../prepare/clean-item";
import {
	prepareBatch,
	ROW_KEY,
	type CleanBatch,
} from "../prepare/prepare-batch";
import type { SummaryParts } from "../summary";
import { inChunks } from "../turn";
import { readSourceFile, type SourceFile } from "./read-source-file";

const PREVIEW_ROWS = 5;

type FilePreview = Omit<ImportPreview, "uploadId" | "name">;

/** Serialized and compressed in chunks, so that the main thread deserializes and holds one chunk's objects at a time. */
export interface Packed {
	total: number;
	chunks: Uint8Array[];
}

export interface PackedFile {
	items: Packed;
	rowKeys: Packed;
	plays: Packed;
	photos: { key: string; name: string; gameName: string }[];
	summary: SummaryParts;
}

export interface ParsedFile {
	preview: FilePreview;
	packed: PackedFile;
}

/** Keeps the first row of each game. `prepareBatch` sorts owned copies first. */
function removeDuplicateCopies(items: CleanItem[]): CleanItem[] {
	const itemsByGame = new Map<string, CleanItem>();
	for (const item of items)
		if (!itemsByGame.has(item.game.identity))
			itemsByGame.set(item.game.identity, item);
	return [...itemsByGame.values()];
}

function previewBatch({
	items: rows,
	plays,
	summary,
}: CleanBatch): Omit<FilePreview, "source" | "sheet"> {
	const items = removeDuplicateCopies(rows);
	return {
		counts: {
			owned: items.filter((item) => item.status === "owned").length,
			wishlist: items.filter((item) => item.status === "wishlist").length,
			ratings: items.filter((item) => item.rating).length,
			plays: plays.length,
		},
		games: items.slice(0, PREVIEW_ROWS).map(({ game, status, rating }) => {
			const { name, year, minPlayers, maxPlayers, playMinutes, difficulty } =
				game;
			return {
				name,
				year,
				minPlayers,
				maxPlayers,
				playMinutes,
				difficulty,
				status,
				rating,
			};
		}),
		plays: plays.slice(0, PREVIEW_ROWS).map(({ game, playedOn, seats }) => ({
			name: game.name,
			playedOn,
			seats: seats.map(({ guestName, total, isWinner }) => ({
				guestName,
				total,
				isWinner,
			})),
		})),
		remarks: summary.remarks,
	};
}

function pack(things: unknown[]): Packed {
	return {
		total: things.length,
		chunks: inChunks(things).map((chunk) =>
			deflateSync(serialize(chunk), { level: constants.Z_BEST_SPEED }),
		),
	};
}

function packBatch({ items, plays, summary }: CleanBatch): PackedFile {
	return {
		items: pack(items),
		rowKeys: pack(
			plays.flatMap(({ keys }) =>
				keys.filter((key) => key.startsWith(ROW_KEY)),
			),
		),
		plays: pack(plays),
		photos: plays.flatMap(({ keys: [key], photo, game }) =>
			key && photo ? { key, name: photo, gameName: game.name } : [],
		),
		summary,
	};
}

export async function parseFile(file: SourceFile): Promise<ParsedFile> {
	const { source, batch, sheet } = await readSourceFile(file);
	const cleanBatch = prepareBatch(batch);
	return {
		preview: { source, sheet, ...previewBatch(cleanBatch) },
		packed: packBatch(cleanBatch),
	};
}
