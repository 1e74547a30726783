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
import { addToDay, type Day } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	buildHistoryRows,
	type HistoryRow,
} from "@lidlift/core/stats/history-rows";
import { Button } from "@lidlift/ui/button";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useToday } from "@/lib/use-today";
import { useAnotherRound } from "../use-another-round";
import { HistoryRowView, type Highlights } from "./history-row";

interface HistoryListProps {
	plays: readonly Play[];
	/** The list returns to the top when this changes. */
	filterKey: string;
	/** Must be memoized: a new object renders every mounted row again. */
	highlights: Highlights;
	header: ReactElement | null;
	empty: ReactElement;
}

// The list computes a layout for every row that it is given, so rows are added as the user scrolls.
const INITIAL_ROW_COUNT = 200;

function getRowKey(row: HistoryRow): string {
	return `${row.kind} ${row.kind === "day" ? row.day : row.play.id}`;
}

function getRowType(row: HistoryRow): string {
	return row.kind;
}

/** Yesterday is included, because a session can continue past midnight. */
function isRecentPlay({ playedOn }: Play, today: Day): boolean {
	return playedOn !== null && playedOn >= addToDay(today, -1, "day");
}

function AnotherRoundButton({ play }: { play: Play }): ReactNode {
	const startRound = useAnotherRound();
	return (
		<Button
			label="Another round"
			icon="repeat"
			className="mt-2.5"
			onPress={() => startRound(play)}
		/>
	);
}

export function HistoryList({
	plays,
	filterKey,
	highlights,
	header,
	empty,
}: HistoryListProps): ReactNode {
	const today = useToday();
	const [minRowCount, setMinRowCount] = useState(INITIAL_ROW_COUNT);
	const rows = useMemo(
		() => buildHistoryRows(plays, minRowCount),
		[plays, minRowCount],
	);
	const [latestPlay] = plays;
	const repeatablePlay =
		latestPlay && isRecentPlay(latestPlay, today) ? latestPlay : undefined;

	const listRef = useRef<FlashListRef<HistoryRow>>(null);
	useEffect(() => {
		listRef.current?.scrollToTop({ animated: false });
	}, [filterKey]);

	const renderItem = useCallback(
		({ item: row }: { item: HistoryRow }) => (
			<>
				<HistoryRowView row={row} highlights={highlights} />
				{(row.kind === "play" || row.kind === "round") &&
					row.play === repeatablePlay && <AnotherRoundButton play={row.play} />}
			</>
		),
		[highlights, repeatablePlay],
	);

	return (
		<VirtualList
			ref={listRef}
			data={rows}
			keyExtractor={getRowKey}
			getItemType={getRowType}
			renderItem={renderItem}
			onEndReached={() =>
				setMinRowCount(Math.max(minRowCount, rows.length * 2))
			}
			onEndReachedThreshold={4}
			contentContainerStyle={{ paddingBottom: 24 }}
			ListHeaderComponent={header}
			ListEmptyComponent={empty}
		/>
	);
}
