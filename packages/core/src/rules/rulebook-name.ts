import { shortText } from "../field-schemas";

const rulebookName = shortText("The name").catch("Rulebook");

/** "Tidewright_rules_EN.pdf" is "Tidewright rules EN". */
export function rulebookNameOf(fileName: string): string {
	return rulebookName.parse(
		fileName.replace(/\.pdf$/i, "").replace(/[_\s]+/g, " "),
	);
}
