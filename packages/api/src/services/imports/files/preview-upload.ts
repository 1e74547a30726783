import type { MappingChoices } from "@lidlift/core/shapes/import-mapping";
import type { ImportPreview } from "@lidlift/core/shapes/import-preview";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Context } from "../../../context";
import type { UploadedFile } from "../../../http/read-body";
import { runFileTask } from "./file-thread";
import { requireUpload, storeUpload, withUpload } from "./uploads";

/** Stores `file` if it can be parsed, and returns its preview. */
export async function receiveUpload(
	context: Context,
	importer: Profile,
	file: UploadedFile,
): Promise<ImportPreview> {
	const preview = await runFileTask(context, "previewFile", {
		path: file.path,
		choices: {},
		importer,
	});
	const { id, name } = await storeUpload(context.db, file, {
		profileId: importer.id,
		source: preview.source,
	});
	return { ...preview, uploadId: id, name };
}

export async function previewUpload(
	context: Context,
	importer: Profile,
	uploadId: string,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const { name } = await requireUpload(context.db, importer.id, uploadId);
	const preview = await withUpload(context.db, uploadId, (path) =>
		runFileTask(context, "previewFile", { path, choices, importer }),
	);
	return { ...preview, uploadId, name };
}
