import { randomBytes } from "node:crypto";
import type { Request, Response } from "express";
import { Op, type WhereOptions } from "sequelize";
import { ApiError, notFound } from "@lidlift/core/http/api-error";
import { getLinkPath } from "@lidlift/core/links/link-path";
import {
	MAX_PERSONAL_LINK_COUNT,
	personalLinkKind,
	type PersonalLinkKind,
	type ShareLink,
} from "@lidlift/core/links/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { ShareLinkRow } from "@lidlift/db/models/sharing-models";
import type { Context } from "../../context";
import { findProfile } from "../profile/repository";
import { findSession } from "../sign-in/identify";
import { hasBlocked } from "../visibility/block-repository";

/** `db` may be a transaction. */
type LinkScope = Pick<Context, "db" | "settings">;

export interface ActiveLink extends ShareLinkRow {
	owner: Profile;
}

export interface LinkVisit {
	link: ActiveLink;
	/** Null for a visitor who is not signed in. */
	visitor: Profile | null;
}

// Hex, because chat apps cut a trailing "-" or "_" off a URL.
const TOKEN_ENCODING = "hex";
const TOKEN_BYTE_COUNT = 16;
const MAX_LISTED_LINK_COUNT = 1_000;

function buildUnexpiredCondition(): WhereOptions<ShareLinkRow> {
	return {
		[Op.or]: [{ expiresAt: null }, { expiresAt: { [Op.gt]: new Date() } }],
	};
}

export function toShareLink(
	{ settings }: Pick<Context, "settings">,
	row: ShareLinkRow,
	ownerHandle: string,
): ShareLink {
	return {
		id: row.id,
		kind: row.kind,
		token: row.token,
		url: settings.PUBLIC_URL + getLinkPath(row, ownerHandle),
		title: row.title,
		createdAt: row.createdAt.toISOString(),
		expiresAt: row.expiresAt?.toISOString() ?? null,
	};
}

/** The caller limits the number of links. */
export async function createLink(
	scope: LinkScope,
	owner: Profile,
	fields: Pick<ShareLinkRow, "kind"> &
		Partial<Pick<ShareLinkRow, "title" | "expiresAt">>,
): Promise<ShareLink> {
	const { models, transaction } = scope.db;
	const token = randomBytes(TOKEN_BYTE_COUNT).toString(TOKEN_ENCODING);
	const row = await models.ShareLink.create(
		{ ...fields, token, profileId: owner.id },
		{ transaction },
	);
	return toShareLink(scope, row, owner.handle);
}

export function createPersonalLink(
	{ db: database, settings }: LinkScope,
	owner: Profile,
	kind: PersonalLinkKind,
): Promise<ShareLink> {
	return database.inTransaction(async (db) => {
		await db.lock(`share-links:${owner.id}`);
		const linkCount = await db.models.ShareLink.count({
			where: { profileId: owner.id, kind: personalLinkKind.options },
			transaction: db.transaction,
		});
		if (linkCount >= MAX_PERSONAL_LINK_COUNT)
			throw new ApiError(
				409,
				"too_many_links",
				`You can have at most ${MAX_PERSONAL_LINK_COUNT} links. Turn one off in Settings.`,
			);
		return createLink({ db, settings }, owner, { kind });
	});
}

export async function listLinks(
	scope: LinkScope,
	owner: Profile,
): Promise<ShareLink[]> {
	const rows = await scope.db.models.ShareLink.findAll({
		where: { profileId: owner.id, ...buildUnexpiredCondition() },
		order: [["createdAt", "DESC"]],
		limit: MAX_LISTED_LINK_COUNT,
		transaction: scope.db.transaction,
	});
	return rows.map((row) => toShareLink(scope, row, owner.handle));
}

export async function revokeLink(
	db: Database,
	ownerId: string,
	id: string,
): Promise<void> {
	const deletedCount = await db.models.ShareLink.destroy({
		where: { id, profileId: ownerId },
		transaction: db.transaction,
	});
	if (deletedCount === 0) throw notFound("Link");
}

/** Null for a wrong, revoked or expired token, and for a signed-in visitor whom the owner has blocked. Call it outside any transaction. */
export async function findLinkVisit(
	call: { context: Context; request: Request; response: Response },
	token: string,
): Promise<LinkVisit | null> {
	const { context, request, response } = call;
	const { db } = context;
	response.set("X-Robots-Tag", "noindex, nofollow");
	const row = await db.models.ShareLink.findOne({
		where: { token, ...buildUnexpiredCondition() },
	});
	const owner = row && (await findProfile(db, row.profileId));
	if (!row || !owner) return null;

	const session = await findSession(context, request, response);
	const visitor = session?.profile ?? null;
	const isBlocked =
		visitor !== null &&
		(await hasBlocked(db, { blockerId: owner.id, blockedId: visitor.id }));
	return isBlocked ? null : { link: { ...row.get(), owner }, visitor };
}

/** Throws the same 404 for every cause, so that a blocked visitor can't tell a block from a revocation. */
export async function requireLinkVisit(call: {
	context: Context;
	request: Request;
	response: Response;
	params: { token: string };
}): Promise<LinkVisit> {
	const visit = await findLinkVisit(call, call.params.token);
	if (!visit) throw notFound("Link");
	return visit;
}
