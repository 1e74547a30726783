import {
	openLedger,
	recordArrival,
	writeFields,
} from "@lidlift/core/edits/field-timestamps";
import { blankPersonal } from "@lidlift/core/games/game-records";
import type { PersonalGameData } from "@lidlift/core/shelf/schemas";
import type { Edit } from "../edits/apply-once";
import { requireVisibleGame } from "./repository";

export async function updatePersonal(
	{ db, viewer, stamp }: Edit,
	id: string,
	change: Partial<PersonalGameData>,
): Promise<PersonalGameData> {
	const { transaction, models } = db;
	const { id: gameId } = await requireVisibleGame(db, viewer, id);
	const key = { profileId: viewer.id, gameId };
	const row = await models.PersonalGameData.findOne({
		where: key,
		transaction,
		lock: true,
	});
	const ledger = openLedger(row?.stamps, stamp);
	const before: PersonalGameData = row?.get() ?? blankPersonal(gameId);
	const { rating, favorite, privateNote } = writeFields(before, change, ledger);
	const personal = { gameId, rating, favorite, privateNote };
	await models.PersonalGameData.upsert(
		{ ...key, ...personal, stamps: recordArrival(ledger.stamps, Date.now()) },
		{ transaction },
	);
	return personal;
}
