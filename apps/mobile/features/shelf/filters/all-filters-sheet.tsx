import type { ReactNode } from "react";
import { View } from "react-native";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { FILTER_NAMES, type FilterKey } from "./describe-filters";
import { FilterSheet } from "./filter-sheet";

interface AllFiltersSheetProps {
	keys: readonly FilterKey[];
	values: Record<FilterKey, string | undefined>;
	onOpen: (key: FilterKey) => void;
	onClear: () => void;
	onClose: () => void;
	/** Toggle chips. */
	children?: ReactNode;
}

export function AllFiltersSheet({
	keys,
	values,
	onOpen,
	children,
	...handlers
}: AllFiltersSheetProps): ReactNode {
	return (
		<FilterSheet title="All filters" {...handlers}>
			<View>
				{keys.map((key) => (
					<Touchable
						key={key}
						onPress={() => onOpen(key)}
						className="min-h-12 flex-row items-center gap-2 border-b border-line web:hover:opacity-80"
					>
						<Text>{FILTER_NAMES[key]}</Text>
						<Text
							variant="muted"
							tone={values[key] ? "accent" : undefined}
							numberOfLines={1}
							className="flex-1 text-right"
						>
							{values[key] ?? "Any"}
						</Text>
						<Icon name="chevron-right" tone="muted" />
					</Touchable>
				))}
			</View>
			<ChipRow>{children}</ChipRow>
		</FilterSheet>
	);
}
