import { randomUUID } from "node:crypto";
import {
	cannotLeaveOwnPlay,
	cannotTag,
	createLastCopyError,
	idTaken,
	leftThePlay,
	notYourPlay,
} from "@lidlift/core/edits/errors";
import { trackTimestamps } from "@lidlift/core/edits/field-timestamps";
import { notFound } from "@lidlift/core/http/api-error";
import { PLAY_REFERENCES } from "@lidlift/core/plays/fields";
import { getPlayerField } from "@lidlift/core/plays/participant-records";
import {
	buildPlay,
	changePlay,
	leavePlay,
	newlyTagged,
	type PlayChange,
	type PlayInput,
} from "@lidlift/core/plays/play-records";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { keepReplacedNote } from "../collections/keep-replaced-note";
import { resolveReferences } from "../collections/references";
import type { StoreEdit } from "../edits/apply-once";
import { resolveGuests } from "../guests/service";
import type { StoredPlay } from "./repository";

async function lockPlay(
	{ store }: StoreEdit,
	id: string,
): Promise<StoredPlay | undefined> {
	return (await store.lockPlays([id])).get(id);
}

function findParticipant(
	play: Play | undefined,
	profileId: string,
): Participant | undefined {
	return play?.participants.find(
		(participant) => participant.profileId === profileId,
	);
}

export async function lockOwnPlay(
	edit: StoreEdit,
	id: string,
): Promise<StoredPlay> {
	const play = await lockPlay(edit, id);
	if (play?.createdBy === edit.viewer.id) return play;
	throw findParticipant(play, edit.viewer.id)
		? notYourPlay()
		: notFound("Play");
}

/** Returns `input` with the current ids of its games, records and guests. */
async function resolveInput<Input extends PlayInput | PlayChange>(
	edit: StoreEdit,
	input: Input,
): Promise<Input> {
	// A later round of a friend's play keeps that friend's guests.
	const adoptsId = "roundOf" in input && Boolean(input.roundOf);
	// A restore or an undone import can remove a campaign, which is no reason to refuse its queued plays.
	const uncheckedFields = edit.wasQueued
		? { campaignId: input.campaignId }
		: {};
	const [resolved] = await resolveGuests(
		edit,
		[await resolveReferences(edit, input, PLAY_REFERENCES, uncheckedFields)],
		{ adoptsId },
	);
	return resolved as Input;
}

/** Throws unless every newly tagged profile may be tagged, then notifies them. */
async function processNewTags(
	{ store }: StoreEdit,
	play: Play,
	previous?: Play,
): Promise<void> {
	const taggedIds = newlyTagged(play, previous);
	if (taggedIds.length === 0) return;
	const friendIds = await store.listFriendIds(play.createdBy);
	if (!taggedIds.every((id) => friendIds.includes(id))) throw cannotTag();
	const departedIds = previous ? await store.listDepartedIds(play.id) : [];
	if (taggedIds.some((id) => departedIds.includes(id))) throw leftThePlay();
	await store.insertNotifications({
		kind: "playTag",
		recipientIds: taggedIds,
		actorId: play.createdBy,
		subjectId: play.id,
	});
}

export async function createPlay(
	edit: StoreEdit,
	input: PlayInput,
): Promise<Play> {
	const { store, viewer, stamp } = edit;
	if (input.id) {
		await store.lock(`play:${input.id}`);
		const existing = await lockPlay(edit, input.id);
		if (existing) {
			if (existing.createdBy !== viewer.id) throw idTaken();
			const { deleted, stamps, ...play } = existing;
			return play;
		}
	}
	const play = buildPlay(
		await resolveInput(edit, input),
		{ profileId: viewer.id, stamp },
		randomUUID,
	);
	await processNewTags(edit, play);
	await store.insertPlays([play]);
	return play;
}

export async function updatePlay(
	edit: StoreEdit,
	id: string,
	input: PlayChange,
): Promise<void> {
	const change = await resolveInput(edit, input);
	const play = await lockOwnPlay(edit, id);
	const timestamps = trackTimestamps(play.stamps, edit.stamp);
	const changed = changePlay(play, change, timestamps);
	await processNewTags(edit, changed, play);
	await keepReplacedNote(edit, {
		gameId: changed.gameId,
		playId: id,
		previous: play.notes,
		requested: input.notes,
		result: changed.notes,
	});
	await edit.store.updatePlays([
		{ ...play, ...changed, stamps: timestamps.stamps },
	]);
}

export async function setPlayDeleted(
	edit: StoreEdit,
	id: string,
	deleted: boolean,
): Promise<void> {
	const { stamps } = await lockOwnPlay(edit, id);
	const timestamps = trackTimestamps(stamps, edit.stamp);
	if (timestamps.claim("deleted"))
		await edit.store.revisePlay(id, { deleted, stamps: timestamps.stamps });
}

export async function removeSelfFromPlay(
	edit: StoreEdit,
	playId: string,
): Promise<void> {
	const { store, viewer, receivedAt } = edit;
	if ((await store.listDepartedIds(playId)).includes(viewer.id)) return;
	const play = await lockPlay(edit, playId);
	if (play?.createdBy === viewer.id) throw cannotLeaveOwnPlay();
	const participant = findParticipant(play, viewer.id);
	if (!play || !participant) throw notFound("Play");

	// Leaving takes effect on arrival, so that no earlier edit can put a name back on the participant.
	const stamps = {
		...play.stamps,
		[getPlayerField(participant.id)]: receivedAt,
	};
	await store.updatePlays([{ ...play, ...leavePlay(play, viewer.id), stamps }]);
	await store.addDeparture(playId, viewer.id);
}

/** Removes `playId` from the viewer's history. Throws 409 unless `keptPlayId` remains in it. */
export async function removeDuplicatePlay(
	edit: StoreEdit,
	playId: string,
	keptPlayId: string,
): Promise<void> {
	const viewerId = edit.viewer.id;
	// Locking both rows serializes two loggers who each keep the other's copy.
	const plays = await edit.store.lockPlays([playId, keptPlayId]);
	const kept = plays.get(keptPlayId);
	const isInHistory =
		kept?.createdBy === viewerId || findParticipant(kept, viewerId);
	if (!isInHistory || kept?.deleted || keptPlayId === playId)
		throw createLastCopyError();
	if (plays.get(playId)?.createdBy === viewerId)
		await setPlayDeleted(edit, playId, true);
	else await removeSelfFromPlay(edit, playId);
}
