import { hash } from "node:crypto";
import { ApiError, invalid, notFound } from "@lidlift/core/http/api-error";
import {
	MAX_REPLY_COUNT,
	MAX_SUGGESTIONS_PER_PERSON,
	type LinkReply,
	type ReplyChange,
} from "@lidlift/core/nights/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import type { NightReplyRow } from "@lidlift/db/models/night-models";
import { toSingleLine } from "../../to-single-line";
import { listFriendIds } from "../visibility/repository";
import { readNightState } from "./read-night";
import { listBlockedPairIds } from "./repository";
import {
	deleteReplies,
	listReplies,
	type ReplyModel,
	type StoredNight,
} from "./stored-night";

// Every function here runs in a transaction that has locked the night.

type ReplyAuthor = Partial<
	Pick<NightReplyRow, "profileId" | "keyHash" | "name">
>;

function checkNotCancelled({ plan }: StoredNight): void {
	if (plan.isCancelled)
		throw new ApiError(409, "night_cancelled", "This game night was cancelled");
}

async function createReply(
	{ models, transaction }: Database,
	{ key }: StoredNight,
	author: ReplyAuthor,
): Promise<ReplyModel> {
	const replyCount = await models.NightReply.count({ where: key, transaction });
	if (replyCount >= MAX_REPLY_COUNT && author.profileId !== key.hostId)
		throw new ApiError(
			409,
			"night_full",
			`A game night takes at most ${MAX_REPLY_COUNT} replies`,
		);
	return models.NightReply.create({ ...key, ...author }, { transaction });
}

async function findOrCreateAccountReply(
	db: Database,
	night: StoredNight,
	profileId: string,
): Promise<ReplyModel> {
	const [existing] = await listReplies(db, night, { profileId });
	if (existing) return existing;
	// An archive keeps a night's id in another account, and a person can attend only one of the copies.
	await db.models.NightReply.destroy({
		where: { profileId, nightId: night.plan.id },
		transaction: db.transaction,
	});
	return createReply(db, night, { profileId });
}

/** Returns a function that maps stored game ids to those on the shortlist, and drops the rest. */
async function createGameIdResolver(
	db: Database,
	night: StoredNight,
): Promise<(storedIds: string[]) => string[]> {
	const { shortlist, redirects } = await readNightState(db, night);
	const listedIds = shortlist.map(({ game }) => game.id);
	return (storedIds) =>
		listedIds.filter((listedId) =>
			storedIds.some((id) => id === listedId || redirects[id] === listedId),
		);
}

async function changeReply(
	db: Database,
	night: StoredNight,
	reply: ReplyModel,
	{ answer, vote }: ReplyChange,
): Promise<void> {
	checkNotCancelled(night);
	if (answer) reply.answer = answer;
	if (vote) {
		const resolveGameIds = await createGameIdResolver(db, night);
		const [gameId] = resolveGameIds([vote.gameId]);
		if (!gameId)
			throw new ApiError(
				409,
				"not_shortlisted",
				"That game is no longer on the shortlist",
			);
		const otherIds = resolveGameIds(reply.votedGameIds).filter(
			(id) => id !== gameId,
		);
		reply.votedGameIds = vote.isVoted ? [...otherIds, gameId] : otherIds;
	}
	await reply.save({ transaction: db.transaction });
}

export async function replyWithAccount(
	db: Database,
	night: StoredNight,
	profileId: string,
	change: ReplyChange,
): Promise<void> {
	await changeReply(
		db,
		night,
		await findOrCreateAccountReply(db, night, profileId),
		change,
	);
}

/** A reply that the same device gave before signing in becomes the account's. */
export async function replyThroughLinkWithAccount(
	db: Database,
	night: StoredNight,
	profileId: string,
	input: LinkReply,
): Promise<void> {
	if ((await listBlockedPairIds(db, profileId)).includes(night.host.id))
		throw notFound("Link");
	const [earlier] = await listReplies(db, night, {
		keyHash: hash("sha256", input.replyKey),
	});
	await earlier?.destroy({ transaction: db.transaction });
	const reply = await findOrCreateAccountReply(db, night, profileId);
	if (earlier && !reply.answer)
		reply.set({ answer: earlier.answer, votedGameIds: earlier.votedGameIds });
	await changeReply(db, night, reply, input);
}

/** Resolves to the reply's id. */
export async function replyWithoutAccount(
	db: Database,
	night: StoredNight,
	input: LinkReply,
): Promise<string> {
	const keyHash = hash("sha256", input.replyKey);
	const name = toSingleLine(input.name ?? "");
	const [existing] = await listReplies(db, night, { keyHash });
	if (!existing && !(name && input.answer))
		throw invalid("Give your name and say if you're coming first");
	const reply = existing ?? (await createReply(db, night, { keyHash, name }));
	if (name) reply.name = name;
	await changeReply(db, night, reply, input);
	return reply.id;
}

export async function removeReply(
	db: Database,
	night: StoredNight,
	id: string,
): Promise<void> {
	if ((await deleteReplies(db, night, { id })) === 0) throw notFound("Reply");
}

export async function suggestGame(
	db: Database,
	night: StoredNight,
	viewer: Profile,
	gameId: string,
): Promise<void> {
	const { models, transaction } = db;
	checkNotCancelled(night);
	const sharingIds = [
		night.host.id,
		...(await listFriendIds(db, night.host.id)),
	];
	if (!sharingIds.includes(viewer.id))
		throw new ApiError(
			403,
			"not_friends",
			"Only the host's friends can add games",
		);
	const ownedCount = await models.ShelfItem.count({
		where: {
			shelfId: getShelfId(viewer),
			gameId,
			status: "owned",
			removed: false,
		},
		transaction,
	});
	if (ownedCount === 0) throw notFound("Game");

	const reply = await findOrCreateAccountReply(db, night, viewer.id);
	const resolveGameIds = await createGameIdResolver(db, night);
	const suggestedGameIds = [
		...new Set([...resolveGameIds(reply.suggestedGameIds), gameId]),
	];
	if (suggestedGameIds.length > MAX_SUGGESTIONS_PER_PERSON)
		throw invalid(`You can add at most ${MAX_SUGGESTIONS_PER_PERSON} games`);
	await reply.update({ suggestedGameIds }, { transaction });
}

export async function removeSuggestion(
	db: Database,
	night: StoredNight,
	viewerId: string,
	gameId: string,
): Promise<void> {
	const resolveGameIds = await createGameIdResolver(db, night);
	const author = viewerId === night.host.id ? {} : { profileId: viewerId };
	const replies = await listReplies(db, night, author);
	for (const reply of replies) {
		const suggestedGameIds = reply.suggestedGameIds.filter(
			(id) => !resolveGameIds([id]).includes(gameId),
		);
		await reply.update({ suggestedGameIds }, { transaction: db.transaction });
	}
}
