import { guestPlayer } from "@lidlift/core/plays/seats";
import type { JobScope } from "../chunk-scope";
import { resolveImportedGuests } from "../plays/resolve-imported-guests";
import { cleanName } from "../prepare/clean-text";
import type { CleanRecord } from "../prepare/prepare-batch";
import { readParty } from "./read-party";

/** Adds to each party, as guests, the members who are not in `profileIds`. They are guests in the imported plays too. */
export async function replaceUnknownMembers(
	scope: JobScope,
	sources: CleanRecord[],
	profileIds: ReadonlyMap<string, string>,
): Promise<CleanRecord[]> {
	const parties = await resolveImportedGuests(
		scope,
		sources.map((source) => {
			const party = readParty(source.fields);
			const names = Object.entries(source.people ?? {})
				.filter(
					([handle]) =>
						party?.profileIds.includes(handle) && !profileIds.has(handle),
				)
				.flatMap(([, name]) => cleanName(name) ?? []);
			return { source, party, participants: names.map(guestPlayer) };
		}),
	);
	return parties.map(({ source, party, participants }) => {
		if (!party) return source;
		const guestIds = [
			...party.guestIds,
			...participants.flatMap(({ guestId }) => guestId ?? []),
		];
		return { ...source, fields: { ...source.fields, guestIds } };
	});
}
