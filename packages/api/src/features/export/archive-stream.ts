import { open as openFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { omit } from "es-toolkit";
import { ZipFile } from "yazl";
import { csvHeader } from "@lidlift/core/export/cells";
import { exportFiles, type ExportedPlay } from "@lidlift/core/export/format";
import { gamesCsv } from "@lidlift/core/export/games-csv";
import { exportJson } from "@lidlift/core/export/json";
import { formatPlayLines, playHeadings } from "@lidlift/core/export/plays-csv";
import type { ArchivePart } from "@lidlift/core/export/routes";
import { RULES_FILE_NAME } from "@lidlift/core/export/rules-format";
import { covers, getCoverPhotoFileName } from "@lidlift/core/games/covers";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { textStream } from "../../http/text-stream";
import { withTempFile } from "../../temp-files";
import { readCoverPhoto } from "../games/cover-repository";
import { readPhoto } from "../photos/repository";
import { readPieces } from "../stored-files/file-pieces";
import { readExportedProfile } from "./account-repository";
import { isInPart } from "./archive-parts";
import { openExport } from "./open-export";
import { readRules } from "./read-rules";

/**
 * Every part has all the data, and names only its own photos and PDFs, so parts import in any order.
 * Reads each entry only when the zip reaches it, so one page or photo is in memory at a time.
 */
export async function archiveStream(
	db: Database,
	viewer: Profile,
	part: ArchivePart,
): Promise<Readable> {
	const source = await openExport(db, viewer);
	const profile = await readExportedProfile(db, viewer.id);
	const games = source.games();
	const records = (await source.readRecords()).filter(
		({ collection, fields }) =>
			collection !== covers.name || isInPart(String(fields.photoId), part),
	);
	const rules = await readRules(db, viewer.id, part);
	const zip = new ZipFile();
	const output = zip.outputStream as Readable;
	const fail = (error: Error): unknown => output.destroy(error);
	zip.on("error", fail);

	// plays.csv waits here until lidlift.json is complete, so that the plays are read once and the two files agree.
	// The file is already unlinked, so closing it frees the disk space.
	const playsFile = await withTempFile([], (path) => openFile(path, "a+"));
	output.once("close", () => playsFile.close().catch(fail));

	function addText(name: string, createStream: () => Readable): void {
		zip.addReadStreamLazy(name, { compressionLevel: 3 }, (open) =>
			open(null, createStream().on("error", fail)),
		);
	}

	function addJpeg(name: string, readJpeg: () => Promise<Buffer | null>): void {
		zip.addReadStreamLazy(name, { compress: false }, (open) => {
			readJpeg().then((jpeg) => open(null, Readable.from(jpeg ?? [])), fail);
		});
	}

	function addPhoto({ id, photo }: ExportedPlay): void {
		if (id && photo) addJpeg(photo, () => readPhoto(db, viewer.id, id));
	}

	function addCoverPhotos(): void {
		const photoIds = records
			.filter(({ collection }) => collection === covers.name)
			.flatMap(({ fields }) => (fields.photoId as string | null) ?? []);
		for (const id of new Set(photoIds))
			addJpeg(getCoverPhotoFileName(id), () => readCoverPhoto(db, viewer, id));
	}

	function addRules(): void {
		if (rules.rulebooks.length + rules.questions.length === 0) return;
		zip.addBuffer(Buffer.from(JSON.stringify(rules)), RULES_FILE_NAME);
		for (const { id, file } of rules.rulebooks) {
			if (!file) continue;
			zip.addReadStreamLazy(file, { compress: false }, (open) => {
				const pieces = readPieces(db.models.RulebookPiece, id);
				open(null, Readable.from(pieces).on("error", fail));
			});
		}
	}

	// Which photos there are is known only once the plays have gone by.
	async function* playsThenPhotos(): AsyncGenerator<ExportedPlay[]> {
		await playsFile.appendFile(csvHeader(playHeadings));
		for await (const page of source.playPages()) {
			await playsFile.appendFile(formatPlayLines(page));
			const plays = page.map((play) =>
				play.photo && !isInPart(play.photo, part)
					? { ...play, photo: null }
					: play,
			);
			plays.forEach(addPhoto);
			yield plays;
		}
		zip.end();
	}

	zip.addBuffer(Buffer.from(gamesCsv(games)), exportFiles.games);
	const jsonGames = games.map((game) =>
		omit(game, ["copies", "wishlistPriority"]),
	);
	addText(exportFiles.json, () =>
		textStream(
			exportJson({ profile, games: jsonGames, records }, playsThenPhotos()),
		),
	);
	addText(exportFiles.plays, () => playsFile.createReadStream({ start: 0 }));
	addCoverPhotos();
	addRules();
	return output;
}
