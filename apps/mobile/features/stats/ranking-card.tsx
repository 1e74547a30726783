import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount, plural } from "@lidlift/core/words";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { ChartCard } from "./chart-card";

interface RankingCardProps<Entry> {
	title: string;
	tone: "accent" | "friend";
	/** Sorted by `playCount` descending. */
	entries: readonly Entry[];
	describeEntry: (entry: Entry) => {
		name: string;
		detail?: string;
		image: ReactNode;
	};
	onOpen: (entry: Entry) => void;
}

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function RankingCard<Entry extends { playCount: number }>({
	title,
	tone,
	entries,
	describeEntry,
	onOpen,
}: RankingCardProps<Entry>): ReactNode {
	const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
	const maxPlayCount = entries[0]?.playCount;
	if (!maxPlayCount) return null;
	return (
		<ChartCard title={title}>
			<View>
				{entries.slice(0, rowCount).map((entry, index) => {
					const { name, detail, image } = describeEntry(entry);
					const label = `${name}: ${plural(entry.playCount, "play")}`;
					return (
						<Touchable
							key={index}
							aria-label={detail ? `${label}, ${detail}` : label}
							onPress={() => onOpen(entry)}
							className="min-h-11 flex-row items-center gap-3 py-1 web:hover:opacity-80"
						>
							{image}
							<View className="flex-1 gap-1">
								<View className="flex-row items-center justify-between gap-3">
									<Text
										variant="muted"
										tone="text"
										numberOfLines={1}
										className="flex-1 font-medium"
									>
										{name}
									</Text>
									{detail && <Text variant="mono">{detail}</Text>}
									<Text variant="mono" tone={tone}>
										{formatCount(entry.playCount)}
									</Text>
								</View>
								<View className="bg-raised">
									<View
										className={cn(
											"h-1.5",
											tone === "friend" ? "bg-friend" : "bg-accent",
										)}
										style={{
											width: `${(100 * entry.playCount) / maxPlayCount}%`,
										}}
									/>
								</View>
							</View>
						</Touchable>
					);
				})}
				{entries.length > rowCount && (
					<TextButton
						label="Show more"
						className="-mb-2 self-start"
						onPress={() => setRowCount(rowCount + PAGE_SIZE)}
					/>
				)}
			</View>
		</ChartCard>
	);
}
