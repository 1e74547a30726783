import { tooLarge } from "../http/too-large";
import { limits } from "../limits";

export const FILE_LIMITS = {
	text: {
		label: "An import file other than lidlift.zip",
		maxBytes: limits.importBytes,
	},
	archive: { label: "A Lidlift archive", maxBytes: limits.archiveBytes },
};

export function refuseOversize(
	bytes: number,
	kind: keyof typeof FILE_LIMITS,
): void {
	const { label, maxBytes } = FILE_LIMITS[kind];
	if (bytes > maxBytes) throw tooLarge(label, maxBytes);
}
