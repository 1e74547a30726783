import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { formatScore } from "@lidlift/core/plays/scores";
import { getCategoryAverages } from "@lidlift/core/stats/score-averages";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { Bar } from "./bar";
import { ChartCard } from "./chart-card";
import type { FigureProps } from "./figure-props";

const SERIES = [
	{ field: "ownAverage", label: "You", tone: "accent" },
	{ field: "winnerAverage", label: "Winners", tone: "win" },
] as const;

function formatAverage(average: number | null): string {
	return average === null ? "–" : formatScore(average);
}

export function CategoryAverages({ plays, filter }: FigureProps): ReactNode {
	const colors = useColors();
	const profileId = useLibrary(({ account }) => account.profile.id);
	const rows = useMemo(
		() => getCategoryAverages(plays, profileId),
		[plays, profileId],
	);
	if (rows.length === 0) return null;
	// A penalty category is negative, and is drawn by its magnitude.
	const maxMagnitude = Math.max(
		1,
		...rows.flatMap((row) =>
			SERIES.map(({ field }) => Math.abs(row[field] ?? 0)),
		),
	);
	const legend = (
		<View aria-hidden className="flex-row">
			{SERIES.map(({ label, tone }) => (
				<Text
					key={label}
					variant="mono"
					tone={tone}
					className="min-w-16 text-right"
				>
					{label}
				</Text>
			))}
		</View>
	);
	return (
		<ChartCard title="Category averages" action={legend}>
			<View>
				{rows.map((row) => (
					<Touchable
						key={row.category}
						href={getHistoryHref(filter, {
							category: row.category.toLowerCase(),
						})}
						aria-label={`${row.category}: you ${formatAverage(row.ownAverage)}, winners ${formatAverage(row.winnerAverage)}`}
						className="min-h-11 gap-0.5 py-1.5 web:hover:opacity-80"
					>
						<View className="flex-row items-center">
							<Text
								variant="muted"
								tone="text"
								numberOfLines={1}
								className="flex-1 font-medium"
							>
								{row.category}
							</Text>
							{SERIES.map(({ field, tone }) => (
								<Text
									key={field}
									variant="mono"
									tone={tone}
									className="min-w-16 text-right font-mono-bold"
								>
									{formatAverage(row[field])}
								</Text>
							))}
						</View>
						{SERIES.map(({ field, tone }) => (
							<Bar
								key={field}
								fraction={Math.abs(row[field] ?? 0) / maxMagnitude}
								color={colors[tone]}
							/>
						))}
					</Touchable>
				))}
			</View>
		</ChartCard>
	);
}
