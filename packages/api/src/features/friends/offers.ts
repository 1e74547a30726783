import { Op, Transaction } from "sequelize";
import { nothingToOffer } from "@lidlift/core/friends/friendships";
import { pairLookAlikes } from "@lidlift/core/friends/look-alikes";
import { guests } from "@lidlift/core/guests/collection";
import { notFound } from "@lidlift/core/http/api-error";
import { byId } from "@lidlift/core/index-rows";
import { takeSeat } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { createEditStore } from "../../edit-store";
import { readRecords } from "../collections/repository";
import { readGames } from "../games/repository";
import { finishGuestTransfer } from "../guests/claim-guest";
import { indexGuests } from "../guests/service";
import {
	findOfferableParticipants,
	listPlaysOnSharedDays,
	transferParticipants,
} from "./repository";
import { requireFriendship } from "./requests";

interface OfferInput {
	loggerId: string;
	friendId: string;
	guestName: string;
	guestId?: string;
}

/** A guest is one person, so a new offer of their plays replaces a pending one. */
export function offerPlays(
	database: Database,
	input: OfferInput,
): Promise<{ id: string; playCount: number }> {
	return database.inTransaction(async (db) => {
		const { transaction, models } = db;
		const { loggerId, friendId, guestName } = input;
		const friendship = await requireFriendship(db, loggerId, friendId);
		const index = indexGuests(
			await readRecords(db, guests, { ownerId: loggerId }),
		);
		const guestId =
			(index.findById(input.guestId) ?? index.findByName(guestName))?.id ??
			null;
		const offer = { ...input, guestId, friendshipId: friendship.id };
		const playIds = [...(await findOfferableParticipants(db, offer)).keys()];
		if (playIds.length === 0) throw nothingToOffer(guestName);

		await models.PlayOffer.destroy({
			where: { loggerId, guestId },
			transaction,
		});
		const { id } = await models.PlayOffer.create(
			{ ...offer, playIds },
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
	const deletedCount = await db.models.PlayOffer.destroy({
		where: { id, [Op.or]: [{ loggerId: viewerId }, { friendId: viewerId }] },
		transaction: db.transaction,
	});
	if (deletedCount === 0) throw notFound("Offer");
}

/** The offered plays that the friend's history already has, from another logger. */
async function findDuplicates(
	db: Database,
	{ loggerId, friendId }: Pick<OfferInput, "loggerId" | "friendId">,
	participantIds: Map<string, string>,
): Promise<Play[]> {
	const { existing, offered } = await listPlaysOnSharedDays(db, {
		loggerId,
		friendId,
		playIds: [...participantIds.keys()],
	});
	const plays = [...existing, ...offered];
	const profileIds = plays.flatMap((play) =>
		play.participants.flatMap(({ profileId }) => profileId ?? []),
	);
	const people = await db.models.Profile.findAll({
		where: { id: [...new Set(profileIds)] },
		transaction: db.transaction,
	});
	const games = await readGames(db, friendId, [
		...new Set(plays.map((play) => play.gameId)),
	]);
	const pairs = pairLookAlikes(
		offered.map((play) =>
			takeSeat(play, participantIds.get(play.id), friendId),
		),
		existing,
		{ games: byId(games), people: byId(people) },
	);
	return [...pairs.keys()];
}

export function acceptOffer(
	database: Database,
	viewerId: string,
	id: string,
): Promise<{ added: number; alreadyLogged: number }> {
	return database.inTransaction(async (db) => {
		const { transaction, models } = db;
		const options = { where: { id, friendId: viewerId }, transaction };
		const offer = await models.PlayOffer.findOne(options);
		if (!offer) throw notFound("Offer");
		// These are the logger's plays, so this is serialized with the logger's own edits.
		await models.Profile.findByPk(offer.loggerId, {
			transaction,
			lock: Transaction.LOCK.NO_KEY_UPDATE,
		});
		if ((await models.PlayOffer.destroy(options)) === 0)
			throw notFound("Offer");

		const offeredIds = new Set(offer.playIds);
		const participantIds = new Map(
			[...(await findOfferableParticipants(db, offer))].filter(([playId]) =>
				offeredIds.has(playId),
			),
		);
		const duplicates = await findDuplicates(db, offer, participantIds);
		for (const play of duplicates) participantIds.delete(play.id);
		await transferParticipants(db, offer, participantIds);
		if (offer.guestId)
			await finishGuestTransfer(createEditStore(db), {
				ownerId: offer.loggerId,
				guestId: offer.guestId,
				profileId: viewerId,
			});
		return { added: participantIds.size, alreadyLogged: duplicates.length };
	});
}
