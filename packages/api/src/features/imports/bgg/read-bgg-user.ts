import { sumBy } from "es-toolkit";
import type { ImportStep } from "@lidlift/core/imports/job-schemas";
import { enqueue } from "../../../jobs/define-job";
import { askBgg, type Asker } from "../../bgg/client/ask-bgg";
import { sweepJob } from "../../bgg/growth/sweep-job";
import { saveMentionedGames } from "../../bgg/save-mentioned-games";
import type { CollectionRow } from "../../bgg/xml/read-collection";
import type { Setback } from "../../bgg/xml/read-reply";
import { EXPANSION } from "../../bgg/xml/read-things";
import { describeOmission } from "../describe-omission";
import type { ImportRun } from "../import-run";
import { playsToBatch } from "./plays-to-batch";

const PLAYS_PER_PAGE = 100;

const NOTES: Record<Setback, string> = {
	building:
		"BoardGameGeek is getting your collection ready. A large one takes a few minutes.",
	throttled: "BoardGameGeek is busy and has asked us to wait.",
	faulty: "BoardGameGeek is having trouble. Trying again.",
	unreachable: "BoardGameGeek isn't answering. Trying again.",
};

/** Explains each wait beside the step that it holds up. */
function askerAt(
	run: ImportRun,
	step: ImportStep["name"],
	progress?: Pick<ImportStep, "done" | "total">,
): Asker {
	return {
		context: run.context,
		signal: run.signal,
		onSetback: (setback) =>
			run.report(step, { ...progress, note: NOTES[setback] }),
	};
}

/** Asked for in one go, BoardGameGeek labels the expansions as games. */
async function fetchCollection(
	asker: Asker,
	username: string,
): Promise<CollectionRow[]> {
	const query = { username, stats: "1", version: "1" };
	const games = await askBgg(asker, "collection", {
		...query,
		excludesubtype: EXPANSION,
	});
	const expansions = await askBgg(asker, "collection", {
		...query,
		subtype: EXPANSION,
	});
	const expansionIds = new Set(expansions.map((row) => row.game.externalId));
	return [
		...games.filter((row) => !expansionIds.has(row.game.externalId)),
		...expansions,
	];
}

async function importCollection(
	run: ImportRun,
	username: string,
): Promise<void> {
	await run.report("read");
	const items = await fetchCollection(askerAt(run, "read"), username);
	const progress = { done: 0, total: items.length };
	await run.report("games", progress);
	await saveMentionedGames(
		askerAt(run, "games", progress),
		items.map((item) => item.game),
	);
	await run.save({
		items,
		remarks: describeOmission(
			items.filter((item) => item.hasUnsupportedStatus).length,
			"“Want to play” or “Want in trade” mark",
		),
	});
	await run.report("games", { ...progress, done: items.length });
	await enqueue(run.context, sweepJob, {});
}

async function importPlays(run: ImportRun, username: string): Promise<void> {
	// A play that is logged meanwhile pushes one that we have read onto the next page.
	const seen = new Set<string>();
	let ratingCount = 0;
	let total: number | null = null;
	await run.report("plays");
	for (let page = 1; ; page++) {
		const asker = askerAt(run, "plays", { done: seen.size, total });
		const reply = await askBgg(asker, "plays", {
			username,
			page: String(page),
		});
		const records = reply.records.filter((record) => !seen.has(record.id));
		if (records.length === 0) break;

		const played = records.filter(
			(record) => record.isBoardGame && record.quantity > 0,
		);
		await saveMentionedGames(
			asker,
			played.map((record) => record.game),
		);
		await run.save(playsToBatch(records));
		ratingCount += sumBy(played, (record) => record.ratingCount);
		for (const { id } of records) seen.add(id);
		total = Math.max(reply.total, seen.size);
		if (seen.size === total && reply.records.length < PLAYS_PER_PAGE) break;
		await run.report("plays", { done: seen.size, total });
	}
	await run.save({
		remarks: describeOmission(
			ratingCount,
			"rating of a single play",
			"ratings of single plays",
		),
	});
	await run.report("plays", { done: seen.size, total: seen.size });
}

/** The games go onto the shelf first, then the plays page by page. Details fill in behind. */
export async function readBggUser(
	run: ImportRun,
	username: string,
): Promise<void> {
	await importCollection(run, username);
	await importPlays(run, username);
}
