import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { addToDay, type Day } from "@lidlift/core/days";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { DateField } from "@lidlift/ui/date-field";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";

interface DueDateSheetProps {
	title: string;
	saveLabel: string;
	initialDueOn: Day | null;
	onSave: (dueOn: Day | null) => Promise<unknown>;
	onClose: () => void;
}

export function DueDateSheet({
	title,
	saveLabel,
	initialDueOn,
	onSave,
	onClose,
}: DueDateSheetProps): ReactNode {
	const today = useToday();
	const [dueOn, setDueOn] = useState(initialDueOn);
	const save = useMutation({ mutationFn: onSave, onSuccess: onClose });
	const presets = [
		{ label: "Any time", day: null },
		{ label: "1 week", day: addToDay(today, 7, "day") },
		{ label: "2 weeks", day: addToDay(today, 14, "day") },
		{ label: "1 month", day: addToDay(today, 1, "month") },
	];

	function changeDueOn(day: Day | null) {
		save.reset();
		setDueOn(day);
	}

	return (
		<Sheet
			open
			title={title}
			onClose={onClose}
			footer={
				<Button
					label={saveLabel}
					variant="primary"
					busy={save.isPending}
					onPress={() => save.mutate(dueOn)}
					className="flex-1"
				/>
			}
		>
			<Text variant="label">Due back</Text>
			<ChipRow>
				{presets.map(({ label, day }) => (
					<Chip
						key={label}
						label={label}
						selected={day === dueOn}
						onPress={() => changeDueOn(day)}
					/>
				))}
			</ChipRow>
			<DateField
				label="Due date"
				value={dueOn}
				text={dueOn ? undefined : "Choose a date"}
				error={save.error && errorMessage(save.error)}
				onChange={changeDueOn}
			/>
		</Sheet>
	);
}
