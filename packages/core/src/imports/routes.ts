import { z } from "zod";
import { id, idParams, nextCursor, nothing, shortText } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { correction, correctionDecision } from "./correction-schemas";
import { FILE_LIMITS } from "./file-size";
import { importHeadline, importJob, importSource } from "./job-schemas";
import { mappingChoices } from "./mapping-schemas";
import { importPreview } from "./preview-schemas";

// Only our own archive may be this large. Other files are measured once their kind is known.
const file = FILE_LIMITS.archive;

export const importRoutes = {
	uploadImportFile: defineRoute({
		method: "post",
		path: "/imports/uploads",
		summary: "Upload a file and see what importing it would bring",
		status: 201,
		file,
		response: importPreview,
	}),
	previewImport: defineRoute({
		method: "post",
		path: "/imports/uploads/:id/preview",
		summary: "See an upload under another mapping",
		params: idParams,
		body: z.object({ mapping: mappingChoices }),
		response: importPreview,
	}),
	startImport: defineRoute({
		method: "post",
		path: "/imports",
		summary: "Import a BoardGameGeek user, a file, or a file uploaded earlier",
		status: 201,
		file,
		body: z
			.object({
				source: importSource,
				username: shortText("The BoardGameGeek username"),
				/** With `username`: only download the account, for a preview. */
				isPreview: z.boolean(),
				uploadId: id,
				mapping: mappingChoices,
			})
			.partial(),
		response: importJob,
	}),
	listImports: defineRoute({
		method: "get",
		path: "/imports",
		summary: "List your imports, newest first",
		response: z.object({
			imports: z.array(importHeadline),
			bggConnected: z.boolean(),
		}),
	}),
	getImport: defineRoute({
		method: "get",
		path: "/imports/:id",
		summary: "Follow an import, and read its summary",
		params: idParams,
		response: importJob,
	}),
	listCorrections: defineRoute({
		method: "get",
		path: "/imports/:id/corrections",
		summary: "List what has changed in the source since an earlier import",
		params: idParams,
		query: z.object({
			cursor: z
				.string()
				.regex(/^\d{1,18}$/, "That cursor is not valid")
				.optional(),
		}),
		response: z.object({ corrections: z.array(correction), nextCursor }),
	}),
	decideCorrections: defineRoute({
		method: "post",
		path: "/imports/:id/corrections",
		summary:
			"Apply or dismiss an import's corrections, or add them as separate plays",
		params: idParams,
		body: correctionDecision,
		response: importJob,
	}),
	retryImport: defineRoute({
		method: "post",
		path: "/imports/:id/retry",
		summary: "Carry on with an import that failed",
		params: idParams,
		response: importJob,
	}),
	undoImport: defineRoute({
		method: "delete",
		path: "/imports/:id",
		summary:
			"Stop an import and take back what it added, except what you have changed since",
		params: idParams,
		response: nothing,
	}),
};
