import { hash } from "node:crypto";

/** The same uuid for the same parts, so that a second attempt finds what the first one made. */
export function deriveId(...parts: unknown[]): string {
	return hash("sha256", JSON.stringify(parts)).replace(
		/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
		"$1-$2-8$3-a$4-$5",
	);
}
