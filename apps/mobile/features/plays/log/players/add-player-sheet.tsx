import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { limits } from "@lidlift/core/limits";
import { guestsOf, suggestByName } from "@lidlift/core/plays/guests";
import {
	guestKey,
	guestPlayer,
	playerKey,
	profilePlayer,
	toGuestPlayer,
	type Player,
} from "@lidlift/core/plays/seats";
import { plural } from "@lidlift/core/words";
import { addPlayer, findSeat } from "@lidlift/forms/play/player-steps";
import { Avatar } from "@lidlift/ui/avatar";
import { Button } from "@lidlift/ui/button";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { usePlayerLook } from "@/features/people/use-player-look";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import type { SeatingProps } from "./seating-props";

interface Choice {
	player: Player;
	name: string;
	hint: string;
}

function useKnownPlayers(): Choice[] {
	const { account, people, plays } = useLibrary();
	return useMemo(() => {
		const friends = [...people.values()]
			.filter((person) => person.isFriend)
			.map(({ id, displayName, handle }) => ({
				player: profilePlayer(id),
				name: displayName,
				hint: `Friend · @${handle}`,
			}));
		const guests = guestsOf(plays, account.profile.id).map(
			({ id, name, playCount }) => ({
				player: toGuestPlayer({ id, name }),
				name,
				hint: `Guest · ${plural(playCount, "play")}`,
			}),
		);
		return [...friends, ...guests];
	}, [account, people, plays]);
}

/** Stays open, so that a whole table is typed in one go. */
export function AddPlayerSheet({
	seats,
	change,
	onClose,
}: SeatingProps & { onClose: () => void }): ReactNode {
	const known = useKnownPlayers();
	const getPlayerLook = usePlayerLook();
	const [typed, setTyped] = useState("");

	const name = typed.trim();
	const asTyped = {
		player: guestPlayer(name),
		name,
		hint: "Add as a new guest",
	};
	const matches = suggestByName(known, typed);
	const namesakes = matches.filter(
		(match) => guestKey(match.name) === guestKey(name),
	);
	const isNew =
		name !== "" && namesakes.every(({ player }) => player.profileId);
	const choices = [...matches, ...(isNew ? [asTyped] : [])].filter(
		({ player }) => !findSeat(seats, player),
	);

	function add({ player }: Choice) {
		change(addPlayer(player, newId));
		setTyped("");
	}

	// Only a whole name picks someone known: "Jo" may well be a new guest, and not Jon.
	function addTyped() {
		if (name !== "")
			add(
				namesakes.find((one) => choices.includes(one)) ??
					namesakes[0] ??
					asTyped,
			);
	}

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
							addTyped();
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
				value={typed}
				onChangeText={setTyped}
				onSubmitEditing={addTyped}
			/>
			<FlashList
				data={choices}
				keyExtractor={({ player }) => String(playerKey(player))}
				keyboardShouldPersistTaps="always"
				maintainVisibleContentPosition={{ disabled: true }}
				ListEmptyComponent={
					<Text variant="muted">
						{name === ""
							? "Type a name. Guests need no account, and are remembered for next time."
							: `${name} is already playing. For a namesake, add an initial.`}
					</Text>
				}
				renderItem={({ item }) => (
					<ListRow
						title={item.name}
						subtitle={item.hint}
						leading={<Avatar {...getPlayerLook(item.player)} />}
						trailing={<Icon name="plus" tone="accent" />}
						onPress={() => add(item)}
					/>
				)}
			/>
		</Sheet>
	);
}
