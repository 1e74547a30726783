import { useDeferredValue, useState, type ReactNode } from "react";
import type { Filters } from "@lidlift/core/shelf/filters";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { AllFiltersSheet } from "./filters/all-filters-sheet";
import {
	describeFilters,
	FILTER_NAMES,
	type FilterKey,
} from "./filters/describe-filters";
import { SingleFilterSheet } from "./filters/single-filter-sheet";

interface FilterBarProps {
	filters: Filters;
	onChange: (filters: Filters, changedKey: FilterKey) => void;
	/** Turns off every filter, including those of `children`. */
	onClear: () => void;
	/** The tags on offer. Without it there is no tag filter. */
	tags?: readonly TagCount[];
	/** Toggle chips, shown at the end of the row and in the "All filters" sheet. */
	children?: ReactNode;
	activeToggleCount: number;
}

/** These chips fit on a phone before "All filters". The row scrolls to the others. */
const VISIBLE_CHIP_COUNT = 3;

export function FilterBar({
	filters,
	onChange,
	onClear,
	tags,
	children,
	activeToggleCount,
}: FilterBarProps): ReactNode {
	const isWide = useWide();
	const [openKey, setOpenKey] = useState<FilterKey>();
	const [isOverviewOpen, setOverviewOpen] = useState(false);
	const values = describeFilters(filters);
	const keys = (Object.keys(FILTER_NAMES) as FilterKey[]).filter(
		(key) => key !== "tags" || tags,
	);
	const activeKeys = keys.filter((key) => values[key] !== undefined);
	const activeCount = activeKeys.length + activeToggleCount;
	// On a phone, a filter that is on must not be out of view.
	const chipKeys = isWide ? keys : [...new Set([...activeKeys, ...keys])];
	const leadingCount = isWide ? keys.length : VISIBLE_CHIP_COUNT;

	// The first paint does not wait for the chips beyond the edge of a phone.
	const hasAllChips = useDeferredValue(true, isWide);

	function renderChip(key: FilterKey) {
		const name = FILTER_NAMES[key];
		const value = values[key];
		return (
			<Chip
				key={key}
				dropdown
				label={value ?? name}
				aria-label={
					value && !value.startsWith(name)
						? `${name}: ${value}`
						: (value ?? name)
				}
				selected={value !== undefined}
				onPress={() => setOpenKey(key)}
			/>
		);
	}

	return (
		<>
			<ChipRow scroll={!isWide}>
				{[
					...chipKeys.slice(0, leadingCount).map(renderChip),
					<Chip
						key="all"
						icon="tune-variant"
						label={
							activeCount > 0 ? `All filters · ${activeCount}` : "All filters"
						}
						onPress={() => setOverviewOpen(true)}
					/>,
					...chipKeys
						.slice(leadingCount, hasAllChips ? undefined : leadingCount + 1)
						.map(renderChip),
				]}
				{hasAllChips && children}
			</ChipRow>
			{isOverviewOpen && !openKey && (
				<AllFiltersSheet
					keys={keys}
					values={values}
					onOpen={setOpenKey}
					onClear={onClear}
					onClose={() => setOverviewOpen(false)}
				>
					{children}
				</AllFiltersSheet>
			)}
			{openKey && (
				<SingleFilterSheet
					filterKey={openKey}
					filters={filters}
					tags={tags ?? []}
					onChange={(value) =>
						onChange({ ...filters, [openKey]: value }, openKey)
					}
					onClose={() => setOpenKey(undefined)}
				/>
			)}
		</>
	);
}
