import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { playerKey, type Player } from "@lidlift/core/plays/seats";
import { hasScores } from "@lidlift/forms/play/cells";
import type { ParticipantValues } from "@lidlift/forms/play/play-values";
import {
	addPlayer,
	findSeat,
	removeSeat,
} from "@lidlift/forms/play/player-steps";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Dialog } from "@lidlift/ui/dialog";
import { haptic } from "@lidlift/ui/lib/haptics";
import { SectionLabel } from "@lidlift/ui/section-label";
import { PlayerChip } from "@/features/people/player-chip";
import { usePlayerLook } from "@/features/people/use-player-look";
import { useRecentPlayers } from "@/features/people/use-recent-players";
import { newId } from "@/lib/library/new-id";
import { AddPlayerSheet } from "./add-player-sheet";
import { FirstPlayerButton } from "./first-player-button";
import { LastLineUp } from "./last-line-up";
import type { SeatingProps } from "./seating-props";

const MAX_CHIP_COUNT = 9;

export function PlayersField({ seats, change }: SeatingProps): ReactNode {
	const getPlayerLook = usePlayerLook();
	const [isAdding, setIsAdding] = useState(false);
	const [seatToRemove, setSeatToRemove] = useState<ParticipantValues>();
	const recentPlayers = useRecentPlayers().slice(0, MAX_CHIP_COUNT);
	// Chips keep their order when toggled, so no target moves between taps.
	const regulars = recentPlayers.map((player) => ({
		player,
		seat: findSeat(seats, player),
	}));
	const others = seats
		.filter((seat) => !regulars.some((chip) => chip.seat === seat))
		.map((seat) => ({ player: seat, seat }));

	function togglePlayer(player: Player, seat: ParticipantValues | undefined) {
		haptic();
		if (!seat) change(addPlayer(player, newId));
		else if (hasScores(seat)) setSeatToRemove(seat);
		else change(removeSeat(seat.id));
	}

	return (
		<View className="-mt-3">
			{/* A constant height, so that the chips do not move when the button appears. */}
			<View className="min-h-11 justify-center">
				<SectionLabel
					trailing={
						seats.length > 1 && (
							<FirstPlayerButton seats={seats} change={change} />
						)
					}
				>
					Players
				</SectionLabel>
			</View>
			<ChipRow>
				{[...regulars, ...others].map(({ player, seat }) => (
					<PlayerChip
						key={player === seat ? seat.id : playerKey(player)}
						player={player}
						selected={seat !== undefined}
						onPress={() => togglePlayer(player, seat)}
					/>
				))}
				{seats.length < limits.playersPerPlay && (
					<Chip
						label="Add"
						aria-label="Add player"
						icon="plus"
						onPress={() => setIsAdding(true)}
					/>
				)}
			</ChipRow>
			<LastLineUp seats={seats} change={change} />
			{isAdding && (
				<AddPlayerSheet
					seats={seats}
					change={change}
					onClose={() => setIsAdding(false)}
				/>
			)}
			{seatToRemove && (
				<Dialog
					open
					title={`Remove ${getPlayerLook(seatToRemove).name}?`}
					message="The scores in that seat go too."
					confirmLabel="Remove"
					danger
					onConfirm={() => {
						change(removeSeat(seatToRemove.id));
						setSeatToRemove(undefined);
					}}
					onClose={() => setSeatToRemove(undefined)}
				/>
			)}
		</View>
	);
}
