import type { ReactNode } from "react";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { tagKey } from "@lidlift/core/shelf/tags";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";

interface TagChipsProps {
	offered: readonly TagCount[];
	chosen: readonly string[];
	/** Narrows the offer. Chosen tags always show. */
	typed: string;
	onAdd: (tag: string) => void;
	onRemove: (tag: string) => void;
}

const MOST_OFFERED = 60;

export function TagChips({
	offered,
	chosen,
	typed,
	onAdd,
	onRemove,
}: TagChipsProps): ReactNode {
	const chosenKeys = new Set(chosen.map(tagKey));
	const fitting = offered
		.map(({ tag }) => tag)
		.filter((tag) => tagKey(tag).includes(tagKey(typed.trim())))
		.slice(0, MOST_OFFERED);
	const shown = new Map(
		[...fitting, ...chosen].map((tag) => [tagKey(tag), tag]),
	);
	if (shown.size === 0) return null;
	return (
		<ChipRow>
			{[...shown].map(([key, tag]) => (
				<Chip
					key={key}
					label={tag}
					selected={chosenKeys.has(key)}
					onPress={() => (chosenKeys.has(key) ? onRemove(tag) : onAdd(tag))}
				/>
			))}
		</ChipRow>
	);
}
