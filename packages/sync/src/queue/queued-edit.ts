import type { Game } from "@lidlift/core/games/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Person } from "@lidlift/core/profile/schemas";
import type { CheckedEditInput, EditName } from "./edit-routes";

/** An edit may wait across any number of app updates, so every later format must still read this one. */
export const EDIT_FORMAT = 1;

/** What it takes to show and name an edit, whatever the snapshot holds. The server never sees it. */
export interface Known {
	games?: readonly Game[];
	people?: readonly Person[];
	/** The play as it was before the edit, or before the deletion that it undoes. */
	play?: Play;
	/** For an edit that writes a note: the text that its author saw there. Its hash is sent. */
	baseNote?: string;
	/** A collection's record as it was before the edit. */
	record?: object;
}

export type Outcome =
	| {
			state: "waiting";
			/** Server time of the first attempt that failed while pulls succeeded. */
			failingSince?: number;
	  }
	| { state: "acknowledged" }
	| { state: "refused"; code: string; message: string };

export interface EditOf<Name extends EditName> {
	format: typeof EDIT_FORMAT;
	id: string;
	profileId: string;
	/** The shelf in use when the edit was made. */
	shelfId: string;
	stamp: number;
	name: Name;
	input: CheckedEditInput<Name>;
	known: Known;
	outcome: Outcome;
}

export type QueuedEdit = { [Name in EditName]: EditOf<Name> }[EditName];
