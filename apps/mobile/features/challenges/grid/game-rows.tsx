import { use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatProgress } from "@lidlift/core/challenges/describe-challenge";
import { formatCount } from "@lidlift/core/formats";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { IsPictureContext } from "@/features/pictures/picture-context";
import { useLibrary } from "@/lib/library/use-library";
import { useProgress, type ChallengeProps } from "../use-challenges";
import { Cells } from "./cells";
import { PlaysLink } from "./plays-link";

const INITIAL_ROW_COUNT = 15;
const ROW_COUNT_STEP = 50;
/** Longer rows can't be counted at a glance, so they show numbers. */
const MAX_UNNUMBERED_CELL_COUNT = 10;

export function GameRows({ challenge }: ChallengeProps): ReactNode {
	const games = useLibrary((library) => library.games);
	const isPicture = use(IsPictureContext);
	const { rows, emptyRowCount } = useProgress(challenge);
	const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
	const emptyRow = {
		key: "",
		plays: [],
		targetCount:
			challenge.kind === "hIndex" ? challenge.gameCount : challenge.playCount,
	};
	const allRows = [
		...rows,
		...Array.from({ length: emptyRowCount }, () => emptyRow),
	];
	const hiddenRowCount = allRows.length - maxRowCount;
	const hasNumbers = allRows.some(
		({ targetCount }) => targetCount > MAX_UNNUMBERED_CELL_COUNT,
	);

	if (allRows.length === 0)
		return (
			<Text variant="muted">
				No game here has a price yet. Add what you paid to your copy, on the
				game's page.
			</Text>
		);
	return (
		<View>
			{allRows
				.slice(0, maxRowCount)
				.map(({ key, plays, targetCount }, index) => {
					const name = games.get(key)?.name ?? "Any game";
					return (
						<PlaysLink
							key={index}
							title={`${name}: ${formatProgress(plays.length, targetCount)}`}
							plays={plays}
							className={cn(
								"flex-row items-center gap-2",
								isPicture ? "min-h-7" : "min-h-11",
							)}
						>
							<Text
								tone={key ? "text" : "muted"}
								numberOfLines={isPicture ? 1 : 2}
								className="w-[31%] text-[13px] leading-[17px]"
							>
								{name}
							</Text>
							<View className="flex-1">
								<Cells filledCount={plays.length} cellCount={targetCount} />
							</View>
							{hasNumbers && (
								<Text variant="mono" className="min-w-[38px] text-right">
									{plays.length}/{targetCount}
								</Text>
							)}
						</PlaysLink>
					);
				})}
			{hiddenRowCount > 0 &&
				(isPicture ? (
					<Text variant="mono" className="pt-1">
						and {formatCount(hiddenRowCount)} more
					</Text>
				) : (
					<TextButton
						label={`Show more (${formatCount(hiddenRowCount)})`}
						onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_STEP)}
					/>
				))}
		</View>
	);
}
