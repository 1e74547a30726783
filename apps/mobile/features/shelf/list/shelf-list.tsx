import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { VirtualList } from "@lidlift/ui/virtual-list";
import type { FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { usePull } from "@/lib/library/use-pull";
import { NoMatches } from "./no-matches";
import { ShelfItem } from "./shelf-item";
import type { Selection } from "./use-selection";
import type { ViewedShelf } from "./use-shelf-view";

interface ShelfListProps {
	shelf: ViewedShelf;
	columns: number;
	selection: Selection;
	header: ReactNode;
}

export function ShelfList({
	shelf,
	columns,
	selection: { ids, toggle },
	header,
}: ShelfListProps): ReactNode {
	const list = useRef<FlashListRef<ShelfGame>>(null);
	const refresh = useMutation({ mutationFn: usePull() });
	const { order, query } = shelf.view;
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
					<View className={grid ? "px-2 pb-2" : undefined}>{header}</View>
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
}
