import { playValues } from "@lidlift/forms/play/play-values";
import { useCallback, useEffect, useRef } from "react";
import { z } from "zod";
import { useDeviceValue } from "@/lib/library/use-device-value";

const playDraft = z.object({
	values: playValues,
	/** For an edit, the play as it was opened: what its changes are measured from. */
	original: playValues.nullable(),
});
export type PlayDraft = z.infer<typeof playDraft>;

const playDrafts = z.array(playDraft);

export type StoreDraft = (playId: string, draft: PlayDraft | null) => void;

interface PlayDrafts {
	/** The last one touched comes first. Null until they have been read. */
	drafts: PlayDraft[] | null;
	storeDraft: StoreDraft;
}

/** There can be several, so that a filler is logged while the long game's timer runs on. */
export function usePlayDrafts(): PlayDrafts {
	const { value, loaded, save } = useDeviceValue("play-drafts", playDrafts);
	const latest = useRef(value);
	useEffect(() => {
		latest.current = value;
	}, [value]);

	const storeDraft = useCallback<StoreDraft>(
		(playId, draft) => {
			const others = (latest.current ?? []).filter(
				({ values }) => values.id !== playId,
			);
			latest.current = draft ? [draft, ...others] : others;
			void save(latest.current);
		},
		[save],
	);
	return { drafts: loaded ? (value ?? []) : null, storeDraft };
}
