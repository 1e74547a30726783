import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { z } from "zod";
import { formatCount } from "@lidlift/core/formats";
import { TextField } from "@lidlift/ui/text-field";
import { FilterSheet } from "./filter-sheet";
import { Preset } from "./preset";

interface NumberSheetProps {
	title: string;
	presets: readonly number[];
	unitOf: (value: number) => string;
	shape: z.ZodInt;
	value?: number;
	onChange: (value?: number) => void;
	onClose: () => void;
}

export function NumberSheet({
	title,
	presets,
	unitOf,
	shape,
	value,
	onChange,
	onClose,
}: NumberSheetProps): ReactNode {
	const [typed, setTyped] = useState(
		value && !presets.includes(value) ? String(value) : "",
	);
	const [error, setError] = useState<string>();

	function choose(number?: number) {
		onChange(number);
		onClose();
	}

	function chooseTyped() {
		if (typed.trim() === "")
			return choose(presets.find((preset) => preset === value));
		if (shape.safeParse(Number(typed)).success) return choose(Number(typed));
		setError(
			`Enter a whole number from 1 to ${formatCount(shape.maxValue ?? 0)}`,
		);
	}

	return (
		<FilterSheet
			title={title}
			onClear={() => onChange(undefined)}
			onDone={chooseTyped}
			onClose={onClose}
		>
			<View
				role="radiogroup"
				aria-label={title}
				className="flex-row flex-wrap gap-2"
			>
				{presets.map((preset) => (
					<Preset
						key={preset}
						figure={preset}
						caption={unitOf(preset)}
						chosen={preset === value}
						onPress={() => choose(preset)}
					/>
				))}
			</View>
			<TextField
				label="Another number"
				inputMode="numeric"
				enterKeyHint="done"
				value={typed}
				error={error}
				onChangeText={setTyped}
				onSubmitEditing={chooseTyped}
				inputClassName="font-mono"
			/>
		</FilterSheet>
	);
}
