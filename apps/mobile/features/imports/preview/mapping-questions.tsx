import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { assignField } from "@lidlift/core/imports/assign-field";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { Notice } from "@lidlift/ui/notice";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { Text } from "@lidlift/ui/text";
import { GameQuestion } from "./game-question";
import type { MappingProps } from "./mapping-props";
import { NumbersQuestion } from "./numbers-question";
import { QuestionCard } from "./question-card";
import { WinnersQuestion } from "./winners-question";

const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

function NameColumnButton({ sheet, onChange }: MappingProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const { kind, columns: fields } = sheet.mapping;
	return (
		<>
			<Button
				label="Choose the name column"
				size="small"
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				open={isOpen}
				title="Which column names the games?"
				options={sheet.columns.map(({ heading, examples }, index) => ({
					value: index,
					label: heading,
					hint: examples.join(" · "),
				}))}
				value={fields.indexOf("name")}
				onChange={(index) =>
					onChange({ kind, columns: assignField(fields, index, "name") })
				}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

function DateOrderQuestion({ sheet, onChange }: MappingProps): ReactNode {
	const { ambiguousDate, mapping } = sheet;
	if (!ambiguousDate) return null;
	const question = `Which day is ${ambiguousDate.text}?`;
	return (
		<QuestionCard question={question} isAnswered={mapping.dateOrder !== null}>
			<View
				role="radiogroup"
				aria-label={question}
				className="flex-row flex-wrap gap-x-2"
			>
				{DATE_ORDERS.map((dateOrder) => (
					<Chip
						key={dateOrder}
						role="radio"
						label={formatDate(ambiguousDate[dateOrder], "long")}
						selected={dateOrder === mapping.dateOrder}
						onPress={() => onChange({ dateOrder })}
						className="grow"
					/>
				))}
			</View>
			<Text variant="muted">The other dates are read the same way.</Text>
		</QuestionCard>
	);
}

/** The decisions that can block a spreadsheet's import. */
export function MappingQuestions({
	readings,
	...props
}: MappingProps & Pick<ImportPreview, "readings">): ReactNode {
	const { problem } = props.sheet;
	const isEmpty =
		problem?.code === "no_name_column" || problem?.code === "no_rows";
	return (
		<>
			{isEmpty ? (
				<Notice tone="danger" message={problem.message}>
					<NameColumnButton {...props} />
				</Notice>
			) : (
				<GameQuestion {...props}>
					<NameColumnButton {...props} />
				</GameQuestion>
			)}
			{problem?.code === "ambiguous_plays" && (
				<Notice tone="danger" message={problem.message} />
			)}
			<DateOrderQuestion {...props} />
			<WinnersQuestion {...props} />
			<NumbersQuestion {...props} readings={readings} />
		</>
	);
}
