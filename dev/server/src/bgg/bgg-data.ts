export interface BggThing {
	id: number;
	name: string;
	/** By default an expansion if it has base games, and a board game if not. */
	type?: "boardgame" | "boardgameexpansion" | "videogame" | "rpgitem";
	baseIds?: number[];
	alternateNames?: string[];
	year?: number | null;
	minPlayers?: number | null;
	maxPlayers?: number | null;
	minutes?: number | null;
	weight?: number | null;
	usersRated?: number | null;
	thumbnail?: string;
}

export interface BggCopy {
	id: number;
	flags: (
		"own" | "prevowned" | "wanttoplay" | "wanttobuy" | "wishlist" | "preordered"
	)[];
	rating?: number;
	comment?: string;
	edition?: { name: string; year: number };
}

interface BggPlayer {
	name?: string;
	isUser?: boolean;
	score?: string;
	win?: boolean;
	color?: string;
}

export interface BggPlay {
	id: number;
	thingId: number;
	date: string;
	quantity?: number;
	length?: number;
	location?: string;
	comments?: string;
	players?: BggPlayer[];
}

export interface BggUser {
	collection: BggCopy[];
	/** Newest first. */
	plays: BggPlay[];
}

export type BggThings = Map<number, BggThing>;

export function typeOf(thing: BggThing): string {
	return (
		thing.type ?? (thing.baseIds?.length ? "boardgameexpansion" : "boardgame")
	);
}

export function thingOf(things: BggThings, id: number): BggThing {
	const thing = things.get(id);
	if (!thing) throw new Error(`The BoardGameGeek stand-in has no thing ${id}`);
	return thing;
}
