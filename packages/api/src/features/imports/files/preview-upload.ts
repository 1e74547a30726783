import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Context } from "../../../context";
import type { UploadedFile } from "../../../http/read-body";
import { requireVisibleGame } from "../../games/repository";
import {
	cacheParsedUpload,
	parseLocalFile,
	takeParsedUpload,
} from "./parse-upload";
import { toSourceGame, type SourceFile } from "./source-file";
import { requireUpload, storeUpload } from "./uploads";

async function getParseOptions(
	{ db }: Context,
	importer: Profile,
	choices: MappingChoices,
): Promise<Omit<SourceFile, "path">> {
	if (!choices.gameId) return { choices, importer };
	const game = await requireVisibleGame(db, importer, choices.gameId);
	return { choices, importer, game: toSourceGame(game) };
}

/** Stores `file` if it can be parsed, and returns its preview. */
export async function receiveUpload(
	context: Context,
	importer: Profile,
	file: UploadedFile,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const parsed = await parseLocalFile(context, {
		path: file.path,
		...(await getParseOptions(context, importer, choices)),
	});
	try {
		const { id, name } = await storeUpload(context.db, file, {
			profileId: importer.id,
			source: parsed.preview.source,
		});
		cacheParsedUpload(context, id, parsed);
		return { ...parsed.preview, uploadId: id, name };
	} catch (error) {
		await parsed.spool.close();
		throw error;
	}
}

export async function previewUpload(
	context: Context,
	importer: Profile,
	uploadId: string,
	choices: MappingChoices = {},
): Promise<ImportPreview> {
	const { name } = await requireUpload(context.db, importer.id, uploadId);
	const parsed = await takeParsedUpload(
		context,
		uploadId,
		await getParseOptions(context, importer, choices),
	);
	cacheParsedUpload(context, uploadId, parsed);
	return { ...parsed.preview, uploadId, name };
}
