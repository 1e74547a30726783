import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { guestKey } from "@lidlift/core/guests/guest-index";
import {
	isSamePlayer,
	playerKey,
	profilePlayer,
	toGuestPlayer,
	type Player,
} from "@lidlift/core/plays/seats";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { PersonPickerSheet } from "./person-picker-sheet";
import { PlayerChip } from "./player-chip";
import { useFriends } from "./use-friends";
import { useAllGuests } from "./use-guests";
import { useRecentPlayers } from "./use-recent-players";

const MAX_SUGGESTION_COUNT = 8;

function MemberPicker({
	onPick,
	onClose,
}: {
	onPick: (player: Player) => void;
	onClose: () => void;
}): ReactNode {
	const guests = useAllGuests();
	const friends = useFriends();
	const isNewName = (name: string) =>
		name !== "" &&
		guests.every((guest) => guestKey(guest.name) !== guestKey(name));
	return (
		<PersonPickerSheet
			title="Add a player"
			searchLabel="Friend or guest name"
			people={[...friends, ...guests]}
			emptyMessage="Type a name. Guests need no account."
			renderFooter={(name) =>
				isNewName(name) ? (
					<ListRow
						icon="account-plus-outline"
						title={name}
						subtitle="Add as a new guest"
						onPress={() => onPick(toGuestPlayer({ name }))}
					/>
				) : null
			}
			onPick={(person) =>
				onPick(
					"handle" in person ? profilePlayer(person.id) : toGuestPlayer(person),
				)
			}
			onClose={onClose}
		/>
	);
}

interface PartyFieldProps {
	label?: string;
	/** The profile and guest ids that are never suggested. */
	excludedIds?: readonly string[];
	players: Player[];
	onChange: (players: Player[]) => void;
}

export function PartyField({
	label = "Players",
	excludedIds = [],
	players,
	onChange,
}: PartyFieldProps): ReactNode {
	const [isPickerOpen, setPickerOpen] = useState(false);
	const suggestions = useRecentPlayers()
		.filter((player) => excludedIds.every((id) => id !== playerKey(player)))
		.slice(0, MAX_SUGGESTION_COUNT);
	const others = players.filter(
		(player) => !suggestions.some((other) => isSamePlayer(other, player)),
	);
	const isSelected = (player: Player) =>
		players.some((other) => isSamePlayer(other, player));
	const listWithout = (player: Player) =>
		players.filter((other) => !isSamePlayer(other, player));

	return (
		<View className="gap-1">
			<SectionLabel>{label}</SectionLabel>
			<ChipRow>
				{[...suggestions, ...others].map((player) => (
					<PlayerChip
						key={playerKey(player)}
						player={player}
						selected={isSelected(player)}
						onPress={() =>
							onChange(
								isSelected(player) ? listWithout(player) : [...players, player],
							)
						}
					/>
				))}
				<Chip
					label="Someone else"
					icon="plus"
					onPress={() => setPickerOpen(true)}
				/>
			</ChipRow>
			{isPickerOpen && (
				<MemberPicker
					onPick={(player) => {
						onChange([...listWithout(player), player]);
						setPickerOpen(false);
					}}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</View>
	);
}
