import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import type { Game } from "@lidlift/core/games/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Cover } from "@lidlift/ui/cover";
import { IconButton } from "@lidlift/ui/icon-button";
import { PictureFrame } from "@/features/pictures/picture-frame";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { PictureText } from "@/features/pictures/picture-text";
import { useLibrary } from "@/lib/library/use-library";
import { ResultRemarks } from "./result-card";
import { Standings } from "./standings";

interface PlayProps {
	play: Play;
	game: Game;
}

const MAX_LARGE_HEADLINE_LENGTH = 24;

function PlayPicture({ play, game }: PlayProps): ReactNode {
	const people = useLibrary((library) => library.people);
	const hasPlayers = play.participants.length > 0;
	const headline = describeOutcome(play, people);
	const facts = [
		play.variant,
		play.durationMin && `${play.durationMin} min`,
		play.place,
	].filter(Boolean);
	return (
		<PictureFrame
			label={play.playedOn ? formatDate(play.playedOn, "long") : "Result"}
		>
			<View className="flex-row items-center gap-4">
				<Cover
					name={game.name}
					url={game.coverUrl}
					size={96}
					titleMode="none"
				/>
				<View className="flex-1 gap-0.5">
					{hasPlayers && (
						<PictureText
							variant="title"
							numberOfLines={4}
							className={
								headline.length > MAX_LARGE_HEADLINE_LENGTH
									? "text-[19px] leading-[24px]"
									: "text-[26px] leading-[31px]"
							}
						>
							{headline}
						</PictureText>
					)}
					<PictureText variant="strong" numberOfLines={3}>
						{game.name}
					</PictureText>
					{facts.length > 0 && (
						<PictureText variant="mono" numberOfLines={3}>
							{facts.join(" · ")}
						</PictureText>
					)}
				</View>
			</View>
			{hasPlayers && (
				<Card className="border-0 p-4">
					<Standings play={play} />
					<ResultRemarks play={play} />
				</Card>
			)}
			{play.notes ? (
				<PictureText numberOfLines={8}>{play.notes}</PictureText>
			) : null}
		</PictureFrame>
	);
}

function PlayPictureSheet({
	play,
	game,
	onClose,
}: PlayProps & { onClose: () => void }): ReactNode {
	const [hasLocation, setHasLocation] = useState(false);
	const [hasNotes, setHasNotes] = useState(false);
	const options = (
		<ChipRow>
			{play.place ? (
				<Chip
					label="Add location"
					icon="map-marker-outline"
					selected={hasLocation}
					onPress={() => setHasLocation(!hasLocation)}
				/>
			) : null}
			{play.notes ? (
				<Chip
					label="Add notes"
					icon="text"
					selected={hasNotes}
					onPress={() => setHasNotes(!hasNotes)}
				/>
			) : null}
		</ChipRow>
	);
	return (
		<PictureSheet
			title="Share the result"
			fileName={`${game.name} ${play.playedOn ?? "result"}`}
			options={play.place || play.notes ? options : null}
			onClose={onClose}
		>
			<PlayPicture
				game={game}
				play={{
					...play,
					place: hasLocation ? play.place : null,
					notes: hasNotes ? play.notes : null,
				}}
			/>
		</PictureSheet>
	);
}

export function SharePlayButton({
	isCompact,
	...playProps
}: PlayProps & { isCompact: boolean }): ReactNode {
	const [isOpen, setOpen] = useState(false);
	const buttonProps = {
		label: "Share",
		icon: "share-variant",
		onPress: () => setOpen(true),
	} as const;
	return (
		<>
			{isCompact ? (
				<IconButton outlined {...buttonProps} />
			) : (
				<Button {...buttonProps} />
			)}
			{isOpen && (
				<PlayPictureSheet {...playProps} onClose={() => setOpen(false)} />
			)}
		</>
	);
}
