import type { FlashListRef } from "@shopify/flash-list";
import {
	useCallback,
	useEffect,
	useMemo,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	buildHistoryRows,
	type HistoryRow,
} from "@lidlift/core/stats/history-rows";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { HistoryRowView, type Highlights } from "./history-row";

interface HistoryListProps {
	plays: readonly Play[];
	/** The list returns to the top when this changes. */
	scrollResetKey: string;
	/** Must be memoized: a new object renders every mounted row again. */
	highlights: Highlights;
	header: ReactElement | null;
	footer: ReactElement | null;
	empty: ReactElement | null;
}

// The list computes a layout for every row that it is given, so rows are added as the user scrolls.
const INITIAL_ROW_COUNT = 200;

function getRowType(row: HistoryRow): string {
	return row.kind;
}

export function HistoryList({
	plays,
	scrollResetKey,
	highlights,
	header,
	footer,
	empty,
}: HistoryListProps): ReactNode {
	const [minRowCount, setMinRowCount] = useState(INITIAL_ROW_COUNT);
	const rows = useMemo(
		() => buildHistoryRows(plays, minRowCount),
		[plays, minRowCount],
	);

	const listRef = useRef<FlashListRef<HistoryRow>>(null);
	useEffect(() => {
		listRef.current?.scrollToTop({ animated: false });
	}, [scrollResetKey]);

	const renderItem = useCallback(
		({ item: row }: { item: HistoryRow }) => (
			<HistoryRowView row={row} highlights={highlights} />
		),
		[highlights],
	);

	return (
		<VirtualList
			ref={listRef}
			data={rows}

			getItemType={getRowType}
			renderItem={renderItem}
			onEndReached={() =>
				setMinRowCount(Math.max(minRowCount, rows.length * 2))
			}
			onEndReachedThreshold={4}
			contentContainerStyle={{ paddingBottom: 24 }}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			ListEmptyComponent={empty}
		/>
	);
}
