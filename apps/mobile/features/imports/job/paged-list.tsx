import { useState, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 50;

interface PagedListProps<Item> {
	items: Item[];
	/** Entries that the server counted but truncated from `items`. */
	omittedCount: number;
	renderItem: (item: Item) => ReactNode;
}

export function PagedList<Item>({
	items,
	omittedCount,
	renderItem,
}: PagedListProps<Item>): ReactNode {
	const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
	const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
	return (
		<>
			{items.slice(0, visibleCount).map(renderItem)}
			{nextPageSize > 0 && (
				<TextButton
					label={`Show ${nextPageSize} more`}
					onPress={() => setVisibleCount(visibleCount + nextPageSize)}
				/>
			)}
			{nextPageSize <= 0 && omittedCount > 0 && (
				<Text variant="muted">And {formatCount(omittedCount)} more</Text>
			)}
		</>
	);
}
