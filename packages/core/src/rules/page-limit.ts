import { tiers } from "../limits";
import { Refusal } from "../refusal";
import type { Quota } from "../shapes/rules";
import { plural } from "../words";

/** Refuses with 402 where a membership would lift the limit. */
export function requirePagesAllowed(pages: number, tier: Quota["tier"]): void {
	if (pages <= tiers[tier].rulebookPages) return;
	const { free, member } = tiers;
	const limit =
		tier === "free"
			? `${free.rulebookPages} pages, or ${member.rulebookPages} for members`
			: `${member.rulebookPages} pages`;
	throw new Refusal(
		pages <= member.rulebookPages ? 402 : 413,
		"too_many_pages",
		`This rulebook is too long: it has ${plural(pages, "page")}. The limit is ${limit}.`,
	);
}
