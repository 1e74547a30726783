/** All optional. They let a queued edit arrive late, or twice, and still land once and in its place. */
export const editHeaders = {
	id: "Edit-Id",
	/** When the edit was made, in milliseconds since 1970 by the server's clock. */
	stamp: "Edit-Stamp",
	/** The shelf that the edit was meant for: a household's id, or the person's own. */
	shelfId: "Edit-Shelf",
	/** The `hashText` of the text that the author saw in the note that the edit writes. */
	baseNoteHash: "Edit-Base",
} as const;

/** On every response, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = "Server-Time";

/**
 * Optional: the profile that the caller takes itself for. Another person's session gets a 401.
 * Browser tabs share one cookie, so a tab can't otherwise know whose name it writes in.
 */
export const PROFILE_HEADER = "For-Profile";
