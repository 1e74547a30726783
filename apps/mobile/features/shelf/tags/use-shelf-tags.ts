import { useMemo } from "react";
import { countTags, type TagCount } from "@lidlift/core/shelf/tag-counts";
import { useLibrary } from "@/lib/library/use-library";

export function useShelfTags(): TagCount[] {
	const shelf = useLibrary((library) => library.shelf);
	return useMemo(() => countTags(shelf.values()), [shelf]);
}
