import { useState, type ReactNode } from "react";
import { isOverruled, isTieBroken } from "@lidlift/core/plays/derive-result";
import {
	isDecidedByScore,
	isTie,
	type Result,
} from "@lidlift/core/plays/results";
import { readResult } from "@lidlift/forms/play/read-play";
import {
	setWinners,
	toggleTableResult,
	toggleUnfinished,
} from "@lidlift/forms/play/result-steps";
import { hasTeams, toggleTeams } from "@lidlift/forms/play/team-steps";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Text } from "@lidlift/ui/text";
import { FinishingOrderSheet, SharedWinSheet } from "./result-sheets";
import type { ScoringProps } from "./use-score-pad";

function getResultHint(result: Result): string | undefined {
	if (isOverruled(result))
		return "Overruled: the winner doesn’t have the best score.";
	if (isTieBroken(result)) return "Won on a tie-break.";
	if (isTie(result) && isDecidedByScore(result.rule, result.participants))
		return "A tie. Tap a crown to break it.";
	return undefined;
}

export function ResultChips({ form, pad }: ScoringProps): ReactNode {
	const [sheet, setSheet] = useState<"order" | "sharedWin">();
	const { change } = form;
	const { rule, seats, winners, unfinished } = form.values;
	const together = rule === "cooperative";
	const result = readResult(form.values);
	const hint = getResultHint(result);
	const hasOpponents = !together && seats.length > 1;
	const canResetWinners =
		hasOpponents &&
		Array.isArray(winners) &&
		isDecidedByScore(rule, result.participants);

	function openSheet(name: typeof sheet) {
		pad.close();
		setSheet(name);
	}
	const closeSheet = () => setSheet(undefined);

	return (
		<>
			{hint && (
				<Text variant="muted" className="text-[13px]">
					{hint}
				</Text>
			)}
			<ChipRow>
				{together && (
					<Chip
						label="Won together"
						icon="crown-outline"
						selected={winners === "everyone"}
						onPress={() => change(toggleTableResult("everyone"))}
					/>
				)}
				{(hasTeams(seats) || (!together && seats.length > 2)) && (
					<Chip
						label="Teams"
						selected={hasTeams(seats)}
						onPress={() => change(toggleTeams)}
					/>
				)}
				<Chip
					label={together ? "Lost together" : "Nobody won"}
					selected={winners === "nobody"}
					onPress={() => change(toggleTableResult("nobody"))}
				/>
				<Chip
					label="Unfinished"
					selected={unfinished}
					onPress={() => change(toggleUnfinished)}
				/>
				{hasOpponents && (
					<Chip
						label="Finishing order"
						icon="podium"
						onPress={() => openSheet("order")}
					/>
				)}
				{hasOpponents &&
					result.participants.some(({ isWinner }) => isWinner) && (
						<Chip
							label="Share the win"
							icon="crown-outline"
							onPress={() => openSheet("sharedWin")}
						/>
					)}
				{canResetWinners && (
					<Chip
						label="Winner by score"
						icon="undo"
						onPress={() => change(setWinners([]))}
					/>
				)}
			</ChipRow>
			{sheet === "order" && (
				<FinishingOrderSheet form={form} onClose={closeSheet} />
			)}
			{sheet === "sharedWin" && (
				<SharedWinSheet form={form} onClose={closeSheet} />
			)}
		</>
	);
}
