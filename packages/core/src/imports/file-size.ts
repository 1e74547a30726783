import { limits } from "../limits";
import { tooLarge } from "../too-large";

export const FILE_LIMITS = {
	text: { label: "An import file", maxBytes: limits.importBytes },
	archive: { label: "A Lidlift archive", maxBytes: limits.archiveBytes },
};

export function refuseOversize(
	bytes: number,
	kind: keyof typeof FILE_LIMITS,
): void {
	const { label, maxBytes } = FILE_LIMITS[kind];
	if (bytes > maxBytes) throw tooLarge(label, maxBytes);
}
