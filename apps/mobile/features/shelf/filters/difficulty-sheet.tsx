import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDecimal } from "@lidlift/core/formats";
import type { DifficultyRange } from "@lidlift/core/shelf/filters";
import { FilterSheet } from "./filter-sheet";
import { Preset } from "./preset";
import { Stepper } from "./stepper";

interface DifficultySheetProps {
	value?: DifficultyRange;
	onChange: (range?: DifficultyRange) => void;
	onClose: () => void;
}

const SCALE = { min: 1, max: 5 };

const presets = [
	{ caption: "light", min: 1, max: 2 },
	{ caption: "medium", min: 2, max: 3 },
	{ caption: "heavy", min: 3, max: 5 },
];

export function DifficultySheet({
	value,
	onChange,
	onClose,
}: DifficultySheetProps): ReactNode {
	const { min, max } = value ?? SCALE;
	return (
		<FilterSheet
			title="How difficult?"
			onClear={() => onChange(undefined)}
			onClose={onClose}
		>
			<View
				role="radiogroup"
				aria-label="Difficulty"
				className="flex-row gap-2"
			>
				{presets.map(({ caption, ...range }) => (
					<Preset
						key={caption}
						figure={`${formatDecimal(range.min)}–${formatDecimal(range.max)}`}
						caption={caption}
						chosen={range.min === min && range.max === max}
						onPress={() => {
							onChange(range);
							onClose();
						}}
					/>
				))}
			</View>
			<View className="flex-row gap-2">
				<Stepper
					label="From"
					value={min}
					min={SCALE.min}
					max={max}
					onChange={(from) => onChange({ min: from, max })}
				/>
				<Stepper
					label="To"
					value={max}
					min={min}
					max={SCALE.max}
					onChange={(to) => onChange({ min, max: to })}
				/>
			</View>
			<View aria-hidden className="h-2 flex-row bg-raised">
				<View style={{ flexGrow: min - SCALE.min }} />
				<View className="min-w-2 bg-accent" style={{ flexGrow: max - min }} />
				<View style={{ flexGrow: SCALE.max - max }} />
			</View>
		</FilterSheet>
	);
}
