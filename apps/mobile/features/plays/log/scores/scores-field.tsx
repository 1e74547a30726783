import type { ReactNode } from "react";
import { View } from "react-native";
import { isRoundSheet } from "@lidlift/core/plays/round-sheet";
import { isPlainSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { getCurrentRow, TOTAL_ROW } from "@lidlift/forms/play/cells";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import { FieldError } from "@lidlift/ui/field-error";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useReadySheet } from "../use-ready-sheet";
import { ResultChips } from "./result-chips";
import { RuleButton } from "./rule-button";
import { ScoreGrid } from "./score-grid";
import { ScoreList } from "./score-list";
import { SheetActions } from "./sheet-actions";
import type { ScoringProps } from "./use-score-pad";

function describeRound(
	row: number,
	roundCount: number | null | undefined,
): string {
	if (!roundCount) return `Round ${row + 1}`;
	return row < roundCount
		? `Round ${row + 1} of ${roundCount}`
		: `All ${roundCount} rounds played`;
}

export function ScoresField({ form, pad }: ScoringProps): ReactNode {
	const { values, problems } = form;
	const roundCount = useReadySheet(values)?.rounds?.count;
	const hasPoints = values.rule !== "noPoints";
	const Scores =
		hasPoints && !isPlainSheet(values.categories) ? ScoreGrid : ScoreList;
	const currentRow =
		pad.active && pad.active.row !== TOTAL_ROW
			? pad.active.row
			: getCurrentRow(values);

	return (
		<View className="-mt-3 gap-1">
			<SectionLabel trailing={<RuleButton form={form} pad={pad} />}>
				{hasPoints && isRoundSheet(values.categories)
					? describeRound(currentRow, roundCount)
					: "Scores"}
			</SectionLabel>
			{values.seats.length === 0 ? (
				<Text variant="muted">Choose who played to keep score.</Text>
			) : (
				<Scores form={form} pad={pad} />
			)}
			<FieldError message={problems.scores} />
			{hasPoints && values.seats.length > 0 && (
				<SheetActions form={form} pad={pad} />
			)}
			<ResultChips form={form} pad={pad} />
			{hasTeams(values.seats) && (
				<Text variant="muted" className="text-[13px]">
					Tap a player’s team to change it.
					{hasPoints && " A team’s scores are added up."}
				</Text>
			)}
		</View>
	);
}
