import type { Participant } from "@lidlift/core/shapes/play";
import { readSeats } from "@lidlift/forms/play/read-play";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import type { ReactNode } from "react";
import { RowLabel, SheetGrid, totalRow, type SheetRow } from "../../sheet-grid";
import { usePlayerLook } from "../../use-player-look";
import { Crown } from "./crown";
import { ScoreCell } from "./score-cell";
import { TeamButton } from "./team-button";
import type { ScoringProps } from "./use-score-pad";

export function ScoreGrid({
	form,
	pad,
	addCategory,
}: ScoringProps & { addCategory: ReactNode }): ReactNode {
	const lookOf = usePlayerLook();
	const { values, change } = form;
	const seats = readSeats(values);
	const control = (seat: Participant) => ({
		seat,
		name: lookOf(seat).name,
		change,
	});

	const categoryRows = values.categories.map((category, row): SheetRow => ({
		key: String(row),
		label: <RowLabel>{category}</RowLabel>,
		cell: (seat) => (
			<ScoreCell
				form={form}
				pad={pad}
				seatId={seat.id}
				row={row}
				label={`${category} for ${lookOf(seat).name}`}
			/>
		),
	}));
	return (
		<SheetGrid
			seats={seats}
			columnsRef={pad.columnsRef}
			rows={[
				hasTeams(seats) && {
					key: "team",
					label: <RowLabel>Team</RowLabel>,
					cell: (seat) => <TeamButton {...control(seat)} />,
				},
				...categoryRows,
				{ key: "add", label: addCategory },
				totalRow,
				values.rule !== "cooperative" && {
					key: "winner",
					label: <RowLabel>Winner</RowLabel>,
					cell: (seat) => <Crown {...control(seat)} />,
				},
			]}
		/>
	);
}
