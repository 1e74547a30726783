import { open, type FileHandle } from "node:fs/promises";
import { pick, uniqBy } from "es-toolkit";
import { tooManyRows } from "@lidlift/core/csv/tidy-csv";
import type { ExportedRules } from "@lidlift/core/export/rules-format";
import { gameFacts } from "@lidlift/core/games/schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { PeopleResolver, UNKNOWN_PLAYER } from "@lidlift/core/imports/people";
import type {
	ImportPreview,
	PreviewGame,
	PreviewPlay,
} from "@lidlift/core/imports/preview-schemas";
import { limits } from "@lidlift/core/limits";
import type { CleanItem } from "../prepare/clean-item";
import type { CleanPlay } from "../prepare/clean-play";
import {
	BatchPreparer,
	isContentKey,
	type CleanRecord,
} from "../prepare/prepare-batch";
import { cleanRules } from "../rules/clean-rules";
import { Summary, type SummaryParts } from "../summary";
import { readSourceFile } from "./read-source-file";
import type { SourceFile } from "./source-file";
import { SectionWriter, writeSection, type SpoolSection } from "./spool";

const PREVIEW_ROWS = 5;
const NOBODY_IS_ME =
	"None of the players is marked as you, so these plays don't count towards your wins and best scores.";

export interface PhotoReference {
	/** The source key of the photo's play. */
	key: string;
	/** The photo's path in the archive. */
	name: string;
	gameName: string;
}

export interface ParsedFile {
	preview: Omit<ImportPreview, "uploadId" | "name">;
	/** The choices with every guess filled in. Parsing with them gives this result again. */
	mapping: MappingChoices;
	sections: Record<
		| "items"
		| "records"
		| "rowKeys"
		| "plays"
		| "photos"
		| "rulebooks"
		| "questions",
		SpoolSection
	>;
	summary: SummaryParts;
}

function toPreviewGame({ game, status, rating }: CleanItem): PreviewGame {
	return { ...pick(game, gameFacts.keyof().options), status, rating };
}

function toPreviewPlay({
	game,
	playedOn,
	unfinished,
	nobodyWon,
	participants,
}: CleanPlay): PreviewPlay {
	return {
		name: game.name,
		playedOn,
		unfinished,
		nobodyWon,
		seats: participants.map(
			({ guestName, total, isWinner = false, rank = null, role = null }) => ({
				guestName,
				total,
				isWinner,
				rank,
				role,
			}),
		),
	};
}

async function parseIntoSpool(
	file: SourceFile,
	spool: FileHandle,
): Promise<ParsedFile> {
	const {
		source,
		sheet,
		batches,
		readings = [],
		worksheets = [],
		isNewestFirst = source === "lidlift",
	} = await readSourceFile(file);
	const summary = new Summary();
	// A spreadsheet's reader has already marked the importer, who may have no name in it.
	const resolver = new PeopleResolver(
		sheet ? { merges: file.choices.merges } : file.choices,
	);
	const preparer = new BatchPreparer(summary, {
		people: resolver,
		isNewestFirst,
	});
	const items = new SectionWriter<CleanItem>(spool);
	const records = new SectionWriter<CleanRecord>(spool);
	const rowKeys = new SectionWriter<string>(spool);
	const plays = new SectionWriter<CleanPlay>(spool);
	const photos = new SectionWriter<PhotoReference>(spool);
	const allItems: CleanItem[] = [];
	const firstPlays: CleanPlay[] = [];
	let isMeUnknown = false;
	let rules: ExportedRules = { rulebooks: [], questions: [] };

	for await (const sourceBatch of batches) {
		isMeUnknown ||= sourceBatch.isMeUnknown === true;
		rules = sourceBatch.rules ?? rules;
		const batch = preparer.prepareBatch(sourceBatch);
		for (const item of batch.items) {
			items.append(item);
			allItems.push(item);
		}
		for (const record of batch.records) records.append(record);
		for (const play of batch.plays) {
			const [key = ""] = play.keys;
			plays.append(play);
			if (isContentKey(key)) rowKeys.append(key);
			if (play.photo)
				photos.append({ key, name: play.photo, gameName: play.game.name });
			if (firstPlays.length < PREVIEW_ROWS) firstPlays.push(play);
		}
		if (allItems.length + plays.section.recordCount > limits.importRows)
			throw tooManyRows();
	}

	// Owned copies come first, so a game counts as owned if any copy is.
	const games = uniqBy(allItems, (item) => item.game.identity);
	const people = resolver.listPeople();
	const isMeMissing = people.length > 0 && !people.some(({ isMe }) => isMe);
	const mustChooseMe = isMeMissing && isMeUnknown && file.choices.me !== null;
	const problem = sheet?.problem ?? (mustChooseMe ? UNKNOWN_PLAYER : null);
	if (isMeMissing && problem?.code !== UNKNOWN_PLAYER.code)
		summary.remark(NOBODY_IS_ME);
	const { rulebooks, questions } = cleanRules(rules, summary);
	const summaryParts = summary.parts();
	return {
		mapping: sheet?.mapping ?? file.choices,
		preview: {
			source,
			sheet,
			counts: {
				owned: games.filter((item) => item.status === "owned").length,
				wishlist: games.filter((item) => item.status === "wishlist").length,
				ratings: games.filter((item) => item.rating).length,
				plays: plays.section.recordCount,
				rulebooks: rulebooks.filter(({ file }) => file).length || undefined,
				questions: questions.length || undefined,
			},
			games: games.slice(0, PREVIEW_ROWS).map(toPreviewGame),
			plays: firstPlays.map(toPreviewPlay),
			people,
			readings: readings.map(({ numbers, plays: examples }) => ({
				numbers,
				plays: new BatchPreparer(new Summary(), {
					people: new PeopleResolver({ merges: file.choices.merges }),
				})
					.prepareBatch({ plays: examples })
					.plays.map(toPreviewPlay),
			})),
			worksheets,
			problem,
			remarks: summaryParts.remarks,
		},
		sections: {
			items: items.finish(),
			records: records.finish(),
			rowKeys: rowKeys.finish(),
			plays: plays.finish(),
			photos: photos.finish(),
			rulebooks: writeSection(spool, rulebooks),
			questions: writeSection(spool, questions),
		},
		summary: summaryParts,
	};
}

/** Writes the file's records to `spoolPath`, so that neither this process nor the server holds all of them. */
export async function parseFile({
	spoolPath,
	...file
}: SourceFile & { spoolPath: string }): Promise<ParsedFile> {
	const spool = await open(spoolPath, "w");
	return parseIntoSpool(file, spool).finally(() => spool.close());
}
