import { useState, type ReactNode } from "react";
import { describeTimeSince, type Day } from "@lidlift/core/days";
import { suggestByName, type Guest } from "@lidlift/core/plays/guests";
import { toGuestPlayer } from "@lidlift/core/plays/seats";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SearchField } from "@lidlift/ui/search-field";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import {
	useAllGuests,
	type GuestWithRecord,
} from "@/features/people/use-guests";
import { getPlayerHref } from "@/features/plays/filter/filter-hrefs";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useToday } from "@/lib/use-today";
import { GuestSheet } from "./guest-sheet";
import { RenameGuestSheet } from "./rename-guest-sheet";

function describeGuest({ playCount, lastPlayedOn }: Guest, today: Day): string {
	const plays = plural(playCount, "play");
	return lastPlayedOn
		? `${plays} · ${describeTimeSince(lastPlayedOn, today)}`
		: plays;
}

function GuestList({ guests }: { guests: GuestWithRecord[] }): ReactNode {
	const today = useToday();
	const [query, setQuery] = useState("");
	const [renaming, setRenaming] = useState<Guest>();
	const [selectedId, setSelectedId] = useState<string>();
	const selected = guests.find(({ id }) => id === selectedId);
	return (
		<>
			<SearchField
				label="Search guests"
				value={query}
				onChangeText={setQuery}
			/>
			<ScreenList
				data={suggestByName(guests, query)}

				ListEmptyComponent={
					<Text tone="muted" className="py-8 text-center">
						No guest has that name.
					</Text>
				}
				renderItem={({ item: guest }) => (
					<ListRow
						title={guest.name}
						subtitle={describeGuest(guest, today)}
						leading={<PlayerAvatar player={toGuestPlayer(guest)} />}
						href={getPlayerHref(guest.key)}
						trailing={guest.isBot && <Badge label="Bot" />}
						actions={
							<>
								<IconButton
									icon="pencil-outline"
									tone="muted"
									label={`Rename or merge ${guest.name}`}
									onPress={() => setRenaming(guest)}
								/>
								<IconButton
									icon="dots-vertical"
									tone="muted"
									label={`Options for ${guest.name}`}
									onPress={() => setSelectedId(guest.id)}
								/>
							</>
						}
					/>
				)}
			/>
			{selected && (
				<GuestSheet guest={selected} onClose={() => setSelectedId(undefined)} />
			)}
			{renaming && (
				<RenameGuestSheet
					guest={renaming}
					guests={guests}
					onClose={() => setRenaming(undefined)}
				/>
			)}
		</>
	);
}

export function GuestsScreen(): ReactNode {
	const guests = useAllGuests();
	return (
		<Screen title="Guests" backTo="/you" width="narrow">
			<PlaysLoader>
				{guests.length > 0 ? (
					<GuestList guests={guests} />
				) : (
					<EmptyState
						icon="account-multiple-outline"
						title="No guests yet"
						message="Anyone you add to a play by name is remembered here. They need no account."
					>
						<Button
							label="Log play"
							icon="plus"
							variant="primary"
							href="/log-play"
						/>
					</EmptyState>
				)}
			</PlaysLoader>
		</Screen>
	);
}
