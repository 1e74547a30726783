import {
	afterAnswer,
	afterRequest,
	notFriends,
	unknownHandle,
} from "@lidlift/core/friends/friendships";
import type { Friendship } from "@lidlift/core/friends/schemas";
import { ApiError, notFound } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { Models } from "@lidlift/db/models/define-models";
import type { Context } from "../../context";
import { rateLimit } from "../../rate-limits/rate-limit";
import { hasBlocked } from "../visibility/block-repository";

type Row = InstanceType<Models["Friendship"]>;

/** Serializes the requests and blocks between two profiles, who may have no friendship row to lock. */
export function lockPair(db: Database, pair: string[]): Promise<void> {
	return db.lock(`friendship:${[...pair].sort().join()}`);
}

function lockFriendship(db: Database, pair: string[]): Promise<Row | null> {
	return db.models.Friendship.findOne({
		where: { requesterId: pair, addresseeId: pair },
		transaction: db.transaction,
		lock: true,
	});
}

/** Keeps the two friends until the transaction ends. */
export async function requireFriendship(
	db: Database,
	viewerId: string,
	friendId: string,
): Promise<Row> {
	const friendship = await lockFriendship(db, [viewerId, friendId]);
	if (friendship?.state !== "accepted") throw notFriends();
	return friendship;
}

const MAX_REQUESTS_PER_HOUR = 60;

const requestRateLimit = rateLimit({
	name: "friend-requests",
	times: MAX_REQUESTS_PER_HOUR,
	perMinutes: 60,
	excess: `You can send at most ${MAX_REQUESTS_PER_HOUR} friend requests an hour`,
});

export async function sendRequest(
	context: Context,
	viewerId: string,
	handle: string,
): Promise<Friendship> {
	await requestRateLimit.spend(context, viewerId);
	return context.db.inTransaction(async (db) => {
		const { transaction, models } = db;
		const addressee = await models.Profile.findOne({
			where: { handle },
			transaction,
		});
		if (!addressee) throw unknownHandle(handle);
		const pair = [viewerId, addressee.id];
		await lockPair(db, pair);
		if (await hasBlocked(db, { blockerId: viewerId, blockedId: addressee.id }))
			throw new ApiError(
				409,
				"blocked",
				`You blocked @${handle}. Unblock them in Settings first.`,
			);
		if (await hasBlocked(db, { blockerId: addressee.id, blockedId: viewerId }))
			throw unknownHandle(handle);
		const existing = await lockFriendship(db, pair);
		const next = afterRequest(existing?.get(), viewerId, addressee.id);
		const saved = existing
			? await existing.update(next, { transaction })
			: await models.Friendship.create(next, { transaction });
		return saved.get();
	});
}

export function answerRequest(
	database: Database,
	viewerId: string,
	id: string,
	answer: "accepted" | "declined",
): Promise<Friendship> {
	return database.inTransaction(async ({ transaction, models }) => {
		const request = await models.Friendship.findByPk(id, {
			transaction,
			lock: true,
		});
		const answered = afterAnswer(request?.get(), viewerId, answer);
		await request?.update(answered, { transaction });
		return answered;
	});
}

export async function cancelRequest(
	db: Database,
	viewerId: string,
	id: string,
): Promise<void> {
	const cancelled = await db.models.Friendship.destroy({
		where: { id, requesterId: viewerId, state: "pending" },
		transaction: db.transaction,
	});
	if (cancelled === 0) throw notFound("Request");
}

export function removeFriend(
	database: Database,
	viewerId: string,
	friendId: string,
): Promise<void> {
	return database.inTransaction(async (db) => {
		const friendship = await requireFriendship(db, viewerId, friendId);
		await friendship.destroy({ transaction: db.transaction });
		// An invitation shows the night's place. Someone who has answered stays, like anyone who replied by link.
		for (const [hostId, profileId] of [
			[viewerId, friendId],
			[friendId, viewerId],
		])
			await db.models.NightReply.destroy({
				where: { hostId, profileId, answer: null },
				transaction: db.transaction,
			});
	});
}
