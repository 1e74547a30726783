import { deriveId } from "../derive-id";

// The ids follow from values that an import preserves, so a record is recognized whichever account's archive it is in.

export function getImportedRulebookId(
	profileId: string,
	{ name, createdAt }: { name: string; createdAt: Date | string },
): string {
	return deriveId(profileId, "rulebook", name, new Date(createdAt));
}

export function getImportedQuestionId(
	profileId: string,
	{ question, createdAt }: { question: string; createdAt: Date | string },
): string {
	return deriveId(profileId, "question", question, new Date(createdAt));
}

/**
 * Until an imported PDF is processed, its cited passages are stored as placeholder chunks, from which `storeText` moves
 * the citations. Their positions are negative, so that such a citation never resolves to an extracted chunk.
 */
export function getPlaceholderPosition(sourcePosition: number): number {
	return -1 - sourcePosition;
}
