import { addMergedIds } from "../collections/records";
import { guestsShareAPlay } from "../edits/errors";
import type { GuestRecord } from "../guests/collection";
import { guestKey, type GuestIndex } from "../guests/guest-index";
import type { CheckedInput } from "../http/define-route";
import type { playRoutes } from "./routes";
import { isSamePlayer, playerKey, toGuestPlayer, type Player } from "./seats";

export type GuestRenameInput = CheckedInput<
	typeof playRoutes.renameGuest
>["body"];

export interface GuestRename {
	source: Player;
	/** Has another id than `source` in a merge. */
	target: Player;
	/** The record to write, unless the renamed guest has none. */
	record?: GuestRecord;
	/** The id of a merged guest, mapped to the remaining guest's. */
	redirects: Record<string, string>;
}

/** Renaming a guest to another guest's name merges the two. Both take the new spelling. */
export function planGuestRename(
	guests: GuestIndex,
	{ from, fromId, to, toId }: GuestRenameInput,
): GuestRename {
	const source = guests.findById(fromId) ?? guests.findByName(from);
	const namesake =
		guestKey(from) === guestKey(to) ? source : guests.findByName(to);
	const target = guests.findById(toId) ?? namesake ?? source;
	const rename = {
		source: toGuestPlayer({ id: source?.id, name: from }),
		target: toGuestPlayer({ id: target?.id, name: to }),
		redirects: {},
	};
	if (!source || !target) return rename;
	const record = { ...target, name: to };
	if (source === target) return { ...rename, record };
	return {
		...rename,
		record: addMergedIds(record, [...source.mergedIds, source.id]),
		redirects: { [source.id]: target.id },
	};
}

/** Applies a rename to one of the logger's own plays. Returns the same object if nothing changes. */
export function renameGuest<Fields extends { participants: Player[] }>(
	play: Fields,
	{ source, target }: Pick<GuestRename, "source" | "target">,
): Fields {
	const matches = play.participants.filter(
		(player) => isSamePlayer(player, source) || isSamePlayer(player, target),
	);
	if (new Set(matches.map(playerKey)).size > 1)
		throw guestsShareAPlay(String(source.guestName), String(target.guestName));
	const isCurrent = (player: Player) =>
		player.guestName === target.guestName &&
		playerKey(player) === playerKey(target);
	if (matches.every(isCurrent)) return play;
	const participants = play.participants.map((player) =>
		matches.includes(player) ? { ...player, ...target } : player,
	);
	return { ...play, participants };
}
