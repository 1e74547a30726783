import { blankPersonal } from "@lidlift/core/records/game-records";
import {
	openLedger,
	recordArrival,
	writeFields,
} from "@lidlift/core/records/ledger";
import type { PersonalGameData } from "@lidlift/core/shapes/shelf";
import type { Edit } from "../edits/apply-once";
import { requireVisibleGame } from "./visible-games";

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
