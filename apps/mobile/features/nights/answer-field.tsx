import type { ReactNode } from "react";
import { View } from "react-native";
import type { Answer, Night } from "@lidlift/core/nights/schemas";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Segmented } from "@lidlift/ui/segmented";

const ANSWER_OPTIONS = [
	{ value: "yes", label: "Yes" },
	{ value: "maybe", label: "Maybe" },
	{ value: "no", label: "No" },
] as const;

interface AnswerFieldProps {
	night: Night;
	answer: Answer | null;
	onChange: (answer: Answer) => void;
}

export function AnswerField({
	night,
	answer,
	onChange,
}: AnswerFieldProps): ReactNode {
	const name = night.attendees.find(
		({ id }) => id === night.viewerAttendeeId,
	)?.name;
	return (
		<View className="gap-2">
			<SectionLabel>
				{name ? `Are you coming, ${name}?` : "Are you coming?"}
			</SectionLabel>
			<Segmented<Answer | null>
				label="Are you coming?"
				options={ANSWER_OPTIONS}
				value={answer}
				onChange={(selected) => selected && onChange(selected)}
			/>
		</View>
	);
}
