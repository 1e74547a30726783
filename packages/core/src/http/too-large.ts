import { formatBytes } from "../format-bytes";
import { ApiError } from "./api-error";

export function tooLarge(label: string, maxBytes: number): ApiError {
	return new ApiError(
		413,
		"too_large",
		`${label} can be at most ${formatBytes(maxBytes)}`,
	);
}
