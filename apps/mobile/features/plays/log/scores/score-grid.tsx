import type { ReactNode } from "react";
import type { Participant } from "@lidlift/core/plays/schemas";
import { readSeats } from "@lidlift/forms/play/read-play";
import { hasTeams } from "@lidlift/forms/play/team-steps";
import { usePlayerLook } from "@/features/people/use-player-look";
import {
	PlayerName,
	RowLabel,
	SheetGrid,
	totalRow,
	type SheetRow,
} from "../../sheet-grid";
import { Crown } from "./crown";
import { ScoreCell } from "./score-cell";
import { TeamButton } from "./team-button";
import type { ScoringProps } from "./use-score-pad";

/** From this many categories the header scrolls out of view, so the names are repeated above the totals. */
const LONG_SHEET_ROW_COUNT = 6;

export function ScoreGrid({
	form,
	pad,
	addCategory,
}: ScoringProps & { addCategory: ReactNode }): ReactNode {
	const getPlayerLook = usePlayerLook();
	const { values, change } = form;
	const seats = readSeats(values);
	const isLongSheet = values.categories.length >= LONG_SHEET_ROW_COUNT;
	const getControlProps = (seat: Participant) => ({
		seat,
		name: getPlayerLook(seat).name,
		change,
	});

	const categoryRows = values.categories.map((category, row): SheetRow => ({
		key: String(row),
		label: <RowLabel>{category}</RowLabel>,
		renderCell: (seat) => (
			<ScoreCell
				form={form}
				pad={pad}
				seatId={seat.id}
				row={row}
				label={`${category} for ${getPlayerLook(seat).name}`}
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
					renderCell: (seat) => <TeamButton {...getControlProps(seat)} />,
				},
				...categoryRows,
				{
					key: "add",
					label: addCategory,
					renderCell: isLongSheet
						? (seat) => <PlayerName seat={seat} />
						: undefined,
				},
				totalRow,
				values.rule !== "cooperative" && {
					key: "winner",
					label: <RowLabel>Winner</RowLabel>,
					renderCell: (seat) => <Crown {...getControlProps(seat)} />,
				},
			]}
		/>
	);
}
