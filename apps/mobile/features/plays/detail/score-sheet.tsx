import type { ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore, scoreIn } from "@lidlift/core/plays/scores";
import { isPlainSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { RowLabel, SheetGrid, totalRow, type SheetRow } from "../sheet-grid";

function createCategoryRow(category: string, index: number): SheetRow {
	return {
		key: String(index),
		label: <RowLabel>{category}</RowLabel>,
		renderCell(seat) {
			const score = scoreIn(seat.categoryScores, category);
			return (
				<Text
					tone={score === null ? "muted" : "text"}
					numberOfLines={1}
					className="text-center font-mono text-[16px]"
				>
					{score === null ? "–" : formatScore(score)}
				</Text>
			);
		},
	};
}

/** Left out for a plain score, which the result already shows. */
export function ScoreSheet({ play }: { play: Play }): ReactNode {
	const isScored = play.participants.some((seat) => seat.total !== null);
	if (!isScored || isPlainSheet(play.categories)) return null;
	return (
		<View className="gap-2">
			<SectionLabel>Score sheet</SectionLabel>
			<SheetGrid
				seats={play.participants}
				rows={[...play.categories.map(createCategoryRow), totalRow]}
			/>
		</View>
	);
}
