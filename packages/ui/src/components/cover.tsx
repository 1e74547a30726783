import { memo, use, useState } from "react";
import { drawCover } from "../lib/cover-art";
import { CoverSourceContext } from "../lib/cover-source";
import { fitCoverTitle, TITLE_PADDING_RATIO } from "../lib/cover-title";
import { CoverPicture } from "./cover-picture";

/** A smaller cover has no title, and needs the name beside it. */
export const MIN_TITLED_SIZE = 64;

interface CoverProps {
	name: string;
	url?: string | null;
	/** With none, it is a square as wide as its parent. */
	size?: number;
	/** About how wide the parent is, for sizing the title when there is no `size`. */
	estimatedSize?: number;
	/** "label" exposes the drawn title as the game's name. "none" is for a picture of no game. */
	titleMode?: "decorative" | "label" | "none";
}

/** The real cover where there is one. Otherwise, or if it fails to load, a drawing. */
export const Cover = memo(function Cover({
	name,
	url,
	size,
	estimatedSize = size ?? 0,
	titleMode = "decorative",
}: CoverProps) {
	const [brokenUrl, setBrokenUrl] = useState<string>();
	const resolveSource = use(CoverSourceContext);
	const resolvedSource = url ? resolveSource(url) : undefined;
	const source = resolvedSource?.uri === brokenUrl ? undefined : resolvedSource;
	const hasTitle =
		estimatedSize >= MIN_TITLED_SIZE &&
		(titleMode === "label" || (titleMode === "decorative" && !source));
	const title = hasTitle
		? {
				text: name,
				fontSize: fitCoverTitle(name, estimatedSize).fontSize,
				padding: estimatedSize * TITLE_PADDING_RATIO,
			}
		: undefined;
	return (
		<CoverPicture
			art={drawCover(name)}
			size={size}
			title={title}
			isLabel={titleMode === "label"}
			source={source}
			onError={() => setBrokenUrl(source?.uri)}
		/>
	);
});
