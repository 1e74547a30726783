import { randomUUID } from "node:crypto";
import { finishGuestTransfer } from "@lidlift/api/features/guests/claim-guest";
import { indexGuests } from "@lidlift/api/features/guests/service";
import { nothingToOffer } from "@lidlift/core/friends/friendships";
import { pairLookAlikes } from "@lidlift/core/friends/look-alikes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { notFound } from "@lidlift/core/http/api-error";
import { getPlayerField } from "@lidlift/core/plays/participant-records";
import { takeSeat } from "@lidlift/core/plays/play-records";
import { handle } from "../handle";
import { visiblePlays } from "../visibility";
import { savePlay, type OfferRow, type World } from "../world";
import { requireFriendship } from "./friends";

/** Each play of the guest that the friend can join, as it would be with the friend in the guest's seat. */
function listOfferablePlays(
	world: World,
	{ loggerId, friendId, guestId }: Omit<OfferRow, "id" | "playIds">,
) {
	return [...world.plays.values()].flatMap(
		({ value, deleted, departedIds }) => {
			const seat = value.participants.find(
				(participant) => guestId && participant.guestId === guestId,
			);
			const hasOrHadSeat =
				departedIds.includes(friendId) ||
				value.participants.some(({ profileId }) => profileId === friendId);
			if (!seat || deleted || hasOrHadSeat || value.createdBy !== loggerId)
				return [];
			return { seatId: seat.id, play: takeSeat(value, seat.id, friendId) };
		},
	);
}

export const offerEndpoints = [
	handle(friendRoutes.offerPlays, ({ params, body, ...caller }) => {
		const { world, viewer } = caller;
		requireFriendship(caller, params.id);
		const guests = indexGuests([
			...world.records.guests.of(viewer.id).values(),
		]);
		const offer = {
			id: randomUUID(),
			loggerId: viewer.id,
			friendId: params.id,
			...body,
			guestId: (
				guests.findById(body.guestId) ?? guests.findByName(body.guestName)
			)?.id,
		};
		const playIds = listOfferablePlays(world, offer).map(({ play }) => play.id);
		if (playIds.length === 0) throw nothingToOffer(body.guestName);

		for (const { id, loggerId, guestId } of world.offers.values()) {
			if (loggerId === viewer.id && guestId === offer.guestId)
				world.offers.delete(id);
		}
		world.offers.set(offer.id, { ...offer, playIds });
		return { id: offer.id, playCount: playIds.length };
	}),
	handle(friendRoutes.acceptOffer, async ({ params, ...caller }) => {
		const { world, viewer } = caller;
		const offer = world.offers.get(params.id);
		if (offer?.friendId !== viewer.id) throw notFound("Offer");
		world.offers.delete(offer.id);

		const offered = listOfferablePlays(world, offer).filter(({ play }) =>
			offer.playIds.includes(play.id),
		);
		const games = new Map([...world.games].map(([id, row]) => [id, row.value]));
		const duplicates = pairLookAlikes(
			offered.map(({ play }) => play),
			visiblePlays(caller),
			{ games, people: world.profiles },
		);
		const accepted = offered.filter(({ play }) => !duplicates.has(play));
		for (const { play, seatId } of accepted) {
			savePlay(world, play, getPlayerField(seatId), world.now());
			world.offeredSeatIds.add(seatId);
		}
		await finishGuestTransfer(caller.edit.store, {
			ownerId: offer.loggerId,
			guestId: offer.guestId!,
			profileId: viewer.id,
		});
		return { added: accepted.length, alreadyLogged: duplicates.size };
	}),
	handle(friendRoutes.dropOffer, ({ world, viewer, params }) => {
		const offer = world.offers.get(params.id);
		if (offer?.loggerId !== viewer.id && offer?.friendId !== viewer.id)
			throw notFound("Offer");
		world.offers.delete(params.id);
	}),
];
