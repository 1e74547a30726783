import type { ExportedRules } from "@lidlift/core/export/rules-format";
import type { Game } from "@lidlift/core/games/schemas";
import type { ImportBatch, SourceGame } from "@lidlift/core/imports/batch";
import type { ImportSource } from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type {
	ImportPreview,
	SheetOutline,
} from "@lidlift/core/imports/preview-schemas";
import type {
	SheetContents,
	SheetOptions,
} from "@lidlift/core/imports/sheet/read-play-log";

export interface SourceFile extends SheetOptions {
	path: string;
	choices: MappingChoices;
	/** True only for a file that `downloadBggUser` wrote, which needs no validation. */
	isBggDownload?: boolean;
}

export interface FileBatch extends ImportBatch {
	/** Only our own archive has them. */
	rules?: ExportedRules;
}

export interface FileContents {
	source: ImportSource;
	batches: Iterable<FileBatch> | AsyncIterable<FileBatch>;
	sheet: SheetOutline | null;
	readings?: SheetContents["readings"];
	worksheets?: ImportPreview["worksheets"];
	isNewestFirst?: boolean;
}

export function toSourceGame({ id, name, externalId }: Game): SourceGame {
	return { id, name, externalId };
}
