import { useState, type ReactNode } from "react";
import {
	describeChallengePeriod,
	describeGoal,
	describePace,
} from "@lidlift/core/challenges/describe-challenge";
import type { ChallengePace } from "@lidlift/core/challenges/pace";
import { formatCount } from "@lidlift/core/formats";
import { Card } from "@lidlift/ui/card";
import { Columns } from "@lidlift/ui/columns";
import { ListRow } from "@lidlift/ui/list-row";
import { StatCells, type StatCell } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";
import { CountedPlaysSheet } from "./counted-plays-sheet";
import { ChallengeGrid } from "./grid/challenge-grid";
import { ShowPlaysContext, type PlaySelection } from "./grid/plays-link";
import { NextGames } from "./next-games";
import { PaceCard } from "./pace-card";
import {
	useChallengeCurrency,
	useProgress,
	type ChallengeProps,
} from "./use-challenges";

function getLeadCell(lead: number): StatCell {
	const size = formatCount(Math.abs(lead));
	if (lead > 0) return { label: "Ahead", value: `+${size}`, tone: "friend" };
	if (lead < 0) return { label: "Behind", value: size };
	return { label: "Pace", value: "Even" };
}

function getPaceCells({ lead, remainingDayCount }: ChallengePace): StatCell[] {
	const label = remainingDayCount === 1 ? "Day left" : "Days left";
	return [getLeadCell(lead), { label, value: formatCount(remainingDayCount) }];
}

export function ChallengeOverview({ challenge }: ChallengeProps): ReactNode {
	const currency = useChallengeCurrency();
	const progress = useProgress(challenge);
	const [selection, setSelection] = useState<PlaySelection>();
	const { rows, steps, targetCount, status } = progress;
	const statusCell: StatCell = {
		label: describePace(challenge, progress),
		value: `${Math.floor((100 * steps.length) / Math.max(targetCount, 1))}%`,
		tone: status === "completed" ? "win" : undefined,
	};
	const showCountedPlays = () =>
		setSelection({
			title: "Plays that count",
			plays: rows.flatMap(({ plays }) => plays),
		});
	const cells = [
		{
			label: `of ${formatCount(targetCount)}`,
			value: formatCount(steps.length),
			onPress: steps.length > 0 ? showCountedPlays : undefined,
		},
		...(status === "active" ? getPaceCells(progress) : [statusCell]),
	];

	return (
		<ShowPlaysContext value={setSelection}>
			<Text variant="muted">
				{describeGoal(challenge, currency)} ·{" "}
				{describeChallengePeriod(challenge)}
			</Text>
			<Columns
				left={
					<>
						<StatCells cells={cells} />
						<Card>
							<ChallengeGrid challenge={challenge} />
						</Card>
					</>
				}
				right={
					<>
						<PaceCard challenge={challenge} />
						{status === "active" && <NextGames challenge={challenge} />}
						{steps.length > 0 && (
							<ListRow
								title="See the plays that count"
								icon="format-list-bulleted"
								onPress={showCountedPlays}
							/>
						)}
					</>
				}
			/>
			{selection && (
				<CountedPlaysSheet
					{...selection}
					onClose={() => setSelection(undefined)}
				/>
			)}
		</ShowPlaysContext>
	);
}
