import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Context } from "../../../context";
import type { UploadedFile } from "../../../http/read-body";
import { runFileTask } from "./file-thread";
import { cacheParsedFile, parseUpload } from "./parse-upload";
import { requireUpload, storeUpload } from "./uploads";

/** Stores `file` if it can be parsed, and returns its preview. */
export async function receiveUpload(
	context: Context,
	importer: Profile,
	file: UploadedFile,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const parsedFile = await runFileTask(context, "parseFile", {
		path: file.path,
		choices,
		importer,
	});
	const { preview } = parsedFile;
	const { id, name } = await storeUpload(context.db, file, {
		profileId: importer.id,
		source: preview.source,
	});
	cacheParsedFile(context, id, { choices, parsedFile });
	return { ...preview, uploadId: id, name };
}

export async function previewUpload(
	context: Context,
	importer: Profile,
	uploadId: string,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const { name } = await requireUpload(context.db, importer.id, uploadId);
	const { preview } = await parseUpload(context, uploadId, {
		choices,
		importer,
	});
	return { ...preview, uploadId, name };
}
