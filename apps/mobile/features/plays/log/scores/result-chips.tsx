import type { ReactNode } from "react";
import { hasScores } from "@lidlift/forms/play/player-steps";
import {
	toggleTableResult,
	toggleUnfinished,
} from "@lidlift/forms/play/result-steps";
import { hasTeams, toggleTeams } from "@lidlift/forms/play/team-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";

export function ResultChips({ form }: { form: PlayForm }): ReactNode {
	const { change } = form;
	const { rule, seats, winners, unfinished } = form.values;
	const together = rule === "cooperative";
	const isOverruled =
		(rule === "highest" || rule === "lowest") &&
		Array.isArray(winners) &&
		seats.length > 1 &&
		seats.some(hasScores);
	return (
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
			{isOverruled && (
				<Chip
					label="Winner by score"
					icon="undo"
					onPress={() => change({ winners: "byScore" })}
				/>
			)}
		</ChipRow>
	);
}
