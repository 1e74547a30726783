import { formatCount, plural } from "@lidlift/core/words";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ChartCard } from "./chart-card";

interface RankingCardProps<Entry> {
	title: string;
	tone: "accent" | "friend";
	/** Most plays first. */
	entries: readonly Entry[];
	describe: (entry: Entry) => { name: string; picture: ReactNode };
	onOpen: (entry: Entry) => void;
}

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

export function RankingCard<Entry extends { playCount: number }>({
	title,
	tone,
	entries,
	describe,
	onOpen,
}: RankingCardProps<Entry>): ReactNode {
	const [shown, setShown] = useState(FIRST_ROWS);
	const most = entries[0]?.playCount;
	if (!most) return null;
	return (
		<ChartCard title={title}>
			<View>
				{entries.slice(0, shown).map((entry, rank) => {
					const { name, picture } = describe(entry);
					return (
						<Touchable
							key={rank}
							aria-label={`${name}: ${plural(entry.playCount, "play")}`}
							onPress={() => onOpen(entry)}
							className="min-h-11 flex-row items-center gap-3 py-1 web:hover:opacity-80"
						>
							{picture}
							<View className="flex-1 gap-1">
								<View className="flex-row items-center justify-between gap-3">
									<Text
										variant="muted"
										tone="text"
										numberOfLines={1}
										className="shrink font-medium"
									>
										{name}
									</Text>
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
										style={{ width: `${(100 * entry.playCount) / most}%` }}
									/>
								</View>
							</View>
						</Touchable>
					);
				})}
				{entries.length > shown && (
					<TextButton
						label="Show more"
						className="-mb-2 self-start"
						onPress={() => setShown(shown + MORE_ROWS)}
					/>
				)}
			</View>
		</ChartCard>
	);
}
