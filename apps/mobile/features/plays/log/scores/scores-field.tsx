import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { playRule } from "@lidlift/core/plays/schemas";
import { chooseRule } from "@lidlift/forms/play/result-steps";
import { isPlainSheet } from "@lidlift/forms/play/score-steps";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import { FieldError } from "@lidlift/ui/field-error";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { ruleWords } from "../../rule-words";
import { CategoriesSheet } from "./categories-sheet";
import { ResultChips } from "./result-chips";
import { ScoreGrid } from "./score-grid";
import { ScoreList } from "./score-list";
import type { ScoringProps } from "./use-score-pad";

const ruleOptions = playRule.options.map((value) => ({
	value,
	...ruleWords[value],
}));

export function ScoresField({ form, pad }: ScoringProps): ReactNode {
	const { values, problems, change } = form;
	const [sheet, setSheet] = useState<"rule" | "categories">();
	const hasPoints = values.rule !== "noPoints";
	const Scores =
		hasPoints && !isPlainSheet(values.categories) ? ScoreGrid : ScoreList;

	function open(which: typeof sheet) {
		pad.close();
		setSheet(which);
	}

	return (
		<View className="-mt-3 gap-1">
			<SectionLabel
				trailing={
					<TextButton
						label={ruleWords[values.rule].label}
						tone="muted"
						dropdown
						onPress={() => open("rule")}
					/>
				}
			>
				Scores
			</SectionLabel>
			{values.seats.length === 0 ? (
				<Text variant="muted">Choose who played to keep score.</Text>
			) : (
				<Scores
					form={form}
					pad={pad}
					addCategory={
						<TextButton
							label="Category"
							aria-label="Add or change a category"
							icon="plus"
							onPress={() => open("categories")}
							className="justify-start pl-2"
						/>
					}
				/>
			)}
			<FieldError message={problems.scores} />
			<ResultChips form={form} />
			{hasTeams(values.seats) && (
				<Text variant="muted" className="text-[13px]">
					Tap a player’s team to change it.
					{hasPoints && " A team’s scores are added up."}
				</Text>
			)}
			<OptionSheet
				open={sheet === "rule"}
				title="Who wins?"
				options={ruleOptions}
				value={values.rule}
				onChange={(rule) => change(chooseRule(rule))}
				onClose={() => setSheet(undefined)}
			/>
			{sheet === "categories" && (
				<CategoriesSheet form={form} onClose={() => setSheet(undefined)} />
			)}
		</View>
	);
}
