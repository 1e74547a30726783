import type { LinkKind } from "@lidlift/core/links/schemas";
import { toPublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { RawReply } from "../../http/raw-reply";
import type { LinkHandler, PagePreview } from "../links/link-handler";
import { nightLinkHandler } from "../nights/link-handler";
import {
	countSharedGames,
	readSharedCoverPhoto,
	readSharedGamesJson,
} from "./repository";

const gameListHandler: LinkHandler = {
	readContent: async (db, { link }, cursor) =>
		new RawReply(await readSharedGamesJson(db, link, cursor)),
	async readPreview(db, link) {
		const { gameCount, expansionCount } = await countSharedGames(db, link);
		const expansions =
			expansionCount > 0 ? ` and ${plural(expansionCount, "expansion")}` : "";
		return {
			title: `${link.owner.displayName}'s ${link.kind}`,
			description: `${plural(gameCount, "board game")}${expansions} on Lidlift. No account needed.`,
		};
	},
	readCoverPhoto: readSharedCoverPhoto,
};

export function createFriendPreview(inviterName: string): PagePreview {
	return {
		title: `${inviterName} invites you to Lidlift`,
		description: "See which board games you both own, and log plays together.",
	};
}

const friendHandler: LinkHandler = {
	async readContent(_db, { link }) {
		return { kind: "friend", owner: toPublicProfile(link.owner) };
	},
	readPreview: async (_db, { owner }) => createFriendPreview(owner.displayName),
};

export const linkHandlers: Record<LinkKind, LinkHandler> = {
	shelf: gameListHandler,
	wishlist: gameListHandler,
	friend: friendHandler,
	night: nightLinkHandler,
};
