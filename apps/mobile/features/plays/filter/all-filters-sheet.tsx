import type { ReactNode } from "react";
import { View } from "react-native";
import {
	isFilterActive,
	type FilterField,
	type PlayFilter,
} from "@lidlift/core/stats/play-filter";
import { Button } from "@lidlift/ui/button";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { describeFilterValue } from "./describe-filter-value";
import type { Facet } from "./facets";

interface AllFiltersSheetProps {
	facets: readonly Facet[];
	filter: PlayFilter;
	onOpenField: (field: FilterField) => void;
	onClear: () => void;
	onClose: () => void;
}

const PERIOD_ROW = {
	field: "period",
	label: "Period",
	icon: "calendar-blank-outline",
	emptyLabel: "All time",
} as const;

export function AllFiltersSheet({
	facets,
	filter,
	onOpenField,
	onClear,
	onClose,
}: AllFiltersSheetProps): ReactNode {
	const library = useLibrary();
	return (
		<Sheet
			open
			title="All filters"
			onClose={onClose}
			footer={
				<>
					<Button
						label="Clear all"
						disabled={!isFilterActive(filter)}
						onPress={onClear}
					/>
					<Button
						label="Done"
						variant="primary"
						className="flex-1"
						onPress={onClose}
					/>
				</>
			}
		>
			<View className="border-t border-line">
				{[PERIOD_ROW, ...facets].map(({ field, label, icon, emptyLabel }) => (
					<ListRow
						key={field}
						icon={icon}
						title={label}
						trailing={
							<Text
								variant="muted"
								tone={filter[field] ? "accent" : "muted"}
								numberOfLines={1}
								className="max-w-[55%]"
							>
								{filter[field]
									? describeFilterValue(field, filter[field], library)
									: emptyLabel}
							</Text>
						}
						onPress={() => onOpenField(field)}
					/>
				))}
			</View>
		</Sheet>
	);
}
