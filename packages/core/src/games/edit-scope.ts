import { notYourGame } from "../edits/errors";
import type { Library } from "../library";
import type { Profile } from "../profile/schemas";
import { getShelfId } from "../profile/shelf-id";
import type { Game } from "./schemas";

/** Whose records an edit or link of a manual game may change. It never extends past the editor's household. */
export interface GameEditScope {
	/** The shelf that the editor uses. The personal shelves of `profileIds` are in scope too. */
	shelfId: string;
	profileIds: string[];
}

export interface GameEditPlan {
	scope: GameEditScope;
	/** Someone outside the household uses the game, so the edit must go to a copy that replaces it within `scope`. */
	requiresCopy: boolean;
	copyMakerId: string;
}

interface GameUsage {
	makerId: string | null;
	/** The ids of the profiles and shelves that have a record of the game. */
	referrerIds: readonly string[];
}

/** `memberIds` is the editor's household, or the editor alone. Throws unless the editor made or uses the game. */
export function planGameEdit(
	{ makerId, referrerIds }: GameUsage,
	editor: Profile,
	memberIds: readonly string[],
): GameEditPlan {
	const shelfId = getShelfId(editor);
	const userIds = makerId ? [makerId, ...referrerIds] : referrerIds;
	const profileIds = memberIds.filter(
		(id) => userIds.includes(shelfId) || userIds.includes(id),
	);
	if (!profileIds.includes(editor.id)) throw notYourGame();
	return {
		scope: { shelfId, profileIds },
		requiresCopy: userIds.some(
			(id) => id !== shelfId && !memberIds.includes(id),
		),
		copyMakerId: memberIds.find((id) => id === makerId) ?? editor.id,
	};
}

/** Whether `planGameEdit` accepts the library's owner, as far as a device can tell. */
export function canEditGame(library: Library, game: Game): boolean {
	const { account, shelf, removed, keptAside, personal, plays } = library;
	return (
		game.isManual &&
		(game.isMine ||
			[shelf, removed, keptAside, personal].some((records) =>
				records.has(game.id),
			) ||
			plays.some(
				({ createdBy, gameId, expansionIds }) =>
					createdBy === account.profile.id &&
					(gameId === game.id || expansionIds.includes(game.id)),
			))
	);
}
