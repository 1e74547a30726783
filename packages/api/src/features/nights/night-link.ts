import { DAY_MS } from "@lidlift/core/days";
import type { ShareLink } from "@lidlift/core/links/schemas";
import type { NightPlan } from "@lidlift/core/nights/collection";
import type { Database } from "@lidlift/db/database";
import type { ShareLinkRow } from "@lidlift/db/models/sharing-models";
import type { Context } from "../../context";
import { createLink, toShareLink } from "../links/service";
import type { StoredNight } from "./stored-night";

/** `db` may be a transaction. */
export type NightScope = Pick<Context, "db" | "settings" | "boss">;

const LINK_LIFETIME_MS = 30 * DAY_MS;

function getLinkFields({ title, startsAt }: NightPlan) {
	const latestTime = Math.max(Date.parse(startsAt), Date.now());
	return { title, expiresAt: new Date(latestTime + LINK_LIFETIME_MS) };
}

async function findLinkRow(
	{ models, transaction }: Database,
	{ key }: StoredNight,
): Promise<ShareLinkRow | undefined> {
	const row = await models.NightLink.findOne({
		where: key,
		include: ["link"],
		transaction,
	});
	return row?.get("link") as ShareLinkRow | undefined;
}

export async function findActiveLink(
	scope: Pick<NightScope, "db" | "settings">,
	night: StoredNight,
): Promise<ShareLink | null> {
	const row = await findLinkRow(scope.db, night);
	return row?.expiresAt && row.expiresAt > new Date()
		? toShareLink(scope, row, night.host.handle)
		: null;
}

export async function deleteLink(
	db: Database,
	night: StoredNight,
): Promise<void> {
	const row = await findLinkRow(db, night);
	if (row)
		await db.models.ShareLink.destroy({
			where: { id: row.id },
			transaction: db.transaction,
		});
}

export async function renewLink(
	scope: NightScope,
	night: StoredNight,
): Promise<ShareLink> {
	const { models, transaction } = scope.db;
	await deleteLink(scope.db, night);
	const link = await createLink(scope, night.host, {
		kind: "night",
		...getLinkFields(night.plan),
	});
	await models.NightLink.create(
		{ ...night.key, linkId: link.id },
		{ transaction },
	);
	// Undoing an import must not delete a night that has since been shared.
	await models.collections.gameNights.update(
		{ importJobId: null },
		{ where: { profileId: night.host.id, id: night.plan.id }, transaction },
	);
	return link;
}

/** Gives an active link the plan's title and date. A revoked or expired link stays so. */
export async function updateLink(
	scope: NightScope,
	night: StoredNight,
): Promise<void> {
	const { models, transaction } = scope.db;
	const link = await findActiveLink(scope, night);
	if (link)
		await models.ShareLink.update(getLinkFields(night.plan), {
			where: { id: link.id },
			transaction,
		});
}
