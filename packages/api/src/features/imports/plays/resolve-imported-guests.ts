import { guests } from "@lidlift/core/guests/collection";
import type { Play } from "@lidlift/core/plays/schemas";
import { toPlayer, type Player } from "@lidlift/core/plays/seats";
import { createEditStore } from "../../../edit-store";
import { readRecords } from "../../collections/repository";
import { indexGuests, resolveGuests } from "../../guests/service";
import type { JobScope } from "../chunk-scope";
import { counterpart } from "./likeness";

/** Gives each guest in `plays` a record. Undoing the job removes the records that this creates. */
export function resolveImportedGuests<
	Input extends { participants: Partial<Player>[] },
>({ db, viewer, jobId }: JobScope, plays: Input[]): Promise<Input[]> {
	return resolveGuests({ store: createEditStore(db), viewer }, plays, {
		adoptsId: true,
		importJobId: jobId,
	});
}

/**
 * Returns a function that names a source play's players as its stored version does, so that the two can be compared.
 * Renaming, merging or claiming a guest is the user's edit, although it is no edit of the play.
 */
export async function loadPlayerAligner({
	db,
	viewer,
}: JobScope): Promise<(source: Play, stored: Play) => Play> {
	const rows = await readRecords(db, guests, { ownerId: viewer.id });
	const guestIndex = indexGuests(rows);
	const renamedIds = new Set(
		rows.filter(({ stamps }) => stamps.name).map(({ record }) => record.id),
	);
	return (source, stored) => {
		const named = {
			...source,
			participants: source.participants.map((participant) => ({
				...participant,
				guestName:
					guestIndex.findById(participant.guestId)?.name ??
					participant.guestName,
			})),
		};
		if (named.participants.length !== stored.participants.length) return named;
		const participants = named.participants.map((participant, index) => {
			const other = stored.participants[index] ?? participant;
			const isReplaced =
				(other.profileId !== null || renamedIds.has(other.guestId)) &&
				!counterpart(participant, stored) &&
				!counterpart(other, named);
			return isReplaced ? { ...participant, ...toPlayer(other) } : participant;
		});
		return { ...named, participants };
	};
}
