import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { Play } from "@lidlift/core/plays/schemas";
import { countPlaysBy } from "@lidlift/core/stats/activity";
import { periodAround, type Period } from "@lidlift/core/stats/period";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

const MONTH_LETTERS = [..."JFMAMJJASOND"];

/** A row for each year, with a bar for each month. */
export function YearRows({
	plays,
	onOpen,
}: {
	plays: readonly Play[];
	onOpen: (year: Period) => void;
}): ReactNode {
	const months = countPlaysBy(plays, (day) => periodAround(day, "month"));
	const years = new Set(
		[...months.keys()].map((month) => periodAround(month, "year")),
	);
	const busiest = Math.max(0, ...months.values());
	if (years.size === 0)
		return <Text variant="muted">None of your plays has a date.</Text>;
	return (
		<View>
			<View aria-hidden className="flex-row gap-0.5 px-[42px]">
				{MONTH_LETTERS.map((letter, month) => (
					<Text
						key={month}
						variant="mono"
						maxFontSizeMultiplier={1}
						className="flex-1 text-center"
					>
						{letter}
					</Text>
				))}
			</View>
			{[...years].map((year) => {
				const counts = MONTH_LETTERS.map(
					(_, month) =>
						months.get(`${year}-${String(month + 1).padStart(2, "0")}`) ?? 0,
				);
				const total = counts.reduce((sum, count) => sum + count);
				return (
					<Touchable
						key={year}
						aria-label={`${year}: ${plural(total, "play")}`}
						onPress={() => onOpen(year)}
						className="h-11 flex-row items-center gap-0.5 py-0.5 web:hover:opacity-80"
					>
						<Text
							variant="mono"
							tone="text"
							maxFontSizeMultiplier={1}
							className="w-10"
						>
							{year}
						</Text>
						{counts.map((count, month) => (
							<View key={month} className="h-full flex-1 justify-end bg-raised">
								<View
									className="bg-accent"
									style={{ height: `${Math.ceil((100 * count) / busiest)}%` }}
								/>
							</View>
						))}
						<Text
							variant="mono"
							maxFontSizeMultiplier={1}
							className="min-w-10 text-right"
						>
							{formatCount(total)}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
