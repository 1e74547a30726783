import type { FlashListRef } from "@shopify/flash-list";
import {
	memo,
	useCallback,
	useDeferredValue,
	useEffect,
	useMemo,
	useRef,
} from "react";
import { View } from "react-native";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { ErrorState } from "@lidlift/ui/error-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useLoadState } from "@/lib/library/use-load-state";
import { useNestedRows, type NestedRow } from "../expansions/use-nested-rows";
import { NoMatches } from "./no-matches";
import { ShelfControls } from "./shelf-controls";
import { ShelfItem } from "./shelf-item";
import { ShelfSummary } from "./shelf-summary";
import type { Selection } from "./use-selection";
import type { ShelfLayout } from "./use-shelf-layout";
import type { ViewedShelf } from "./use-shelf-view";

interface ShelfListProps {
	shelf: ViewedShelf;
	layout: ShelfLayout;
	selection: Selection;
}

/** One list cell holds a line of the grid, so that the list measures each line once. */
type Line = NestedRow<ShelfGame>[];

/** More lines than any screen shows at once. */
const FIRST_PAINT_LINE_COUNT = 30;

function splitIntoLines(rows: NestedRow<ShelfGame>[], columns: number): Line[] {
	return Array.from({ length: Math.ceil(rows.length / columns) }, (_, index) =>
		rows.slice(index * columns, (index + 1) * columns),
	);
}

// Memoized, because its parent renders again on every navigation.
export const ShelfList = memo(function ShelfList({
	shelf,
	layout,
	selection: { ids, toggle, select },
}: ShelfListProps) {
	const list = useRef<FlashListRef<Line>>(null);
	const { order, query } = shelf.view;
	const { columns, tileSize } = layout;
	// A search must show what it found, and a selection everything that it can act on.
	const { rows, toggleGroup } = useNestedRows(
		shelf.groups,
		query !== "" || ids !== null,
	);
	const lines = useMemo(() => splitIntoLines(rows, columns), [rows, columns]);

	// The list computes a layout for every line that it is given, so a new view is painted with its first lines.
	// Compared by value, because shortening a scrolled list would lose its offset.
	const viewKey = JSON.stringify(shelf.view);
	const isNewView = useDeferredValue(viewKey, "") !== viewKey;
	const firstLines = useMemo(
		() => lines.slice(0, FIRST_PAINT_LINE_COUNT),
		[lines],
	);
	const history = useLoadState("plays");

	// The search box is the one control that stays in reach far down the list.
	useEffect(() => list.current?.scrollToTop(), [query]);

	const renderLine = useCallback(
		({ item: line }: { item: Line }) => {
			const items = line.map(({ item, ...nesting }, column) => (
				<ShelfItem
					key={column}
					{...item}
					{...nesting}
					order={order}
					hasPlayCounts={history.ready}
					tileSize={tileSize}
					selected={ids?.has(item.game.id)}
					onToggle={toggle}
					onToggleGroup={toggleGroup}
				/>
			));
			if (columns === 1) return <>{items}</>;
			while (items.length < columns)
				items.push(<View key={items.length} className="flex-1" />);
			return <View className="flex-row gap-2.5 pb-3">{items}</View>;
		},
		[order, history.ready, columns, tileSize, ids, toggle, toggleGroup],
	);

	if (!history.ready && shelf.view.only.includes("unplayed"))
		return (
			<>
				<ShelfControls shelf={shelf} />
				{history.error ? (
					<ErrorState cause={history.error} onRetry={history.retry} />
				) : (
					<SkeletonRows />
				)}
			</>
		);
	return (
		<ScreenList
			key={columns}
			ref={list}
			data={isNewView ? firstLines : lines}
			renderItem={renderLine}
			ListHeaderComponent={
				<View className={columns > 1 ? "pb-1" : undefined}>
					<ShelfControls shelf={shelf} />
					{shelf.listed.length > 0 && (
						<ShelfSummary
							shelf={shelf}
							layout={layout}
							onSelect={() => select([])}
						/>
					)}
				</View>
			}
			ListEmptyComponent={<NoMatches shelf={shelf} />}
		/>
	);
});
