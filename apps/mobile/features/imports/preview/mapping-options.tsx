import type { ReactNode } from "react";
import { View } from "react-native";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Segmented } from "@lidlift/ui/segmented";
import { Switch } from "@lidlift/ui/switch";
import type { MappingProps } from "./mapping-props";
import { SelectRow } from "./select-row";

const KINDS = [
	{ value: "games", label: "Collection" },
	{ value: "plays", label: "Play log" },
] as const;

const STATUSES = [
	{ value: "owned", label: "Owned" },
	{ value: "wishlist", label: "Wishlist" },
] as const;

const NO_HEADER = 0;

function HeaderOptions({ sheet, onChange }: MappingProps): ReactNode {
	const { headerRow } = sheet.mapping;
	const { openingRows } = sheet;
	const hasHeader = headerRow !== NO_HEADER;
	return (
		<>
			<Switch
				label="The file has headings"
				hint="Turn this off if the first row is a game"
				value={hasHeader}
				onChange={(isOn) =>
					onChange({ headerRow: isOn ? openingRows[0]?.number : NO_HEADER })
				}
				className="border-b border-line py-2"
			/>
			{hasHeader && (
				<SelectRow
					title="Headings are in"
					question="Which row holds the headings?"
					options={openingRows.map((row) => ({
						value: row.number,
						label: `Row ${row.number}`,
						hint: row.text,
					}))}
					value={headerRow}
					onChange={(rowNumber) =>
						onChange({ headerRow: rowNumber, columns: undefined })
					}
				/>
			)}
		</>
	);
}

export function MappingOptions({ sheet, onChange }: MappingProps): ReactNode {
	const { kind, columns, status, fillsBlanks } = sheet.mapping;
	return (
		<View>
			<SectionLabel>This file is a</SectionLabel>
			<Segmented
				label="This file is a"
				options={KINDS}
				value={kind}
				onChange={(newKind) =>
					newKind !== kind &&
					onChange({ kind: newKind, columns: undefined, gameId: undefined })
				}
				className="my-2"
			/>
			<HeaderOptions sheet={sheet} onChange={onChange} />
			{kind === "plays" && fillsBlanks !== null && (
				<Switch
					label="Blanks repeat the row above"
					hint="For a date or game that is written once for several plays"
					value={fillsBlanks}
					onChange={(isOn) => onChange({ fillsBlanks: isOn })}
					className="border-b border-line py-2"
				/>
			)}
			{kind === "games" && !columns.includes("owned") && (
				<SelectRow
					title={
						columns.includes("status")
							? "With no status, add as"
							: "Add games as"
					}
					question="Where do these games go?"
					options={STATUSES}
					value={status}
					onChange={(newStatus) => onChange({ status: newStatus })}
				/>
			)}
		</View>
	);
}
