import { MEGABYTE } from "./limits";
import { Refusal } from "./refusal";

const GIGABYTE = 1024 * MEGABYTE;

export function tooLarge(label: string, maxBytes: number): Refusal {
	const limit =
		maxBytes < GIGABYTE
			? `${maxBytes / MEGABYTE} MB`
			: `${maxBytes / GIGABYTE} GB`;
	return new Refusal(413, "too_large", `${label} can be at most ${limit}`);
}
