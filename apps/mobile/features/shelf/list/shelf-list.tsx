import type { FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { memo, useCallback, useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { VirtualList } from "@lidlift/ui/virtual-list";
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

	// The search box is the one control that stays in reach far down the list.
	useEffect(() => list.current?.scrollToTop(), [query]);

	const renderItem = useCallback(
		({ item: { item, ...nesting } }: { item: NestedRow<ShelfGame> }) => (
			<ShelfItem
				{...item}
				{...nesting}
				order={order}
				tileSize={tileSize}
				selected={ids?.has(item.game.id)}
				onToggle={toggle}
				onToggleGroup={toggleGroup}
			/>
		),
		[order, tileSize, ids, toggle, toggleGroup],
	);

	return (
		// Out into the screen's margin, so that the scroll bar doesn't lie over the rows.
		<View className="-mx-4 flex-1">
			<VirtualList
				key={columns}
				ref={list}
				data={rows}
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
