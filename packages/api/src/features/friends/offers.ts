import { Op } from "sequelize";
import { nothingToOffer } from "@lidlift/core/friends/friendships";
import { notFound } from "@lidlift/core/http/api-error";
import { foldName } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";
import type { Models } from "@lidlift/db/models/define-models";
import type { PlayOfferRow } from "@lidlift/db/models/friend-models";
import { GUEST_SEATS, spellingsOf } from "../plays/guest-seats";
import { requireFriendship } from "./requests";

type Terms = Pick<PlayOfferRow, "loggerId" | "friendId" | "guestName">;

export interface OpenSeat {
	playId: string;
	seatId: string;
}

/** The guest's seat in each play that the friend neither sits in nor has left. */
export async function findOpenSeats(
	db: Database,
	{ loggerId, friendId, guestName }: Terms,
): Promise<OpenSeat[]> {
	return db.query<OpenSeat>(
		`SELECT DISTINCT ON (p.id) p.id AS "playId", seat.id AS "seatId"
		${GUEST_SEATS} AND NOT p.deleted AND seat.guest_name = ANY ($spellings::text[])
		AND NOT EXISTS (SELECT FROM play_participants WHERE play_id = p.id AND profile_id = $friendId)
		AND NOT EXISTS (SELECT FROM play_departures WHERE play_id = p.id AND profile_id = $friendId)
		ORDER BY p.id, seat.position`,
		{
			loggerId,
			friendId,
			spellings: await spellingsOf(db, loggerId, guestName),
		},
	);
}

async function offersOfGuest(
	db: Database,
	loggerId: string,
	guestName: string,
): Promise<InstanceType<Models["PlayOffer"]>[]> {
	const offers = await db.models.PlayOffer.findAll({
		where: { loggerId },
		transaction: db.transaction,
	});
	return offers.filter(
		(offer) => foldName(offer.guestName) === foldName(guestName),
	);
}

/** A guest is one person, so a new offer of their plays replaces one that still waits. */
export function offerPlays(
	database: Database,
	terms: Terms,
): Promise<{ id: string; playCount: number }> {
	return database.inTransaction(async (db) => {
		const { transaction, models } = db;
		const friendship = await requireFriendship(
			db,
			terms.loggerId,
			terms.friendId,
		);
		const playIds = (await findOpenSeats(db, terms)).map((seat) => seat.playId);
		if (playIds.length === 0) throw nothingToOffer(terms.guestName);
		for (const earlier of await offersOfGuest(
			db,
			terms.loggerId,
			terms.guestName,
		))
			await earlier.destroy({ transaction });
		const { id } = await models.PlayOffer.create(
			{ ...terms, friendshipId: friendship.id, playIds },
			{ transaction },
		);
		return { id, playCount: playIds.length };
	});
}

export async function dropOffer(
	db: Database,
	viewerId: string,
	id: string,
): Promise<void> {
	const dropped = await db.models.PlayOffer.destroy({
		where: { id, [Op.or]: [{ loggerId: viewerId }, { friendId: viewerId }] },
		transaction: db.transaction,
	});
	if (dropped === 0) throw notFound("Offer");
}

export async function renameOfferedGuest(
	db: Database,
	loggerId: string,
	{ from, to }: { from: string; to: string },
): Promise<void> {
	for (const offer of await offersOfGuest(db, loggerId, from))
		await offer.update({ guestName: to }, { transaction: db.transaction });
}
