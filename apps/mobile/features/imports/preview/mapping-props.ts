import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type {
	ImportPreview,
	SheetOutline,
} from "@lidlift/core/imports/preview-schemas";

export interface MappingProps {
	sheet: SheetOutline;
	onChange: (changes: MappingChoices) => void;
}

export interface PeopleProps extends Pick<MappingProps, "onChange"> {
	preview: ImportPreview;
	choices: MappingChoices;
}
