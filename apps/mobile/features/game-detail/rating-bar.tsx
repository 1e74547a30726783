import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDecimal } from "@lidlift/core/formats";
import { getExactRating } from "@lidlift/core/games/ratings";
import type { Game } from "@lidlift/core/games/schemas";
import { Chip } from "@lidlift/ui/chip";
import { cn } from "@lidlift/ui/lib/cn";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { haptic } from "@lidlift/ui/lib/haptics";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { usePersonal } from "./use-personal";

const RATINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const HALF_POINT = 0.5;

export function RatingBar({ game }: { game: Game }): ReactNode {
	const [personal, change] = usePersonal(game);
	const rating = getExactRating(personal);
	const wholePoints = Math.floor(rating ?? 0);
	const hasHalfPoint = rating === wholePoints + HALF_POINT;

	function rate(value: number | null) {
		haptic();
		void change({ exactRating: value });
	}

	return (
		<View className="-mt-3">
			<SectionLabel
				className="min-h-11"
				trailing={
					rating !== null && (
						<View className="flex-row items-center gap-3">
							{wholePoints < RATINGS.length && (
								<Chip
									slim
									label="+ ½"
									aria-label="Half point"
									selected={hasHalfPoint}
									onPress={() =>
										rate(hasHalfPoint ? wholePoints : wholePoints + HALF_POINT)
									}
								/>
							)}
							<TextButton
								label="Clear"
								aria-label="Clear rating"
								tone="muted"
								onPress={() => rate(null)}
								className="justify-end"
							/>
						</View>
					)
				}
			>
				Your rating
			</SectionLabel>
			<View
				role="radiogroup"
				aria-label="Your rating"
				className="-mx-px flex-row"
			>
				{RATINGS.map((value) => (
					<Touchable
						key={value}
						role="radio"
						aria-checked={value === wholePoints}
						onPress={() => rate(value)}
						className="flex-1 px-px"
					>
						<View
							className={cn(
								"min-h-11 items-center justify-center",
								value === wholePoints
									? "bg-primary"
									: value < wholePoints
										? "bg-primary/40"
										: "bg-raised",
							)}
						>
							<Text
								variant="mono"
								tone={value === wholePoints ? "white" : "text"}
								maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
								className={cn(
									"text-[13px]",
									value === wholePoints && "font-mono-bold",
								)}
							>
								{formatDecimal(
									value === wholePoints && rating ? rating : value,
								)}
							</Text>
						</View>
					</Touchable>
				))}
			</View>
		</View>
	);
}
