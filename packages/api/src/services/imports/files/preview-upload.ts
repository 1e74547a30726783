import type { MappingChoices } from "@lidlift/core/shapes/import-mapping";
import type { ImportPreview } from "@lidlift/core/shapes/import-preview";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Context } from "../../../context";
import type { UploadedFile } from "../../../http/read-body";
import { cleanName } from "../prepare/clean-text";
import { runFileTask } from "./file-thread";
import { requireUpload, storeUpload, withUpload } from "./uploads";

/** Keeps a file that can be read, and tells what it holds. */
export async function receiveUpload(
	context: Context,
	importer: Profile,
	{ path, originalname }: UploadedFile,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const preview = await runFileTask(context, "previewFile", {
		path,
		choices,
		importer,
	});
	const { id, name } = await storeUpload(context.db, path, {
		profileId: importer.id,
		name: cleanName(originalname) ?? "File",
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
