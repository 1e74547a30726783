import { invalid } from "../http/api-error";
import type { Profile } from "./schemas";

export type ProfileNames = Pick<Profile, "handle" | "displayName">;

/** Applies `changes` to `current`. Without a `current` profile, both fields are required. */
export function changeProfileNames(
	current: ProfileNames | null | undefined,
	changes: Partial<ProfileNames>,
): ProfileNames {
	const handle = changes.handle ?? current?.handle;
	const displayName = changes.displayName ?? current?.displayName;
	if (!handle || !displayName)
		throw invalid("A new profile needs a name and a handle");
	return { handle, displayName };
}
