import { useState, type ReactNode } from "react";
import { playRule, type PlayRule } from "@lidlift/core/plays/schemas";
import { hasScores } from "@lidlift/forms/play/cells";
import { chooseRule } from "@lidlift/forms/play/result-steps";
import { Dialog } from "@lidlift/ui/dialog";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { TextButton } from "@lidlift/ui/text-button";
import { ruleWords } from "../../rule-words";
import type { ScoringProps } from "./use-score-pad";

const ruleOptions = playRule.options.map((value) => ({
	value,
	...ruleWords[value],
}));

export function RuleButton({ form, pad }: ScoringProps): ReactNode {
	const { values, change } = form;
	const [isOpen, setIsOpen] = useState(false);
	const [isConfirming, setIsConfirming] = useState(false);

	function requestRule(rule: PlayRule) {
		const dropsScores =
			rule === "noPoints" &&
			rule !== values.rule &&
			values.seats.some(hasScores);
		if (dropsScores) setIsConfirming(true);
		else change(chooseRule(rule));
	}

	return (
		<>
			<TextButton
				label={ruleWords[values.rule].label}
				tone="muted"
				dropdown
				onPress={() => {
					pad.close();
					setIsOpen(true);
				}}
			/>
			<OptionSheet
				open={isOpen}
				title="Who wins?"
				options={ruleOptions}
				value={values.rule}
				onChange={requestRule}
				onClose={() => setIsOpen(false)}
			/>
			<Dialog
				open={isConfirming}
				title="Remove the scores?"
				message="A play with no points is saved without the scores you entered."
				confirmLabel="Remove scores"
				danger
				onConfirm={() => {
					change(chooseRule("noPoints"));
					setIsConfirming(false);
				}}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	);
}
