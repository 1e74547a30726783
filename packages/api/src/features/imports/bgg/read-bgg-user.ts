import { sumBy } from "es-toolkit";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import type { ImportStep } from "@lidlift/core/imports/job-schemas";
import { enqueue } from "../../../jobs/define-job";
import { askBgg, type Asker } from "../../bgg/client/ask-bgg";
import { sweepJob } from "../../bgg/growth/sweep-job";
import { saveMentionedGames } from "../../bgg/save-mentioned-games";
import type { CollectionRow } from "../../bgg/xml/read-collection";
import type { Setback } from "../../bgg/xml/read-reply";
import { EXPANSION } from "../../bgg/xml/read-things";
import { describeOmission } from "../describe-omission";
import type { Attempt } from "../jobs/attempt";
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
function createAsker(
	attempt: Attempt,
	step: ImportStep["name"],
	progress?: Pick<ImportStep, "done" | "total">,
): Asker {
	return {
		context: attempt.context,
		signal: attempt.signal,
		onSetback: (setback) =>
			attempt.report(step, { ...progress, note: NOTES[setback] }),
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

async function* readCollection(
	attempt: Attempt,
	username: string,
): AsyncGenerator<ImportBatch> {
	await attempt.report("read");
	const items = await fetchCollection(createAsker(attempt, "read"), username);
	const progress = { done: 0, total: items.length };
	await attempt.report("games", progress);
	await saveMentionedGames(
		createAsker(attempt, "games", progress),
		items.map((item) => item.game),
	);
	yield {
		items,
		remarks: describeOmission(
			items.filter((item) => item.hasUnsupportedStatus).length,
			"“Want to play” or “Want in trade” mark",
		),
	};
	await attempt.report("games", { ...progress, done: items.length });
	await enqueue(attempt.context, sweepJob, {});
}

async function* readPlays(
	attempt: Attempt,
	username: string,
): AsyncGenerator<ImportBatch> {
	// A play that is logged meanwhile pushes one that we have read onto the next page.
	const seen = new Set<string>();
	let ratingCount = 0;
	let total: number | null = null;
	await attempt.report("plays");
	for (let page = 1; ; page++) {
		const asker = createAsker(attempt, "plays", { done: seen.size, total });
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
		yield playsToBatch(records);
		ratingCount += sumBy(played, (record) => record.ratingCount);
		for (const { id } of records) seen.add(id);
		total = Math.max(reply.total, seen.size);
		if (seen.size === total && reply.records.length < PLAYS_PER_PAGE) break;
		await attempt.report("plays", { done: seen.size, total });
	}
	yield {
		remarks: describeOmission(
			ratingCount,
			"rating of a single play",
			"ratings of single plays",
		),
	};
	await attempt.report("plays", { done: seen.size, total: seen.size });
}

/** Yields the collection first, then the plays page by page. */
export async function* readBggUser(
	attempt: Attempt,
	username: string,
): AsyncGenerator<ImportBatch> {
	yield* readCollection(attempt, username);
	yield* readPlays(attempt, username);
}
