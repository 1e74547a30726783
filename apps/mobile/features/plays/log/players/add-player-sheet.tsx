import { useState, type ReactNode } from "react";
import { guestKey } from "@lidlift/core/guests/guest-index";
import { limits } from "@lidlift/core/limits";
import { createAnonymousOpponent } from "@lidlift/core/people/anonymous-opponent";
import { suggestByName } from "@lidlift/core/plays/guests";
import { guestPlayer, type Player } from "@lidlift/core/plays/seats";
import { addPlayer, findSeat } from "@lidlift/forms/play/player-steps";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { ScreenList } from "@lidlift/ui/screen-list";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { BefriendButton } from "@/features/people/befriend-button";
import { GroupSheet } from "@/features/people/group-sheet";
import { PlayerAvatar, ProfileAvatar } from "@/features/people/player-avatar";
import { usePlayerLook } from "@/features/people/use-player-look";
import { newId } from "@/lib/library/new-id";
import { useSession } from "@/lib/session";
import { GroupChips } from "./group-chips";
import { NewPlayerRows } from "./new-player-rows";
import type { SeatingProps } from "./seating-props";
import { usePlayerChoices, type PlayerChoice } from "./use-player-choices";

function ChoiceRow({
	choice: { player, name, hint, housemate },
	onAdd,
}: {
	choice: PlayerChoice;
	onAdd: (player: Player) => void;
}): ReactNode {
	return (
		<ListRow
			title={name}
			subtitle={hint}
			leading={
				housemate ? (
					<ProfileAvatar profile={housemate} />
				) : (
					<PlayerAvatar player={player} />
				)
			}
			trailing={<Icon name="plus" tone="accent" />}
			actions={housemate && <BefriendButton member={housemate} />}
			onPress={() => onAdd(player)}
		/>
	);
}

/** Stays open after each addition, so that all players can be typed in a row. */
export function AddPlayerSheet({
	seats,
	change,
	onClose,
}: SeatingProps & { onClose: () => void }): ReactNode {
	const viewerId = useSession().profile.id;
	const getPlayerLook = usePlayerLook();
	const [query, setQuery] = useState("");
	const [isSavingGroup, setSavingGroup] = useState(false);

	const name = query.trim();
	const matches = suggestByName(usePlayerChoices(), query);
	const choices = matches.filter(({ player }) => !findSeat(seats, player));
	const namesakes = matches.filter(
		(match) => guestKey(match.name) === guestKey(name),
	);
	const hasGuestNamesake = namesakes.some(({ player }) => player.guestId);
	const namedPlayers = seats.filter(({ isAnonymous }) => !isAnonymous);

	function addAndClear(player: Player) {
		change(addPlayer(player, newId));
		setQuery("");
	}

	// Only a whole name picks someone known: "Jo" may well be a new guest, and not Jon.
	function submitName() {
		if (name === "") return;
		const namesake =
			namesakes.find((match) => choices.includes(match)) ??
			namesakes.find(({ player }) => player.profileId !== viewerId);
		addAndClear(namesake?.player ?? guestPlayer(name));
	}

	function renderListFooter() {
		if (name === "")
			return (
				<Text variant="muted" className="pt-3">
					Type a name to add a guest or a bot. They need no account, and are
					remembered for next time.
				</Text>
			);
		if (!hasGuestNamesake && findSeat(seats, guestPlayer(name)))
			return (
				<Text variant="muted" className="pt-3">
					{`${name} is already playing. For a namesake, add an initial.`}
				</Text>
			);
		return (
			<NewPlayerRows
				name={name}
				hasNamesake={hasGuestNamesake}
				onAdd={addAndClear}
			/>
		);
	}

	const shortcuts = (
		<>
			<GroupChips change={change} />
			<ChipRow>
				<Chip
					repeatable
					label="Anonymous opponent"
					icon="incognito"
					disabled={seats.length >= limits.playersPerPlay}
					onPress={() => addAndClear(createAnonymousOpponent(seats))}
				/>
				{namedPlayers.length > 1 && (
					<Chip
						label="Save as a group"
						icon="content-save-outline"
						onPress={() => setSavingGroup(true)}
					/>
				)}
			</ChipRow>
		</>
	);

	return (
		<Sheet
			open
			tall
			title="Add players"
			onClose={onClose}
			footer={
				<>
					<Text
						variant="muted"
						aria-live="polite"
						numberOfLines={2}
						className="min-w-0 flex-1"
					>
						{seats.map((seat) => getPlayerLook(seat).name).join(" · ")}
					</Text>
					<Button
						label="Done"
						variant="primary"
						onPress={() => {
							submitName();
							onClose();
						}}
						className="px-8"
					/>
				</>
			}
		>
			<TextField
				label="Friend or guest name"
				hideLabel
				placeholder="Friend or guest name"
				autoFocus
				autoCapitalize="words"
				autoCorrect={false}
				autoComplete="off"
				maxLength={limits.nameLength}
				enterKeyHint="next"
				blurOnSubmit={false}
				value={query}
				onChangeText={setQuery}
				onSubmitEditing={submitName}
			/>
			<ScreenList
				data={choices}
				keyboardShouldPersistTaps="always"
				ListHeaderComponent={name === "" ? shortcuts : null}
				ListFooterComponent={renderListFooter()}
				renderItem={({ item }) => (
					<ChoiceRow choice={item} onAdd={addAndClear} />
				)}
			/>
			{isSavingGroup && (
				<GroupSheet
					players={namedPlayers}
					onClose={() => setSavingGroup(false)}
				/>
			)}
		</Sheet>
	);
}
