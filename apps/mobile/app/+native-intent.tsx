import { APP_RETURN_URL } from "@lidlift/core/sign-in/provider-return";

/** Android also delivers the sign-in provider's return to the router, where it would erase the `next` parameter. */
export function redirectSystemPath({
	path,
	initial,
}: {
	path: string;
	initial: boolean;
}): string | null {
	return !initial && path.startsWith(APP_RETURN_URL) ? null : path;
}
