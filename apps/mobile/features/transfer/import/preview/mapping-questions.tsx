import { assignField } from "@lidlift/core/imports/assign-field";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { cn } from "@lidlift/ui/lib/cn";
import { Notice } from "@lidlift/ui/notice";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { Segmented } from "@lidlift/ui/segmented";
import { Text } from "@lidlift/ui/text";
import dayjs from "dayjs";
import { useState, type ReactNode } from "react";
import type { MappingProps } from "./mapping-props";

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
		<Card className={cn(mapping.dateOrder === null && "border-accent")}>
			<Text variant="strong" level={2}>
				{question}
			</Text>
			<Segmented
				label={question}
				options={DATE_ORDERS.map((order) => ({
					value: order,
					label: dayjs(ambiguousDate[order]).format("D MMMM YYYY"),
				}))}
				value={mapping.dateOrder}
				onChange={(dateOrder) => onChange({ dateOrder })}
			/>
			<Text variant="muted">The other dates are read the same way.</Text>
		</Card>
	);
}

/** The decisions that can block an import. */
export function MappingQuestions(props: MappingProps): ReactNode {
	const { problem } = props.sheet;
	return (
		<>
			{problem && problem.code !== "ambiguous_dates" && (
				<Notice tone="danger" message={problem.message}>
					<NameColumnButton {...props} />
				</Notice>
			)}
			<DateOrderQuestion {...props} />
		</>
	);
}
