const LINK = /\[(?:geek)?url=([^[\]]+)\]([^[]*)\[\/(?:geek)?url\]/gi;
const UNNAMED_THING = /\[thing=(\d+)\]\[\/thing\]/gi;
const TAG =
	/\[\/?(?:[biuoqc-]|(?:bg)?color|size|center|float(?:left|right)|(?:geek)?url|thing|family|person|company|user|geeklist|thread)(?:=[^[\]]*)?\]/gi;

/** A comment as plain text. Brackets that are no tag of BoardGameGeek's stay. */
export function withoutMarkup(comment: string): string {
	return comment
		.replace(LINK, "$2 ($1)")
		.replace(UNNAMED_THING, "boardgamegeek.com/thing/$1")
		.replace(TAG, "")
		.trim();
}
