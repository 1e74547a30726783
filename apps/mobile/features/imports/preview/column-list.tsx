import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { assignField } from "@lidlift/core/imports/assign-field";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
} from "@lidlift/core/imports/mapping-schemas";
import { plural } from "@lidlift/core/words";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { FIELD_LABELS } from "./field-labels";
import type { MappingProps } from "./mapping-props";
import { SelectRow } from "./select-row";

/** With more columns than this, unmapped ones start collapsed. */
const COLLAPSE_THRESHOLD = 20;

export function ColumnList({ sheet, onChange }: MappingProps): ReactNode {
	const { kind, columns: fields } = sheet.mapping;
	const [isExpanded, setIsExpanded] = useState(
		sheet.columns.length <= COLLAPSE_THRESHOLD,
	);
	const mappedCount = fields.filter(Boolean).length;
	const options = [
		{ value: null, label: "Leave out" },
		...(kind === "games" ? GAME_FIELDS : PLAY_FIELDS).map((field) => ({
			value: field,
			...FIELD_LABELS[field],
		})),
	];

	return (
		<View>
			<SectionLabel>
				Columns · {mappedCount} of {sheet.columns.length} used
			</SectionLabel>
			{sheet.columns.map(
				({ heading, examples }, index) =>
					(isExpanded || fields[index]) && (
						<SelectRow
							key={index}
							title={heading}
							caption={examples.join(" · ") || "Empty"}
							question={`What is in “${heading}”?`}
							options={options}
							value={fields[index] ?? null}
							onChange={(field) =>
								onChange({ kind, columns: assignField(fields, index, field) })
							}
						/>
					),
			)}
			{!isExpanded && (
				<TextButton
					label={`Show all ${plural(sheet.columns.length, "column")}`}
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</View>
	);
}
