import { cannotLeaveOwnPlay } from "@lidlift/core/edits/errors";
import { openLedger } from "@lidlift/core/edits/field-timestamps";
import { notFound } from "@lidlift/core/http/api-error";
import { occupantField } from "@lidlift/core/plays/participant-records";
import { leavePlay } from "@lidlift/core/plays/play-records";
import type { Edit } from "../edits/apply-once";
import { lockPlay, revisePlay, saveSeats } from "./repository";

export async function removeSelfFromPlay(
	{ db, viewer }: Edit,
	playId: string,
): Promise<void> {
	const { transaction, models } = db;
	const departure = { playId, profileId: viewer.id };
	if (await models.PlayDeparture.count({ where: departure, transaction }))
		return;

	const stored = await lockPlay(db, playId);
	if (stored?.play.createdBy === viewer.id) throw cannotLeaveOwnPlay();
	const seat = stored?.play.participants.find(
		({ profileId }) => profileId === viewer.id,
	);
	if (!stored || !seat) throw notFound("Play");

	// Leaving counts from its arrival, so no edit made before it can put a name back on the seat.
	const ledger = openLedger(stored.stamps, Date.now());
	ledger.claim(occupantField(seat.id));
	await saveSeats(db, leavePlay(stored.play, viewer.id));
	await revisePlay(db, playId, { stamps: ledger.stamps });
	await models.PlayDeparture.create(departure, { transaction });
}
