import type { ReactNode } from "react";
import { View } from "react-native";
import type {
	Night,
	ReplyChange,
	ShortlistEntry,
} from "@lidlift/core/nights/schemas";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { AttendeeAvatars } from "./attendee-avatars";

interface ShortlistProps {
	night: Night;
	canVote: boolean;
	onVote: (change: ReplyChange) => void;
	renderActions?: (entry: ShortlistEntry) => ReactNode;
}

function describeBringer(night: Night, { bringerId }: ShortlistEntry): string {
	const bringer = night.attendees.find(({ id }) => id === bringerId);
	if (!bringer) return "Nobody coming can bring it";
	if (bringer.id === night.viewerAttendeeId)
		return bringer.isHost ? "You have it" : "You bring it";
	return `${bringer.name} ${bringer.isHost ? "has" : "brings"} it`;
}

function describeEntry(night: Night, entry: ShortlistEntry): string {
	const { bestPlayerCounts, playMinutes } = entry.game;
	return [
		describeBringer(night, entry),
		bestPlayerCounts?.includes(night.headCount) && `best at ${night.headCount}`,
		playMinutes && `${playMinutes} min`,
	]
		.filter(Boolean)
		.join(" · ");
}

function describeMisfit(
	{ minPlayers, maxPlayers }: ShortlistEntry["game"],
	headCount: number,
): string {
	const limit =
		headCount < (minPlayers ?? 1)
			? `needs at least ${minPlayers}`
			: `takes at most ${maxPlayers}`;
	return `Doesn't fit ${headCount}: ${limit}`;
}

function ShortlistRow({
	night,
	entry,
	canVote,
	onVote,
	renderActions,
}: ShortlistProps & { entry: ShortlistEntry }): ReactNode {
	const { game, expansion, voterIds } = entry;
	const isVoted = voterIds.includes(night.viewerAttendeeId ?? "");
	return (
		<View className="flex-row items-center gap-3 border-b border-line py-2.5">
			<Cover name={game.name} url={game.coverUrl} size={68} />
			<View className="flex-1 gap-0.5">
				<Text variant="strong" numberOfLines={2}>
					{game.name}
				</Text>
				<Text variant="muted">{describeEntry(night, entry)}</Text>
				{expansion && (
					<Text
						variant="muted"
						tone="accent"
					>{`With ${expansionName(expansion.name, game.name)}`}</Text>
				)}
				{!entry.fitsHeadCount && (
					<Text variant="muted" tone="win">
						{describeMisfit(game, night.headCount)}
					</Text>
				)}
				<AttendeeAvatars night={night} attendeeIds={voterIds} size={24} />
				{renderActions?.(entry)}
			</View>
			<Touchable
				role="checkbox"
				aria-checked={isVoted}
				aria-label={`Vote for ${game.name}, ${plural(voterIds.length, "vote")}`}
				disabled={!canVote}
				repeatable={false}
				onPress={() => onVote({ vote: { gameId: game.id, isVoted: !isVoted } })}
				className={cn(
					"min-h-12 min-w-[52px] flex-row items-center justify-center gap-1.5 border px-2",
					isVoted ? "border-accent bg-tint" : "border-line web:hover:bg-raised",
				)}
			>
				<Icon
					name={isVoted ? "thumb-up" : "thumb-up-outline"}
					tone={isVoted ? "accent" : "text"}
					size={17}
				/>
				<Text tone={isVoted ? "accent" : "text"}>{voterIds.length}</Text>
			</Touchable>
		</View>
	);
}

export function Shortlist(props: ShortlistProps): ReactNode {
	const { shortlist, headCount, viewerAttendeeId } = props.night;
	const doAllFit =
		headCount > 1 &&
		shortlist.length > 1 &&
		shortlist.every(({ fitsHeadCount }) => fitsHeadCount);
	// The viewer's own votes don't affect the order, so that no row moves under their thumb.
	const countOtherVotes = ({ voterIds }: ShortlistEntry) =>
		voterIds.filter((id) => id !== viewerAttendeeId).length;
	const entries = [...shortlist].sort(
		(a, b) => countOtherVotes(b) - countOtherVotes(a),
	);

	return (
		<View>
			<SectionLabel>
				{doAllFit
					? `What would you play? All fit ${headCount}`
					: "What would you play?"}
			</SectionLabel>
			{entries.length === 0 && (
				<Text variant="muted" className="pt-2">
					No games are on the shortlist yet.
				</Text>
			)}
			{entries.map((entry) => (
				<ShortlistRow key={entry.game.id} entry={entry} {...props} />
			))}
		</View>
	);
}
