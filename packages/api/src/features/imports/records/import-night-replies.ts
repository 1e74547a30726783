import { randomUUID } from "node:crypto";
import { z } from "zod";
import { id, shortText } from "@lidlift/core/field-schemas";
import { byId } from "@lidlift/core/index-rows";
import {
	gameNights,
	MAX_SHORTLIST_LENGTH,
	type NightPlan,
} from "@lidlift/core/nights/collection";
import { getEndTime } from "@lidlift/core/nights/night-time";
import {
	answer,
	MAX_REPLY_COUNT,
	MAX_SUGGESTIONS_PER_PERSON,
} from "@lidlift/core/nights/schemas";
import { toSingleLine } from "../../../to-single-line";
import { readRecords } from "../../collections/repository";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import { matchGames } from "../games/match-games";
import { createOccurrenceCounter } from "../occurrence-counter";
import type { CleanRecord } from "../prepare/prepare-batch";

const MAX_VOTE_COUNT =
	MAX_SHORTLIST_LENGTH + MAX_REPLY_COUNT * MAX_SUGGESTIONS_PER_PERSON;

const sourceReply = z.object({
	id,
	nightId: id,
	title: shortText("The title"),
	isOwnNight: z.boolean(),
	isOwnReply: z.boolean(),
	name: shortText("The name").transform(toSingleLine),
	answer: answer.nullable(),
	createdAt: z.coerce.date().min(0).max(Date.UTC(2200, 0)),
	votedGameIds: z.array(id).max(MAX_VOTE_COUNT),
	suggestedGameIds: z.array(id).max(MAX_SUGGESTIONS_PER_PERSON),
});

function parseReplies({ summary }: ChunkScope, sources: CleanRecord[]) {
	return sources.flatMap(({ fields, games }) => {
		const reply = sourceReply.safeParse(fields).data;
		if (!reply) {
			summary.skip("Game night replies that can't be read", null);
			return [];
		}
		const findGames = (gameIds: string[]) =>
			gameIds.flatMap((gameId) => games[gameId] ?? []);
		return {
			...reply,
			votedGames: findGames(reply.votedGameIds),
			suggestedGames: findGames(reply.suggestedGameIds),
		};
	});
}

/** A night that the account had before this job keeps its own replies. People who reply again to an upcoming night would be listed twice. */
async function selectReplies(scope: ChunkScope, sources: CleanRecord[]) {
	const { db, viewer, jobId, summary } = scope;
	const replies = parseReplies(scope, sources);
	const nightIds = replies.map(({ nightId }) => nightId);
	const nights = await readRecords(db, gameNights, {
		ownerId: viewer.id,
		ids: nightIds,
	});
	const plans = byId(
		nights.flatMap(({ record, importJobId }) =>
			importJobId === jobId ? (record as NightPlan) : [],
		),
	);
	const storedReplies = await db.models.NightReply.findAll({
		attributes: ["nightId"],
		where: { hostId: viewer.id, nightId: [...plans.keys()] },
		transaction: db.transaction,
		raw: true,
	});
	const countReply = createOccurrenceCounter();
	for (const { nightId } of storedReplies) countReply(nightId);

	return replies.filter(({ nightId, title, isOwnNight, isOwnReply }) => {
		const plan = plans.get(nightId);
		if (!isOwnNight)
			summary.skip("Your replies to other people's game nights", title);
		if (!isOwnNight || !plan) return false;
		if (isOwnReply) return true;
		if (getEndTime(plan) < Date.now())
			return countReply(nightId) <= MAX_REPLY_COUNT;
		summary.skip(
			"Replies to upcoming game nights, which need a new invitation",
			title,
		);
		return false;
	});
}

/** Restores the host's votes and, for a past night, everyone else's reply under their name, as if they had no account. */
export async function importNightReplies(
	scope: ChunkScope,
	sources: CleanRecord[],
): Promise<void> {
	const { db, viewer } = scope;
	const replies = await selectReplies(scope, sources);
	const getGameId = await matchGames(
		scope,
		replies.flatMap((reply) => [...reply.votedGames, ...reply.suggestedGames]),
	);
	await db.models.NightReply.bulkCreate(
		replies.map((reply) => ({
			id: deriveId(viewer.id, reply.id),
			hostId: viewer.id,
			nightId: reply.nightId,
			// No device has a key with this hash, so only the host can remove the reply, and nobody can change it.
			...(reply.isOwnReply
				? { profileId: viewer.id }
				: { name: reply.name, keyHash: randomUUID() }),
			answer: reply.answer,
			createdAt: reply.createdAt,
			votedGameIds: reply.votedGames.map(getGameId),
			suggestedGameIds: reply.suggestedGames.map(getGameId),
		})),
		{ ignoreDuplicates: true, transaction: db.transaction },
	);
}
