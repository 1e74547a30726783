import { z } from "zod";
import { exportedData } from "./format";

export const RULES_FILE_NAME = "rules.json";

export function getRulebookFileName(rulebookId: string): string {
	return `rulebooks/${rulebookId}.pdf`;
}

const sharedFields = {
	game: exportedData.shape.plays.element.shape.game,
	createdAt: z.iso.datetime(),
};
const position = z.int32().nonnegative();
const page = z.int32().positive();

const exportedRulebook = z.object({
	id: z.string(),
	...sharedFields,
	name: z.string(),
	/** The PDF's path in the archive. Null if it is in another part. */
	file: z.string().nullable(),
	/** Only the passages that `questions` cite. */
	passages: z.array(z.object({ position, page, text: z.string() })),
});
export type ExportedRulebook = z.infer<typeof exportedRulebook>;

const exportedQuestion = z.object({
	...sharedFields,
	/** Null for a rulebook that is deleted, or that a housemate uploaded. */
	rulebookId: z.string().nullable(),
	question: z.string(),
	answer: z.string().nullable(),
	citedPages: z.array(page),
	citations: z.array(z.object({ rulebookId: z.string(), position })).max(50),
});
export type ExportedQuestion = z.infer<typeof exportedQuestion>;

export const exportedRules = z.object({
	rulebooks: z.array(exportedRulebook),
	questions: z.array(exportedQuestion),
});
export type ExportedRules = z.infer<typeof exportedRules>;
