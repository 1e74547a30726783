import type { PreviewPerson } from "@lidlift/core/imports/preview-schemas";
import { plural } from "@lidlift/core/words";

export function describePerson({ playCount, winCount }: PreviewPerson): string {
	return `${plural(playCount, "play")} · ${plural(winCount, "win")}`;
}
