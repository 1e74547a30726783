import { addMergedIds } from "../collections/records";
import { notFound } from "../http/api-error";
import { memoizeByText } from "../memoize-by-text";
import { foldName } from "../names";
import { guests, type GuestRecord } from "./collection";

interface PlayerInput {
	profileId?: string | null;
	guestId?: string | null;
	guestName?: string | null;
	isAnonymous?: boolean;
}

// Normalizing costs more than a lookup, and thousands of participants share a few names.
export const guestKey = memoizeByText((name) => `guest:${foldName(name)}`);

/** One logger's guests, by id and by normalized name. Devices and the server resolve participants with it alike. */
export class GuestIndex {
	/** The guests that `resolvePlayer` created or changed, by id. */
	readonly changed = new Map<string, GuestRecord>();
	private readonly byId = new Map<string, GuestRecord>();
	private readonly byName = new Map<string, GuestRecord>();

	constructor(records: Iterable<GuestRecord>) {
		for (const guest of records) this.addGuest(guest);
	}

	findById(id: string | null | undefined): GuestRecord | undefined {
		return id ? this.byId.get(id) : undefined;
	}

	/** Of two namesakes, the one with the lower id. */
	findByName(name: string): GuestRecord | undefined {
		return this.byName.get(guestKey(name));
	}

	/**
	 * Gives a guest's participant the current id and name of its record. Without a known id, the name finds or creates the guest.
	 * With `adoptsId`, an unknown id is another logger's guest, who stays distinct from a namesake.
	 */
	resolvePlayer<Player extends PlayerInput>(
		player: Player,
		{ createId, adoptsId }: { createId: () => string; adoptsId: boolean },
	): Player {
		const { guestId, guestName } = player;
		if (player.profileId || player.isAnonymous || !(guestId ?? guestName))
			return player;
		let guest = this.findById(guestId);
		if (!guest) {
			if (!guestName) throw notFound("Guest");
			const namesake =
				guestId && adoptsId ? undefined : this.findByName(guestName);
			guest = namesake ?? {
				...guests.defaults,
				id: guestId ?? createId(),
				name: guestName,
			};
			// Two offline devices each created this guest.
			if (namesake && guestId) guest = addMergedIds(namesake, [guestId]);
			if (guest !== namesake) {
				this.addGuest(guest);
				this.changed.set(guest.id, guest);
			}
		}
		const isCurrentName =
			guestName && guestKey(guestName) === guestKey(guest.name);
		return {
			...player,
			guestId: guest.id,
			guestName: isCurrentName ? guestName : guest.name,
		};
	}

	private addGuest(guest: GuestRecord): void {
		this.byId.set(guest.id, guest);
		for (const id of guest.mergedIds)
			if (this.byId.get(id)?.id !== id) this.byId.set(id, guest);
		const namesake = this.findByName(guest.name);
		if (!namesake || guest.id <= namesake.id)
			this.byName.set(guestKey(guest.name), guest);
	}
}
