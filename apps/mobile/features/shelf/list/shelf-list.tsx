import type { FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import {
	memo,
	useCallback,
	useDeferredValue,
	useEffect,
	useMemo,
	useRef,
} from "react";
import { Platform, View } from "react-native";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { ErrorState } from "@lidlift/ui/error-state";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useLoadState } from "@/lib/library/use-load-state";
import { usePull } from "@/lib/library/use-pull";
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

/** More lines of games than any screen shows at once. */
const FIRST_PAINT_LINE_COUNT = 30;

// Memoized, because its parent renders again on every navigation.
export const ShelfList = memo(function ShelfList({
	shelf,
	layout,
	selection: { ids, toggle, select },
}: ShelfListProps) {
	const list = useRef<FlashListRef<NestedRow<ShelfGame>>>(null);
	const refresh = useMutation({ mutationFn: usePull() });
	const { order, query } = shelf.view;
	const { columns, tileSize } = layout;
	const grid = columns > 1;
	// A search must show what it found, and a selection everything that it can act on.
	const { rows, toggleGroup } = useNestedRows(
		shelf.groups,
		query !== "" || ids !== null,
	);

	// The list computes a layout for every row that it is given, so a new view is painted with its first rows.
	// Compared by value, because shortening a scrolled list would lose its offset.
	const viewKey = JSON.stringify(shelf.view);
	const isNewView = useDeferredValue(viewKey, "") !== viewKey;
	const firstRows = useMemo(
		() => rows.slice(0, FIRST_PAINT_LINE_COUNT * columns),
		[rows, columns],
	);
	const history = useLoadState("plays");

	// The search box is the one control that stays in reach far down the list.
	useEffect(() => list.current?.scrollToTop(), [query]);

	const renderItem = useCallback(
		({ item: { item, ...nesting } }: { item: NestedRow<ShelfGame> }) => (
			<ShelfItem
				{...item}
				{...nesting}
				order={order}
				hasPlayCounts={history.ready}
				tileSize={tileSize}
				selected={ids?.has(item.game.id)}
				onToggle={toggle}
				onToggleGroup={toggleGroup}
			/>
		),
		[order, history.ready, tileSize, ids, toggle, toggleGroup],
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
		// Out into the screen's margin, so that the scroll bar doesn't lie over the rows.
		<View className="-mx-4 flex-1">
			<VirtualList
				key={columns}
				ref={list}
				data={isNewView ? firstRows : rows}
				numColumns={columns}
				renderItem={renderItem}
				contentContainerStyle={{
					paddingHorizontal: grid ? 11 : 16,
					paddingBottom: 24,
				}}
				ListHeaderComponent={
					<View className={grid ? "px-[5px] pb-1" : undefined}>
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
				ListEmptyComponent={
					<View className={grid ? "px-[5px]" : undefined}>
						<NoMatches shelf={shelf} />
					</View>
				}
				{...(Platform.OS !== "web" && {
					refreshing: refresh.isPending,
					onRefresh: () => refresh.mutate(),
				})}
			/>
		</View>
	);
});
