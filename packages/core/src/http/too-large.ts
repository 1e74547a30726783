import { MEGABYTE } from "../limits";
import { ApiError } from "./api-error";

const GIGABYTE = 1024 * MEGABYTE;

export function tooLarge(label: string, maxBytes: number): ApiError {
	const limit =
		maxBytes < GIGABYTE
			? `${maxBytes / MEGABYTE} MB`
			: `${maxBytes / GIGABYTE} GB`;
	return new ApiError(413, "too_large", `${label} can be at most ${limit}`);
}
