import { limits, MEGABYTE } from "../limits";
import { Refusal } from "../refusal";
import { formatCount } from "../words";

export const FILE_LIMITS = {
	text: { label: "An import file", maxBytes: limits.importBytes },
	archive: { label: "A Lidlift archive", maxBytes: limits.archiveBytes },
};

export function refuseOversize(
	bytes: number,
	kind: keyof typeof FILE_LIMITS,
): void {
	const { label, maxBytes } = FILE_LIMITS[kind];
	if (bytes > maxBytes)
		throw new Refusal(
			413,
			"too_large",
			`${label} can be at most ${formatCount(maxBytes / MEGABYTE)} MB`,
		);
}
