import { useCallback, useMemo } from "react";
import { z } from "zod";
import { findCurrentGame } from "@lidlift/core/games/redirects";
import type { Game } from "@lidlift/core/games/schemas";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import type { Library } from "@lidlift/core/library";
import type { Play } from "@lidlift/core/plays/schemas";
import { toGuestPlayer } from "@lidlift/core/plays/seats";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { playValues } from "@lidlift/forms/play/schemas";
import { findPlay } from "@lidlift/sync/reducer/find-play";
import { useCollection } from "@/lib/library/use-collection";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useLibrary } from "@/lib/library/use-library";
import { useRecentPlays } from "@/lib/library/use-recent-plays";

export interface PlayDraft {
	values: PlayValues;
	/** For an edit, the play as it was opened: what its changes are measured from. */
	original: PlayValues | null;
	/** True if it was stored before the plays that decide its rule and score sheet had loaded. */
	isSheetPending?: boolean;
}

export interface InitialDraft extends PlayDraft {
	/** True if it was loaded from the stored drafts. */
	isResumed: boolean;
}

function parseDrafts(stored: unknown): PlayDraft[] | undefined {
	// With no draft, History and the game picker open without building the form's schema.
	if (!Array.isArray(stored) || stored.length === 0) return undefined;
	const playDraft = z.object({
		values: playValues,
		original: playValues.nullable(),
		isSheetPending: z.boolean().optional(),
	});
	return z.array(playDraft).safeParse(stored).data;
}

export type StoreDraft = (playId: string, draft: PlayDraft | null) => void;

interface PlayDrafts {
	/** The last one touched comes first. Null until they have been read. */
	drafts: PlayDraft[] | null;
	storeDraft: StoreDraft;
}

/** False for an edit of a deleted play, and for a new play that was saved before its draft could be removed. */
function isResumable(
	{ values, original }: PlayDraft,
	playLists: (readonly Play[])[],
): boolean {
	const isSaved = playLists.some((plays) => findPlay(plays, values.id));
	return original ? isSaved : !isSaved;
}

/** A draft stores its games and guests, which may have been renamed, linked or merged since. */
function refreshDraft(
	{ values, original, isSheetPending }: PlayDraft,
	library: Pick<Library, "account" | "games">,
	guests: GuestIndex,
): PlayDraft {
	const refreshGame = (game: Game) => findCurrentGame(library, game.id) ?? game;
	const refreshValues = (stored: PlayValues): PlayValues => ({
		...stored,
		game: refreshGame(stored.game),
		seats: stored.seats.map((seat) => {
			const guest = guests.findById(seat.guestId);
			return guest ? { ...seat, ...toGuestPlayer(guest) } : seat;
		}),
		expansions: [...new Set(stored.expansions.map(refreshGame))],
	});
	return {
		values: refreshValues(values),
		original: original && refreshValues(original),
		isSheetPending,
	};
}

/** Several drafts can exist, so that a short game can be logged while another game's timer runs. */
export function usePlayDrafts(): PlayDrafts {
	const { value, loaded, update } = useDeviceValue("play-drafts", parseDrafts);
	// Until all plays are loaded, the library has only the queued ones, which need not be recent.
	const plays = useLibrary((library) => library.plays);
	const recentPlays = useRecentPlays();
	const account = useLibrary((library) => library.account);
	const games = useLibrary((library) => library.games);
	const guests = useCollection("guests");
	const guestIndex = useMemo(() => new GuestIndex(guests), [guests]);

	const storeDraft = useCallback<StoreDraft>(
		(playId, draft) =>
			update((current) => {
				const others = (current ?? []).filter(
					({ values }) => values.id !== playId,
				);
				return draft ? [draft, ...others] : others;
			}),
		[update],
	);
	const drafts = (value ?? [])
		.filter((draft) => isResumable(draft, [plays, recentPlays]))
		.map((draft) => refreshDraft(draft, { account, games }, guestIndex));
	return { drafts: loaded ? drafts : null, storeDraft };
}
