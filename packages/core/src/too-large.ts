import { MEGABYTE } from "./limits";
import { Refusal } from "./refusal";
import { formatCount } from "./words";

export function tooLarge(label: string, maxBytes: number): Refusal {
	return new Refusal(
		413,
		"too_large",
		`${label} can be at most ${formatCount(maxBytes / MEGABYTE)} MB`,
	);
}
