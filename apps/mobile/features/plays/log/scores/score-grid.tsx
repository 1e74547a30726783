import type { ReactNode } from "react";
import { isRoundSheet } from "@lidlift/core/plays/round-sheet";
import type { Participant } from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE } from "@lidlift/core/plays/scores";
import {
	countRows,
	getCurrentRow,
	getRowName,
	hasRowScores,
	TOTAL_ROW,
} from "@lidlift/forms/play/cells";
import { readParticipants } from "@lidlift/forms/play/read-play";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import { usePlayerLook } from "@/features/people/use-player-look";
import {
	RowLabel,
	SheetGrid,
	Total,
	totalRow,
	type SheetRow,
} from "../../sheet-grid";
import { Crown } from "./crown";
import { ScoreCell } from "./score-cell";
import { TeamButton } from "./team-button";
import type { ScoringProps } from "./use-score-pad";

export function ScoreGrid({ form, pad }: ScoringProps): ReactNode {
	const getPlayerLook = usePlayerLook();
	const { values, change } = form;
	const participants = readParticipants(values);
	const hasRounds = isRoundSheet(values.categories);
	const totalName = values.categories.includes(PLAIN_SCORE)
		? "Total"
		: PLAIN_SCORE;
	const getControlProps = (seat: Participant) => ({
		seat,
		name: getPlayerLook(seat).name,
		change,
	});
	const renderInput = (seat: Participant, row: number, rowName: string) => (
		<ScoreCell
			form={form}
			pad={pad}
			seatId={seat.id}
			row={row}
			label={`${rowName} for ${getPlayerLook(seat).name}`}
		/>
	);

	const lastVisibleRow = hasRounds
		? Math.max(getCurrentRow(values), pad.active?.row ?? 0)
		: Infinity;
	const scoreRows = Array.from(
		{ length: Math.min(lastVisibleRow + 1, countRows(values)) },
		(_, row): SheetRow => ({
			key: String(row),
			label: (
				<RowLabel>
					{hasRounds ? String(row + 1) : getRowName(values, row)}
				</RowLabel>
			),
			renderCell: (seat) => renderInput(seat, row, getRowName(values, row)),
		}),
	);
	const resultRows: (SheetRow | false)[] = [
		{
			...totalRow,
			...(hasRounds && { label: <RowLabel>Σ</RowLabel> }),
			renderCell: (seat) =>
				values.seats.some(
					(other) => other.id === seat.id && hasRowScores(other),
				) ? (
					<Total seat={seat} />
				) : (
					renderInput(seat, TOTAL_ROW, totalName)
				),
		},
		values.rule !== "cooperative" && {
			key: "winner",
			label: <RowLabel>{hasRounds ? "Win" : "Winner"}</RowLabel>,
			renderCell: (seat) => <Crown {...getControlProps(seat)} />,
		},
	];
	return (
		<SheetGrid
			seats={participants}
			columnsRef={pad.columnsRef}
			hasShortLabels={hasRounds}
			rows={[
				hasTeams(participants) && {
					key: "team",
					label: !hasRounds && <RowLabel>Team</RowLabel>,
					renderCell: (seat) => <TeamButton {...getControlProps(seat)} />,
				},
				// Above the categories, totals and crowns can be entered without scrolling.
				...(hasRounds
					? [...scoreRows, ...resultRows]
					: [...resultRows, ...scoreRows]),
			]}
		/>
	);
}
