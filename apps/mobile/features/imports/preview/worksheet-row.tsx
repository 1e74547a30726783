import type { ReactNode } from "react";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { plural } from "@lidlift/core/words";
import type { MappingProps } from "./mapping-props";
import { SelectRow } from "./select-row";

/** These choices describe one worksheet, so another starts from its own guesses. */
const CLEARED_CHOICES: MappingChoices = {
	kind: undefined,
	headerRow: undefined,
	columns: undefined,
	dateOrder: undefined,
	me: undefined,
	status: undefined,
	gameId: undefined,
	numbers: undefined,
	fillsBlanks: undefined,
	confirmedWinners: undefined,
};

interface WorksheetRowProps
	extends Pick<MappingProps, "onChange">, Pick<ImportPreview, "worksheets"> {
	value: string | null;
}

export function WorksheetRow({
	worksheets,
	value,
	onChange,
}: WorksheetRowProps): ReactNode {
	if (worksheets.length < 2) return null;
	return (
		<SelectRow<string | null>
			title="Sheet"
			caption={`${worksheets.length} in this workbook`}
			question="Which sheet do you want to import?"
			options={worksheets.map(({ name, rowCount }) => ({
				value: name,
				label: name,
				hint: plural(rowCount, "row"),
			}))}
			value={value}
			onChange={(worksheet) =>
				worksheet !== value && onChange({ ...CLEARED_CHOICES, worksheet })
			}
		/>
	);
}
