import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { cn } from "@lidlift/ui/lib/cn";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { haptic } from "@lidlift/ui/lib/haptics";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { usePersonal } from "./use-personal";

const RATINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export function RatingBar({ game }: { game: Game }): ReactNode {
	const [{ rating }, change] = usePersonal(game);

	function rate(value: number | null) {
		haptic();
		void change({ rating: value });
	}

	return (
		<View className="-mt-3">
			<SectionLabel
				className="min-h-11"
				trailing={
					rating !== null && (
						<TextButton
							label="Clear"
							aria-label="Clear rating"
							tone="muted"
							onPress={() => rate(null)}
							className="justify-end"
						/>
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
						aria-checked={value === rating}
						onPress={() => rate(value)}
						className="flex-1 px-px"
					>
						<View
							className={cn(
								"min-h-11 items-center justify-center",
								value === rating
									? "bg-primary"
									: value < (rating ?? 0)
										? "bg-primary/40"
										: "bg-raised",
							)}
						>
							<Text
								variant="mono"
								tone={value === rating ? "white" : "text"}
								maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
								className={cn(
									"text-[13px]",
									value === rating && "font-mono-bold",
								)}
							>
								{value}
							</Text>
						</View>
					</Touchable>
				))}
			</View>
		</View>
	);
}
