import type { WhereAttributeHash } from "sequelize";
import { notFound } from "@lidlift/core/http/api-error";
import type { NightPlan } from "@lidlift/core/nights/collection";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { NightKey, NightReplyRow } from "@lidlift/db/models/night-models";
import type { ActiveLink } from "../links/service";
import { findProfile } from "../profile/repository";
import { listBlockedPairIds } from "./repository";

export interface StoredNight {
	key: NightKey;
	plan: NightPlan;
	host: Profile;
}

/** In a transaction it locks the plan's row, which serializes all writes to the night. */
async function findNight(
	db: Database,
	{ hostId, nightId }: NightKey,
): Promise<StoredNight | null> {
	const { models, transaction } = db;
	const row = await models.collections.gameNights.findOne({
		where: { profileId: hostId, id: nightId, deleted: false },
		transaction,
		lock: transaction !== undefined,
	});
	const host = row && (await findProfile(db, hostId));
	if (!row || !host) return null;
	return { key: { hostId, nightId }, plan: row.get() as NightPlan, host };
}

export async function requireHostedNight(
	db: Database,
	hostId: string,
	nightId: string,
): Promise<StoredNight> {
	const night = await findNight(db, { hostId, nightId });
	if (!night) throw notFound("Game night");
	return night;
}

/** A night that the viewer hosts, was invited to or replied to. A block between them and the host hides it. */
export async function requireVisibleNight(
	db: Database,
	viewerId: string,
	nightId: string,
): Promise<StoredNight> {
	const hosted = await findNight(db, { hostId: viewerId, nightId });
	if (hosted) return hosted;
	const reply = await db.models.NightReply.findOne({
		where: { profileId: viewerId, nightId },
		transaction: db.transaction,
	});
	if (!reply || (await listBlockedPairIds(db, viewerId)).includes(reply.hostId))
		throw notFound("Game night");
	return requireHostedNight(db, reply.hostId, nightId);
}

export async function requireLinkedNight(
	db: Database,
	link: ActiveLink,
): Promise<StoredNight> {
	const key = await db.models.NightLink.findByPk(link.id, {
		transaction: db.transaction,
	});
	const night = key && (await findNight(db, key));
	if (!night) throw notFound("Link");
	return night;
}

export type ReplyModel = InstanceType<Database["models"]["NightReply"]>;

export function listReplies(
	{ models, transaction }: Database,
	{ key }: StoredNight,
	where?: WhereAttributeHash<NightReplyRow>,
): Promise<ReplyModel[]> {
	return models.NightReply.findAll({
		where: { ...key, ...where },
		transaction,
	});
}

/** Resolves to the number of deleted replies. */
export function deleteReplies(
	{ models, transaction }: Database,
	{ key }: StoredNight,
	where?: WhereAttributeHash<NightReplyRow>,
): Promise<number> {
	return models.NightReply.destroy({
		where: { ...key, ...where },
		transaction,
	});
}
