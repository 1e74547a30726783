import type { SharedContent } from "@lidlift/core/shared-pages/schemas";
import type { Database } from "@lidlift/db/database";
import type { RawReply } from "../../http/raw-reply";
import type { ActiveLink, LinkVisit } from "./service";

/** Plain text. The page renderer escapes it. */
export interface PagePreview {
	title: string;
	description: string;
}

/** What one kind of link shows. Each function receives a link that has passed the access check. */
export interface LinkHandler {
	readContent(
		db: Database,
		visit: LinkVisit,
		cursor?: string,
	): Promise<SharedContent | RawReply>;
	readPreview(db: Database, link: ActiveLink): Promise<PagePreview>;
	readCoverPhoto?(
		db: Database,
		link: ActiveLink,
		photoId: string,
	): Promise<Buffer | null>;
}
