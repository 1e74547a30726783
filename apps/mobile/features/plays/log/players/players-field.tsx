import { limits } from "@lidlift/core/limits";
import { likelyPlayers } from "@lidlift/core/plays/habits";
import { playerKey, type Player } from "@lidlift/core/plays/seats";
import type { SeatValues } from "@lidlift/forms/play/play-values";
import {
	addPlayer,
	findSeat,
	hasScores,
	removeSeat,
} from "@lidlift/forms/play/player-steps";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Dialog } from "@lidlift/ui/dialog";
import { haptic } from "@lidlift/ui/lib/haptics";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import { usePlayerLook } from "../../use-player-look";
import { AddPlayerSheet } from "./add-player-sheet";
import { LastLineUp } from "./last-line-up";
import type { SeatingProps } from "./seating-props";

const MOST_CHIPS = 9;

export function PlayersField({ seats, change }: SeatingProps): ReactNode {
	const library = useLibrary();
	const lookOf = usePlayerLook();
	const [adding, setAdding] = useState(false);
	const [leaving, setLeaving] = useState<SeatValues>();
	const likely = useMemo(
		() =>
			likelyPlayers(library, library.account.profile.id).slice(0, MOST_CHIPS),
		[library],
	);
	// A chip keeps its place when it is tapped, so a line-up can be tapped out without looking.
	const regulars = likely.map((player) => ({
		player,
		seat: findSeat(seats, player),
	}));
	const others = seats
		.filter((seat) => !regulars.some((chip) => chip.seat === seat))
		.map((seat) => ({ player: seat, seat }));

	function toggle(player: Player, seat: SeatValues | undefined) {
		haptic();
		if (!seat) change(addPlayer(player, newId));
		else if (hasScores(seat)) setLeaving(seat);
		else change(removeSeat(seat.id));
	}

	return (
		<View className="gap-1">
			<SectionLabel>Players</SectionLabel>
			<ChipRow>
				{[...regulars, ...others].map(({ player, seat }) => {
					const { name, tone } = lookOf(player);
					return (
						<Chip
							key={player === seat ? seat.id : playerKey(player)}
							label={name}
							icon={tone === "friend" ? "account-check" : undefined}
							selected={seat !== undefined}
							onPress={() => toggle(player, seat)}
						/>
					);
				})}
				{seats.length < limits.playersPerPlay && (
					<Chip
						label="Add"
						aria-label="Add player"
						icon="plus"
						onPress={() => setAdding(true)}
					/>
				)}
			</ChipRow>
			<LastLineUp seats={seats} change={change} />
			{adding && (
				<AddPlayerSheet
					seats={seats}
					change={change}
					onClose={() => setAdding(false)}
				/>
			)}
			{leaving && (
				<Dialog
					open
					title={`Remove ${lookOf(leaving).name}?`}
					message="The scores in that seat go too."
					confirmLabel="Remove"
					danger
					onConfirm={() => {
						change(removeSeat(leaving.id));
						setLeaving(undefined);
					}}
					onClose={() => setLeaving(undefined)}
				/>
			)}
		</View>
	);
}
