import { useState, type ReactNode } from "react";
import { describePeriod } from "@lidlift/core/stats/period";
import {
	EMPTY_FILTER,
	FILTER_FIELDS,
	type FilterField,
} from "@lidlift/core/stats/play-filter";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import type { PlaysContentProps } from "../use-plays-params";
import { AllFiltersSheet } from "./all-filters-sheet";
import { ChoiceSheet } from "./choice-sheet";
import { describeFilterValue } from "./describe-filter-value";
import { FACETS } from "./facets";
import { PeriodSheet } from "./period-sheet";

interface PlayFilterBarProps extends PlaysContentProps {
	/** A field that the page itself determines, such as the game on a game's page. */
	fixedField?: FilterField;
	/** A chip before the others. */
	leading?: ReactNode;
}

/** The filter of History, Stats and their pages. It offers the values that occur in `plays`. */
export function PlayFilterBar({
	params,
	change,
	plays,
	fixedField,
	leading,
}: PlayFilterBarProps): ReactNode {
	const library = useLibrary();
	const [requestedSheet, setOpenSheet] = useState<FilterField | "all">();
	// A sheet counts the plays of each choice, so it opens once all are loaded.
	const openSheet = useLoadState("plays").ready ? requestedSheet : undefined;
	const closeSheet = () => setOpenSheet(undefined);
	const facets = FACETS.filter(({ field }) => field !== fixedField);
	const findFacet = (field: string | undefined) =>
		facets.find((facet) => facet.field === field);
	const openFacet = findFacet(openSheet);
	const chipFields = FILTER_FIELDS.filter(
		(field) =>
			field !== "period" &&
			field !== fixedField &&
			(params[field] || findFacet(field)?.isPinned),
	);

	function renderChip(field: FilterField): ReactNode {
		const facet = findFacet(field);
		const valueText =
			params[field] && describeFilterValue(field, params[field], library);
		// A field that a figure's link has set has no sheet, so its chip removes it.
		return (
			<Chip
				key={field}
				dropdown
				selected={valueText !== ""}
				className="max-w-[220px]"
				{...(facet
					? {
							label: valueText || facet.label,
							onPress: () => setOpenSheet(field),
						}
					: {
							label: valueText,
							icon: "close",
							"aria-label": `Remove filter: ${valueText}`,
							onPress: () => change({ [field]: "" }),
						})}
			/>
		);
	}

	return (
		<>
			{/* Active chips wrap, so that no filter is applied out of sight. */}
			<ChipRow
				scroll={
					!chipFields.some(
						(field) => params[field] && !findFacet(field)?.isPinned,
					)
				}
			>
				{leading}
				<Chip
					dropdown
					label={describePeriod(params.period)}
					aria-label={`Period: ${describePeriod(params.period)}`}
					selected={params.period !== ""}
					onPress={() => setOpenSheet("period")}
				/>
				{chipFields.map(renderChip)}
				<Chip
					icon="tune-variant"
					label="All filters"
					onPress={() => setOpenSheet("all")}
				/>
			</ChipRow>
			{openSheet === "all" && (
				<AllFiltersSheet
					facets={facets}
					filter={params}
					onOpenField={setOpenSheet}
					onClear={() => change(EMPTY_FILTER)}
					onClose={closeSheet}
				/>
			)}
			{openSheet === "period" && (
				<PeriodSheet
					plays={plays}
					value={params.period}
					onChange={(period) => change({ period })}
					onClose={closeSheet}
				/>
			)}
			{openFacet && (
				<ChoiceSheet
					facet={openFacet}
					plays={plays}
					value={params[openFacet.field]}
					onChange={(value) => change({ [openFacet.field]: value })}
					onClose={closeSheet}
				/>
			)}
		</>
	);
}
