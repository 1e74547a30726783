import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import { formatDecimal } from "@lidlift/core/formats";
import type {
	PreviewGame,
	PreviewPlay,
} from "@lidlift/core/imports/preview-schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Badge } from "@lidlift/ui/badge";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { GameFacts } from "@/features/games/game-facts";
import { SmallLine } from "@/features/plays/history/result-line";
import { useToday } from "@/lib/use-today";

const COVER_SIZE = 44;

export function PreviewGameRow({ game }: { game: PreviewGame }): ReactNode {
	return (
		<ListRow
			leading={<Cover name={game.name} size={COVER_SIZE} />}
			title={game.name}
			subtitle={describeFacts(game) ? <GameFacts game={game} /> : null}
			trailing={
				<>
					{game.status !== "owned" && (
						<Badge label={game.status ?? "Not owned"} />
					)}
					{game.rating !== null && (
						<Badge label={`${formatDecimal(game.rating)}/10`} tone="accent" />
					)}
				</>
			}
		/>
	);
}

function formatParticipant({
	guestName,
	total,
	rank,
	role,
}: PreviewPlay["seats"][number]): string {
	return [
		rank && `${rank}.`,
		guestName ?? "You",
		role && `(${role})`,
		total !== null && formatScore(total),
	]
		.filter(Boolean)
		.join(" ");
}

function describeResult({
	unfinished,
	nobodyWon,
	seats: participants,
}: PreviewPlay): string | null {
	if (unfinished) return "Unfinished";
	if (nobodyWon) return "Nobody won";
	return participants.length > 0 &&
		!participants.some(({ isWinner }) => isWinner)
		? "No winner given"
		: null;
}

export function PreviewPlayRow({ play }: { play: PreviewPlay }): ReactNode {
	const today = useToday();
	return (
		<ListRow
			leading={<Cover name={play.name} size={COVER_SIZE} />}
			title={play.name}
			subtitle={
				<>
					<View className="flex-row flex-wrap gap-x-3">
						{play.seats.map((participant, index) => (
							<SmallLine
								key={index}
								icon={participant.isWinner ? "crown" : undefined}
								iconTone="win"
							>
								{formatParticipant(participant)}
							</SmallLine>
						))}
					</View>
					<Text variant="mono">
						{[describeDay(play.playedOn, today), describeResult(play)]
							.filter(Boolean)
							.join(" · ")}
					</Text>
				</>
			}
		/>
	);
}
