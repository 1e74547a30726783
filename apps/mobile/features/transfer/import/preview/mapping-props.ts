import type { MappingChoices } from "@lidlift/core/shapes/import-mapping";
import type { SheetOutline } from "@lidlift/core/shapes/import-preview";

export interface MappingProps {
	sheet: SheetOutline;
	onChange: (changes: MappingChoices) => void;
}
