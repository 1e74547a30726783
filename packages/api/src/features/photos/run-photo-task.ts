import { ApiError } from "@lidlift/core/http/api-error";
import { createIsolatedRunner } from "../../threads/isolated-process";

export function createPhotoLimitError(): ApiError {
	return new ApiError(
		413,
		"too_large",
		"This photo holds too much to read. Choose a smaller one.",
	);
}

export const runPhotoTask = createIsolatedRunner(
	"photos",
	createPhotoLimitError,
);
