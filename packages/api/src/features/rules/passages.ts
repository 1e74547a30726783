import { mergeBoxes } from "@lidlift/core/rules/boxes";
import type { Passage, Rulebook } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import type {
	Citation,
	RulebookChunkRow,
} from "@lidlift/db/models/rules-models";
import { readChunks } from "./repository";

type ChunkReference = Pick<Citation, "rulebookId" | "position">;

export type NamedChunk = RulebookChunkRow & Pick<Passage, "rulebookName">;

export function getChunkKey({ rulebookId, position }: ChunkReference): string {
	return `${rulebookId}/${position}`;
}

/** Returns, by `getChunkKey`, the chunks of `references` that are in one of `rulebooks`. */
export async function readReferencedChunks(
	db: Database,
	rulebooks: Rulebook[],
	references: ChunkReference[],
): Promise<Map<string, NamedChunk>> {
	const chunksByKey = new Map<string, NamedChunk>();
	for (const { id: rulebookId, name: rulebookName } of rulebooks) {
		const position = references
			.filter((reference) => reference.rulebookId === rulebookId)
			.map((reference) => reference.position);
		if (position.length === 0) continue;
		for (const chunk of await readChunks(db, { rulebookId, position }))
			chunksByKey.set(getChunkKey(chunk), { ...chunk, rulebookName });
	}
	return chunksByKey;
}

export function toPassage(
	{ sentences, isAside: _isAside, ...chunk }: NamedChunk,
	{
		marks = [],
		quote = { start: 0, end: chunk.text.length },
	}: Partial<Citation> = {},
): Passage {
	const boxes = sentences.flatMap((sentence) => sentence.boxes);
	return {
		...chunk,
		marks,
		quote,
		highlights: sentences
			.filter(({ start, end }) => start >= quote.start && end <= quote.end)
			.flatMap((sentence) => sentence.boxes),
		region: boxes.length > 0 ? mergeBoxes(boxes) : null,
	};
}
