import type { FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { memo, useCallback, useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { usePull } from "@/lib/library/use-pull";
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
	const list = useRef<FlashListRef<ShelfGame>>(null);
	const refresh = useMutation({ mutationFn: usePull() });
	const { order, query } = shelf.view;
	const { columns } = layout;
	const grid = columns > 1;

	// The search box is the one control that stays in reach far down the list.
	useEffect(() => list.current?.scrollToTop(), [query]);

	const renderItem = useCallback(
		({ item }: { item: ShelfGame }) => (
			<ShelfItem
				{...item}
				order={order}
				grid={grid}
				selected={ids?.has(item.game.id)}
				onToggle={toggle}
			/>
		),
		[order, grid, ids, toggle],
	);

	return (
		// Out into the screen's margin, so that the scroll bar doesn't lie over the rows.
		<View className="-mx-4 flex-1">
			<VirtualList
				key={columns}
				ref={list}
				data={shelf.matches}
				numColumns={columns}
				renderItem={renderItem}
				contentContainerStyle={{
					paddingHorizontal: grid ? 8 : 16,
					paddingBottom: 24,
				}}
				ListHeaderComponent={
					<View className={grid ? "px-2 pb-2" : undefined}>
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
					<View className={grid ? "px-2" : undefined}>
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
