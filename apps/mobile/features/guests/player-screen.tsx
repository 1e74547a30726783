import { Redirect, useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import type { Play } from "@lidlift/core/plays/schemas";
import { playerKey, seatName, type Player } from "@lidlift/core/plays/seats";
import { findPlayer } from "@lidlift/core/stats/player-profile";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { IconButton } from "@lidlift/ui/icon-button";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { useBotIds } from "@/features/people/use-bot-ids";
import { useAllGuests } from "@/features/people/use-guests";
import { PlayFilterBar } from "@/features/plays/filter/play-filter-bar";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { NoMatchingPlays } from "@/features/stats/no-matching-plays";
import { PlayerFigures } from "@/features/stats/player/player-figures";
import { useScopedPlays } from "@/features/stats/use-scoped-plays";
import { useLibrary } from "@/lib/library/use-library";
import { GuestSheet } from "./guest-sheet";

const MAX_TITLE_LENGTH = 12;

function PlayerHeader({
	player,
	plays,
}: {
	player: Player;
	plays: readonly Play[];
}): ReactNode {
	const { account, people } = useLibrary();
	const isBot = useBotIds().has(player.guestId ?? "");
	const person = people.get(player.profileId ?? "");
	const name = seatName(player, people);
	const firstDay = plays.findLast(({ playedOn }) => playedOn)?.playedOn;
	const guestLabel = isBot ? "Bot" : "Guest";
	const personLabel = person?.isFriend ? "Friend" : "Player";
	return (
		<View className="flex-row items-center gap-3">
			<PlayerAvatar player={player} size={64} />
			<View className="flex-1">
				<Text
					variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
					level={1}
					numberOfLines={3}
				>
					{name}
				</Text>
				<Text variant="mono">
					{person ? personLabel : guestLabel}
					{firstDay && ` · since ${formatDate(firstDay, "monthAndYear")}`}
				</Text>
			</View>
			{person?.isFriend && (
				<Button
					label="Shelf"
					aria-label={`Shelf of ${person.displayName}`}
					href={`/friends/${person.id}`}
				/>
			)}
			{!person && !isBot && (
				<Button label="Invite" href={`/u/${account.profile.handle}`} />
			)}
		</View>
	);
}

function PlayerPage({ player }: { player: Player }): ReactNode {
	const key = playerKey(player) ?? "";
	const { plays, filter, filterBarProps } = useScopedPlays("player", key);
	const unfilteredPlays = filterBarProps.plays;
	const hasPlays = unfilteredPlays.length > 0;
	return (
		<>
			<PlayerHeader player={player} plays={unfilteredPlays} />
			{hasPlays && <PlayFilterBar {...filterBarProps} />}
			{hasPlays && plays.length === 0 ? (
				<NoMatchingPlays change={filterBarProps.change} />
			) : (
				<PlayerFigures
					player={player}
					playerKey={key}
					plays={plays}
					unfilteredPlays={unfilteredPlays}
					filter={filter}
				/>
			)}
		</>
	);
}

/** A component of its own, so that all guests' plays are counted only while the sheet is open. */
function GuestOptions({
	guestId,
	onClose,
}: {
	guestId: string;
	onClose: () => void;
}): ReactNode {
	const guest = useAllGuests().find(({ id }) => id === guestId);
	return guest && <GuestSheet guest={guest} onClose={onClose} />;
}

export function PlayerScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const library = useLibrary();
	const player = useMemo(() => findPlayer(id, library), [id, library]);
	const ownGuest = library.guests.get(player?.guestId ?? "");
	const [areOptionsOpen, setOptionsOpen] = useState(false);
	if (id === library.account.profile.id)
		return <Redirect href="/plays?view=stats" />;
	return (
		<Screen
			title={player ? seatName(player, library.people) : "Player"}
			hideTitle={player !== undefined}
			backTo="/plays?view=stats"
			scroll
			actions={
				ownGuest && (
					<IconButton
						icon="dots-vertical"
						label={`Options for ${ownGuest.name}`}
						onPress={() => setOptionsOpen(true)}
					/>
				)
			}
		>
			<PlaysLoader>
				{player ? (
					<PlayerPage player={player} />
				) : (
					<EmptyState
						icon="account-outline"
						title="Player not found"
						message="Their plays may have moved to you or to a friend."
					>
						<Button label="See your guests" href="/guests" />
					</EmptyState>
				)}
			</PlaysLoader>
			{ownGuest && areOptionsOpen && (
				<GuestOptions
					guestId={ownGuest.id}
					onClose={() => setOptionsOpen(false)}
				/>
			)}
		</Screen>
	);
}
