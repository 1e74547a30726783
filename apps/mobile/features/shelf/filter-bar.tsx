import { useState, type ReactNode } from "react";
import { formatDecimal } from "@lidlift/core/formats";
import { gameFacts } from "@lidlift/core/games/schemas";
import type { Filters } from "@lidlift/core/shelf/filters";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { plural } from "@lidlift/core/words";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { DifficultySheet } from "./filters/difficulty-sheet";
import { NumberSheet } from "./filters/number-sheet";
import { TagFilterSheet } from "./filters/tag-filter-sheet";

interface FilterBarProps {
	filters: Filters;
	onChange: (filters: Filters, changedKey: keyof Filters) => void;
	/** The tags on offer. Without it there is no tag filter. */
	tags?: readonly TagCount[];
	/** More chips, after the four. */
	children?: ReactNode;
}

type FilterName = "Players" | "Time" | "Difficulty" | "Tags";

export function FilterBar({
	filters,
	onChange,
	tags,
	children,
}: FilterBarProps): ReactNode {
	const wide = useWide();
	const [open, setOpen] = useState<FilterName>();
	const { players, maxMinutes, difficulty, tags: chosenTags = [] } = filters;
	const close = () => setOpen(undefined);

	function setFilter<Key extends keyof Filters>(key: Key, value: Filters[Key]) {
		onChange({ ...filters, [key]: value }, key);
	}

	function renderChip(name: FilterName, value: string | undefined) {
		return (
			<Chip
				dropdown
				label={value ?? name}
				aria-label={value ? `${name}: ${value}` : name}
				selected={value !== undefined}
				onPress={() => setOpen(name)}
			/>
		);
	}

	return (
		<>
			<ChipRow scroll={!wide}>
				{renderChip("Players", players ? plural(players, "player") : undefined)}
				{renderChip("Time", maxMinutes ? `≤ ${maxMinutes} min` : undefined)}
				{renderChip(
					"Difficulty",
					difficulty &&
						`${formatDecimal(difficulty.min)}–${formatDecimal(difficulty.max)} of 5`,
				)}
				{tags &&
					renderChip(
						"Tags",
						chosenTags.length > 1
							? plural(chosenTags.length, "tag")
							: chosenTags[0],
					)}
				{children}
			</ChipRow>
			{open === "Players" && (
				<NumberSheet
					title="How many players?"
					presets={[1, 2, 3, 4, 5, 6, 7, 8]}
					unitOf={(count) => (count === 1 ? "player" : "players")}
					shape={gameFacts.shape.maxPlayers.unwrap()}
					value={players}
					onChange={(count) => setFilter("players", count)}
					onClose={close}
				/>
			)}
			{open === "Time" && (
				<NumberSheet
					title="How long at most?"
					presets={[15, 20, 30, 45, 60, 90, 120, 180]}
					unitOf={() => "min"}
					shape={gameFacts.shape.playMinutes.unwrap()}
					value={maxMinutes}
					onChange={(minutes) => setFilter("maxMinutes", minutes)}
					onClose={close}
				/>
			)}
			{open === "Difficulty" && (
				<DifficultySheet
					value={difficulty}
					onChange={(range) => setFilter("difficulty", range)}
					onClose={close}
				/>
			)}
			{open === "Tags" && tags && (
				<TagFilterSheet
					tags={tags}
					value={chosenTags}
					onChange={(chosen) => setFilter("tags", chosen)}
					onClose={close}
				/>
			)}
		</>
	);
}
