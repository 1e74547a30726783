import { guests } from "@lidlift/core/guests/collection";
import { guestKey } from "@lidlift/core/guests/guest-index";
import type {
	SourceParticipant,
	SourceRecord,
} from "@lidlift/core/imports/batch";
import type { PeopleResolver } from "@lidlift/core/imports/people";
import { readParty } from "../records/read-party";

function resolveGuest(
	people: PeopleResolver,
	guest: SourceParticipant,
): SourceParticipant {
	const play = {
		keys: [],
		game: { name: "" },
		playedOn: null,
		participants: [guest],
	};
	return people.resolvePlay(play).participants[0] ?? guest;
}

/** Drops the records of the guests whom the mapping merges or makes the importer, and redirects the parties that they are in. */
export function resolveGuestRecords(
	records: SourceRecord[],
	people: PeopleResolver,
): SourceRecord[] {
	const replacements = new Map<unknown, SourceParticipant>();
	const idsByName = new Map<string, string>();
	for (const { collection, fields } of records) {
		if (collection !== guests.name) continue;
		const [guestId, name] = [String(fields.id), String(fields.name)];
		const resolved = resolveGuest(people, { who: "guest", name, guestId });
		if (resolved.who === "me" || resolved.guestId !== guestId)
			replacements.set(guestId, resolved);
		else idsByName.set(guestKey(name), guestId);
	}
	if (replacements.size === 0) return records;

	function redirectGuestId(id: string): string | [] {
		const replacement = replacements.get(id);
		if (!replacement) return id;
		if (replacement.who === "me") return [];
		return (
			replacement.guestId ??
			idsByName.get(guestKey(replacement.name ?? "")) ??
			[]
		);
	}

	return records.flatMap((record) => {
		const { collection, fields } = record;
		if (collection === guests.name && replacements.has(fields.id)) return [];
		const party = readParty(fields);
		if (!party) return record;
		const gainsMe = party.guestIds.some(
			(id) => replacements.get(id)?.who === "me",
		);
		return {
			...record,
			fields: {
				...fields,
				profileIds: gainsMe ? [...party.profileIds, "me"] : party.profileIds,
				guestIds: party.guestIds.flatMap(redirectGuestId),
			},
		};
	});
}
