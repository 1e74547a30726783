import type { ReactNode } from "react";
import { gameFacts } from "@lidlift/core/games/schemas";
import type { Filters } from "@lidlift/core/shelf/filters";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import type { FilterKey } from "./describe-filters";
import { DifficultySheet } from "./difficulty-sheet";
import { NumberSheet } from "./number-sheet";
import { TagFilterSheet } from "./tag-filter-sheet";

interface SingleFilterSheetProps {
	filterKey: FilterKey;
	filters: Filters;
	tags: readonly TagCount[];
	onChange: (value: Filters[FilterKey]) => void;
	onClose: () => void;
}

export function SingleFilterSheet({
	filterKey,
	filters,
	tags,
	...handlers
}: SingleFilterSheetProps): ReactNode {
	switch (filterKey) {
		case "players":
		case "bestAt":
			return (
				<NumberSheet
					title={
						filterKey === "players"
							? "How many players?"
							: "Best with how many?"
					}
					presets={[1, 2, 3, 4, 5, 6, 7, 8]}
					unitOf={(count) => (count === 1 ? "player" : "players")}
					shape={gameFacts.shape.maxPlayers.unwrap()}
					value={filters[filterKey]}
					{...handlers}
				/>
			);
		case "maxMinutes":
			return (
				<NumberSheet
					title="How long at most?"
					presets={[15, 20, 30, 45, 60, 90, 120, 180]}
					unitOf={() => "min"}
					shape={gameFacts.shape.playMinutes.unwrap()}
					value={filters.maxMinutes}
					{...handlers}
				/>
			);
		case "difficulty":
			return <DifficultySheet value={filters.difficulty} {...handlers} />;
		case "tags":
			return (
				<TagFilterSheet tags={tags} value={filters.tags ?? []} {...handlers} />
			);
	}
}
