import type { ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { plural } from "@lidlift/core/words";
import { Bar } from "./bar";
import { ChartCard } from "./chart-card";
import { FigureRow } from "./figure-row";
import { PagedRows } from "./paged-rows";

interface RankingCardProps<Entry> {
	title: string;
	/** Sorted by `playCount` descending. */
	entries: readonly Entry[];
	describeEntry: (entry: Entry) => {
		name: string;
		detail?: string;
		image: ReactNode;
		href: string;
		color?: string;
	};
}

export function RankingCard<Entry extends { playCount: number }>({
	title,
	entries,
	describeEntry,
}: RankingCardProps<Entry>): ReactNode {
	const maxPlayCount = entries[0]?.playCount;
	if (!maxPlayCount) return null;
	return (
		<ChartCard title={title}>
			<PagedRows
				entries={entries}
				renderRow={(entry) => {
					const { color, ...row } = describeEntry(entry);
					const plays = plural(entry.playCount, "play");
					return (
						<FigureRow
							{...row}
							value={formatCount(entry.playCount)}
							description={row.detail ? `${plays}, ${row.detail}` : plays}
						>
							<Bar fraction={entry.playCount / maxPlayCount} color={color} />
						</FigureRow>
					);
				}}
			/>
		</ChartCard>
	);
}
