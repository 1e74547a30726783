import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { readGames } from "../../games/repository";
import type { ChunkScope } from "../chunk-scope";
import { requestUnmatchedLookups } from "../games/link-by-external-id";
import { importItems } from "../items/import-items";
import type { Attempt } from "../jobs/attempt";
import { importPhotos } from "../plays/import-photos";
import { claimKeyedPlays, importPlays } from "../plays/import-plays";
import { hasLoggedPlays } from "../plays/repository";
import { importRecords } from "../records/import-records";
import { importRules } from "../rules/import-rules";
import { takeParsedUpload } from "./parse-upload";
import { toSourceGame } from "./source-file";
import { readChunks, type SpoolSection } from "./spool";
import { withUpload } from "./uploads";

export async function importFile(
	attempt: Attempt,
	uploadId: string,
	choices: MappingChoices,
): Promise<void> {
	const { context, signal } = attempt;
	await attempt.report("read");
	// The request that started the job checked that the importer may see this game.
	const games = choices.gameId
		? await readGames(context.db, attempt.profileId, [choices.gameId])
		: [];
	const [game] = games.map(toSourceGame);
	const parsed = await takeParsedUpload(
		context,
		uploadId,
		{ choices, game },
		signal,
	);
	const { spool, sections } = parsed;

	async function saveSection<T>(
		section: SpoolSection,
		saveRecords: (scope: ChunkScope, records: T[]) => Promise<void>,
		name?: "games" | "plays",
	): Promise<void> {
		let done = 0;
		for await (const records of readChunks<T>(spool, section)) {
			done += records.length;
			await attempt.saveChunk(
				(scope) => saveRecords(scope, records),
				name && { name, done, total: section.recordCount, note: null },
			);
		}
	}

	try {
		attempt.summary.include(parsed.summary);
		await saveSection(sections.items, importItems, "games");
		await saveSection(sections.records, importRecords);
		if (await hasLoggedPlays(context.db, attempt.profileId))
			await saveSection(sections.rowKeys, claimKeyedPlays);
		await saveSection(sections.plays, importPlays, "plays");
		if (sections.photos.recordCount > 0)
			await withUpload(context.db, uploadId, (path) =>
				importPhotos(attempt, path, spool, sections.photos),
			);
		await importRules(attempt, uploadId, parsed);
	} finally {
		await spool.close();
	}
	await requestUnmatchedLookups(attempt);
}
