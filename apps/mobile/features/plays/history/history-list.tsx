import { addToDay, today } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/shapes/play";
import { historyRows, type HistoryRow } from "@lidlift/core/stats/history-rows";
import { Button } from "@lidlift/ui/button";
import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useAnotherRound } from "../use-another-round";
import { HistoryRowView } from "./history-row";
import type { Highlights } from "./play-marks";

interface HistoryListProps {
	plays: readonly Play[];
	highlights: Highlights;
	header: ReactElement | null;
	empty: ReactElement;
}

function keyOf(row: HistoryRow): string {
	return `${row.kind} ${row.kind === "day" ? row.day : row.play.id}`;
}

export function HistoryList({
	plays,
	highlights,
	header,
	empty,
}: HistoryListProps): ReactNode {
	const rows = useMemo(() => historyRows(plays), [plays]);
	const startRound = useAnotherRound();
	const [latest] = plays;
	// A game night may run past midnight.
	const onTheTable =
		(latest?.playedOn ?? "") >= addToDay(today(), -1, "day")
			? latest
			: undefined;

	return (
		<FlashList
			data={rows}
			keyExtractor={keyOf}
			getItemType={(row) => row.kind}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingBottom: 24 }}
			ListHeaderComponent={header}
			ListEmptyComponent={empty}
			renderItem={({ item: row }) => (
				<>
					<HistoryRowView row={row} highlights={highlights} />
					{(row.kind === "play" || row.kind === "round") &&
						row.play === onTheTable && (
							<Button
								label="Another round"
								icon="repeat"
								className="mt-2.5"
								onPress={() => startRound(row.play)}
							/>
						)}
				</>
			)}
		/>
	);
}
