import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import {
	isSamePlayer,
	playerKey,
	profilePlayer,
	toGuestPlayer,
} from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { useAllGuests } from "@/features/people/use-guests";
import { useSharedPlayTallies } from "../use-shared-play-tallies";
import { AttendeePickerSheet } from "./attendee-picker-sheet";
import type { TonightPlan } from "./use-tonight-plan";

const SUGGESTED_FRIEND_COUNT = 6;
const SUGGESTED_GUEST_COUNT = 3;

/** The viewer's most frequent friends and guests, plus whoever else is selected. */
export function AttendeeChips({ plan }: { plan: TonightPlan }): ReactNode {
	const savedGuests = useAllGuests().filter(({ isBot }) => !isBot);
	const sharedPlays = useSharedPlayTallies();
	const [isPickerOpen, setPickerOpen] = useState(false);

	const getPlayCount = ({ id }: PublicProfile) =>
		sharedPlays.get(id)?.playCount ?? 0;
	const friends = [...plan.allFriends]
		.sort((a, b) => getPlayCount(b) - getPlayCount(a))
		.filter(
			(friend, index) =>
				index < SUGGESTED_FRIEND_COUNT || plan.friends.includes(friend),
		);
	const suggestedGuests = savedGuests
		.slice(0, SUGGESTED_GUEST_COUNT)
		.map(toGuestPlayer);
	const guests = [
		...suggestedGuests,
		...plan.guests.filter(
			(guest) => !suggestedGuests.some((other) => isSamePlayer(other, guest)),
		),
	];

	return (
		<View className="gap-1">
			<SectionLabel
				trailing={
					<Text variant="mono">
						{plan.playerCount === 1
							? "Just you"
							: `${plural(plan.playerCount, "player")}, with you`}
					</Text>
				}
			>
				Who's coming
			</SectionLabel>
			<ChipRow>
				{friends.map((friend) => (
					<Chip
						key={friend.id}
						icon="account-check"
						leading={
							<PlayerAvatar player={profilePlayer(friend.id)} size={22} />
						}
						label={friend.displayName}
						selected={plan.friends.includes(friend)}
						onPress={() => plan.toggleFriend(friend.id)}
					/>
				))}
				{guests.map((guest) => (
					<Chip
						key={playerKey(guest)}
						leading={<PlayerAvatar player={guest} size={22} />}
						label={guest.guestName ?? ""}
						aria-label={`${guest.guestName}, guest`}
						selected={plan.hasGuest(guest)}
						onPress={() => plan.toggleGuest(guest)}
					/>
				))}
				<Chip
					icon="plus"
					label="Add"
					aria-label="Add a friend or guest"
					disabled={plan.playerCount >= limits.playersPerPlay}
					onPress={() => setPickerOpen(true)}
				/>
			</ChipRow>
			{isPickerOpen && (
				<AttendeePickerSheet
					savedGuests={savedGuests}
					plan={plan}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</View>
	);
}
