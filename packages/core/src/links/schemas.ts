import { z } from "zod";
import { freeText, id, instant } from "../field-schemas";
import { limits } from "../limits";

export const MAX_PERSONAL_LINK_COUNT = 50;

/** The kinds that `POST /share-links` creates. */
export const personalLinkKind = z.enum(
	["shelf", "wishlist", "friend"],
	"A link's kind is shelf, wishlist or friend",
);
export type PersonalLinkKind = z.infer<typeof personalLinkKind>;

const linkKind = z.enum([...personalLinkKind.options, "night"]);
export type LinkKind = z.infer<typeof linkKind>;

export const tokenParams = z.object({
	token: freeText("The link", limits.nameLength),
});

export const shareLink = z.object({
	id,
	kind: linkKind,
	token: z.string(),
	url: z.string(),
	/** The name of the link's subject, where `kind` does not identify it. */
	title: z.string().nullable(),
	createdAt: instant,
	expiresAt: instant.nullable(),
});
export type ShareLink = z.infer<typeof shareLink>;
