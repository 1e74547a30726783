import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { SheetOutline } from "@lidlift/core/imports/preview-schemas";

export interface MappingProps {
	sheet: SheetOutline;
	onChange: (changes: MappingChoices) => void;
}
