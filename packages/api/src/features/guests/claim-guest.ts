import { chunk } from "es-toolkit";
import { campaigns } from "@lidlift/core/campaigns/collection";
import { indexRecords } from "@lidlift/core/collections/records";
import { guests } from "@lidlift/core/guests/collection";
import { notFound } from "@lidlift/core/http/api-error";
import { gameNights, type NightPlan } from "@lidlift/core/nights/collection";
import { getEndTime } from "@lidlift/core/nights/night-time";
import { findClaimableParticipant } from "@lidlift/core/people/claim-guest";
import { groups } from "@lidlift/core/people/groups";
import { replacePartyGuest } from "@lidlift/core/people/party";
import type { Party } from "@lidlift/core/people/party-schema";
import { getPlayerField } from "@lidlift/core/plays/participant-records";
import { takeSeat } from "@lidlift/core/plays/play-records";
import type { EditStore } from "../../edit-store";
import type { StoreEdit } from "../edits/apply-once";

const PLAY_BATCH_SIZE = 500;

/** Call after a guest's plays moved to `profileId`. Replaces the guest in groups and campaigns, and deletes it unless a play or an upcoming night still has it. */
export async function finishGuestTransfer(
	store: EditStore,
	{
		ownerId,
		guestId,
		profileId,
	}: Record<"ownerId" | "guestId" | "profileId", string>,
): Promise<void> {
	const filter = { ownerId, ids: [guestId], target: guests.name };
	for (const collection of [groups, campaigns]) {
		const rows = await store.readRecords(collection, filter);
		await store.saveRecords(
			collection,
			rows.map((row) => ({
				...row,
				record: replacePartyGuest(row.record as Party, guestId, profileId),
			})),
		);
	}
	// The friend has no invitation, so only the guest keeps them in a night's head count.
	const nights =
		profileId === ownerId ? [] : await store.readRecords(gameNights, filter);
	if (
		nights.some(
			({ record, deleted }) =>
				!deleted && getEndTime(record as NightPlan) > Date.now(),
		)
	)
		return;

	const remainingPlayIds = await store.listGuestPlayIds(ownerId, guestId);
	const guest = indexRecords(
		guests,
		await store.readRecords(guests, filter),
	).get(guestId);
	if (guest && remainingPlayIds.length === 0)
		await store.saveRecords(guests, [{ ...guest, deleted: true }]);
}

export async function claimGuest(
	{ store, viewer, stamp }: StoreEdit,
	requestedId: string,
): Promise<void> {
	const rows = await store.readRecords(guests, {
		ownerId: viewer.id,
		ids: [requestedId],
	});
	const guest = indexRecords(guests, rows).get(requestedId);
	if (!guest) throw notFound("Guest");
	const guestId = guest.record.id as string;

	const playIds = await store.listGuestPlayIds(viewer.id, guestId);
	for (const batch of chunk(playIds, PLAY_BATCH_SIZE)) {
		const plays = await store.lockPlays(batch);
		await store.updatePlays(
			[...plays.values()].flatMap((play) => {
				const participant = findClaimableParticipant(play, guestId, viewer.id);
				if (!participant) return [];
				const stamps = {
					...play.stamps,
					[getPlayerField(participant.id)]: stamp,
				};
				return {
					...play,
					...takeSeat(play, participant.id, viewer.id),
					stamps,
				};
			}),
		);
	}
	await finishGuestTransfer(store, {
		ownerId: viewer.id,
		guestId,
		profileId: viewer.id,
	});
}
