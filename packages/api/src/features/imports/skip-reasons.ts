export const LISTED_TWICE = "Listed more than once";
export const OFF_THE_SHELF = "Neither owned nor wished for";
export const ONLY_RATED = "Neither owned nor wished for (rating and note kept)";
export const PREVIOUSLY_OWNED = "Previously owned (kept in Copies and loans)";
export const ALREADY_ON_SHELF = "Already on your shelf";
export const REMOVED_FROM_SHELF = "Removed from your shelf earlier";
export const ALREADY_IN_HISTORY = "Plays already in your history";
export const DELETED_PLAY = "Plays that you deleted or left";
export const CORRECTED_PLAY = "Changed versions of plays in your history";
export const EDITED_PLAY =
	"Plays that changed in the file, but that you edited here";
export const PLAY_LISTED_TWICE = "Plays listed more than once";
export const UNREADABLE_PHOTO = "Photos that are missing or can't be read";
export const PHOTO_OVER_QUOTA =
	"Photos that don't fit in your storage. Make room and import again";
export const KNOWN_QUESTION = "Rules questions that you already have";
export const KNOWN_RULEBOOK = "Rulebooks that you already have";
export const DELETED_RULEBOOK = "Rulebooks that you deleted";
export const UNREADABLE_RULEBOOK =
	"Rulebooks that are missing or can't be read";
export const RULEBOOK_OVER_PAGE_LIMIT =
	"Rulebooks with more pages than your account allows";
export const RULEBOOK_OVER_QUOTA =
	"Rulebooks that don't fit in your storage. Make room and import again";
