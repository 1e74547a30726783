import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";
import { toNightPlayer } from "@lidlift/core/nights/night-plays";
import { getStartDay } from "@lidlift/core/nights/night-time";
import type {
	Attendee,
	Night,
	ShortlistEntry,
} from "@lidlift/core/nights/schemas";
import { plural } from "@lidlift/core/words";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Sheet } from "@lidlift/ui/sheet";
import {
	getLogPlayHref,
	toPlayerPreset,
} from "@/features/plays/log/log-play-href";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useLibrary } from "@/lib/library/use-library";

const parsePresence = (stored: unknown) =>
	z.record(z.string(), z.boolean()).safeParse(stored).data;

/** Opens Log play with a game, the night's day and place, and those who came. The device remembers who did. */
export function LogPlaySheet({
	night,
	onClose,
}: {
	night: Night;
	onClose: () => void;
}): ReactNode {
	const library = useLibrary();
	const { value: presence, update } = useDeviceValue(
		`present-${night.id}`,
		parsePresence,
	);
	const others = night.attendees.filter(
		({ id }) => id !== night.viewerAttendeeId,
	);
	const isPresent = ({ id, answer }: Attendee) =>
		presence?.[id] ?? answer === "yes";
	const entries = [...night.shortlist].sort(
		(a, b) => b.voterIds.length - a.voterIds.length,
	);

	function openLogPlay(entry?: ShortlistEntry) {
		const players = others
			.filter(isPresent)
			.map((attendee) => toNightPlayer(attendee, library));
		onClose();
		router.push(
			getLogPlayHref({
				...toPlayerPreset(players),
				gameId: entry?.game.id,
				expansionIds: entry?.expansion ? [entry.expansion.id] : [],
				place: night.place ?? undefined,
				playedOn: getStartDay(night),
			}),
		);
	}

	return (
		<Sheet open title="Log play" onClose={onClose}>
			{others.length > 0 && (
				<View className="gap-1">
					<SectionLabel>Who came</SectionLabel>
					<ChipRow>
						{others.map((attendee) => (
							<Chip
								key={attendee.id}
								label={attendee.name}
								selected={isPresent(attendee)}
								onPress={() =>
									update((stored) => ({
										...stored,
										[attendee.id]: !isPresent(attendee),
									}))
								}
							/>
						))}
					</ChipRow>
				</View>
			)}
			<View>
				<SectionLabel>What you're playing</SectionLabel>
				{entries.map((entry) => (
					<ListRow
						key={entry.game.id}
						title={entry.game.name}
						subtitle={plural(entry.voterIds.length, "vote")}
						leading={
							<Cover
								name={entry.game.name}
								url={entry.game.coverUrl}
								size={40}
							/>
						}
						onPress={() => openLogPlay(entry)}
					/>
				))}
				<ListRow
					icon="magnify"
					title="Another game"
					onPress={() => openLogPlay()}
				/>
			</View>
		</Sheet>
	);
}
