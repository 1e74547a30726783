import { ApiError } from "../http/api-error";
import { tiers } from "../limits";
import { plural } from "../words";
import type { Quota, Rulebook } from "./schemas";

/** Refuses with 402 where a membership would lift the limit. */
export function requirePagesAllowed(pages: number, tier: Quota["tier"]): void {
	if (pages <= tiers[tier].rulebookPages) return;
	const { free, member } = tiers;
	const limit =
		tier === "free"
			? `${free.rulebookPages} pages, or ${member.rulebookPages} for members`
			: `${member.rulebookPages} pages`;
	throw new ApiError(
		pages <= member.rulebookPages ? 402 : 413,
		"too_many_pages",
		`This rulebook is too long: it has ${plural(pages, "page")}. The limit is ${limit}.`,
	);
}

/** The page limit is checked again at each use, as a membership can end. */
export function requireUsable(
	{ status, message, pages }: Rulebook,
	tier: Quota["tier"],
): void {
	if (status !== "ready") {
		throw new ApiError(
			409,
			"rulebook_not_ready",
			message ?? "This rulebook is still being read. Try again in a moment.",
		);
	}
	requirePagesAllowed(pages, tier);
}

export function requireUploader(
	{ uploadedBy }: Rulebook,
	profileId: string,
): void {
	if (uploadedBy === profileId) return;
	throw new ApiError(
		403,
		"not_your_rulebook",
		"Only the person who uploaded a rulebook can delete it",
	);
}
