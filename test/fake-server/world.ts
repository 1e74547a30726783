import { mapCollections } from "@lidlift/core/collection-registry";
import type { StoredRecord } from "@lidlift/core/collections/records";
import {
	trackTimestamps,
	type FieldTimestamps,
} from "@lidlift/core/edits/field-timestamps";
import type { GameRedirects } from "@lidlift/core/games/redirects";
import type { Game } from "@lidlift/core/games/schemas";
import type { Contributions } from "@lidlift/core/household/contributions";
import type { Household } from "@lidlift/core/household/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { ShelfRecord } from "@lidlift/core/shelf/shelf-records";

export interface Stamped<Value> {
	value: Value;
	stamps: FieldTimestamps;
}

export interface FriendshipRow {
	id: string;
	requesterId: string;
	addresseeId: string;
	state: "pending" | "accepted" | "declined";
}

export interface OfferRow {
	id: string;
	loggerId: string;
	friendId: string;
	guestId?: string | null;
	guestName: string;
	playIds: string[];
}

/** A table whose rows belong to someone, by owner's id and then by key. */
function byOwner<Row>() {
	const all = new Map<string, Map<string, Row>>();
	return {
		all,
		of(ownerId: string) {
			if (!all.has(ownerId)) all.set(ownerId, new Map());
			return all.get(ownerId)!;
		},
	};
}

export type World = ReturnType<typeof createWorld>;

/** The fake server's database: the tables that more than one noun reads. */
export function createWorld(now: () => number) {
	return {
		now,
		/** The last code mailed to each address. */
		codes: new Map<string, string>(),
		/** Token to email address. */
		sessions: new Map<string, string>(),
		/** Email address to profile id. */
		accounts: new Map<string, string>(),
		profiles: new Map<string, Profile>(),
		households: new Map<string, Household>(),
		/** Who left their games out of their household. */
		keepingAside: new Set<string>(),
		householdJoinTimes: new Map<string, number>(),
		friendships: new Map<string, FriendshipRow>(),
		offers: new Map<string, OfferRow>(),
		/** The seats taken through an offer, whose occupants see no notes or photo. */
		offeredSeatIds: new Set<string>(),
		games: new Map<string, Stamped<Game> & { makerId?: string }>(),
		/** By profile id. */
		gameRedirects: new Map<string, GameRedirects>(),
		shelves: byOwner<
			Stamped<ShelfRecord> & { id: string; contributions: Contributions }
		>(),
		records: mapCollections(() => byOwner<StoredRecord>()),
		plays: new Map<
			string,
			Stamped<Play> & { deleted: boolean; departedIds: string[] }
		>(),
	};
}

/** State that one noun keeps to itself. */
export function perWorld<State>(create: () => State) {
	const states = new WeakMap<World, State>();
	return (world: World) => {
		if (!states.has(world)) states.set(world, create());
		return states.get(world)!;
	};
}

/** Stores `value` as its play, unless a later edit has written `field`. */
export function savePlay(
	world: World,
	value: Play,
	field: string,
	stamp: number,
) {
	const row = world.plays.get(value.id)!;
	const { claim, stamps } = trackTimestamps(row.stamps, stamp);
	if (claim(field)) world.plays.set(value.id, { ...row, value, stamps });
}
