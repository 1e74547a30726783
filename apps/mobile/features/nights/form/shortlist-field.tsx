import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { isSameGame } from "@lidlift/core/games/same-game";
import type { Game } from "@lidlift/core/games/schemas";
import { MAX_SHORTLIST_LENGTH } from "@lidlift/core/nights/collection";
import { IconButton } from "@lidlift/ui/icon-button";
import { SectionLabel } from "@lidlift/ui/section-label";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { GameRow } from "@/features/games/game-row";
import { GamePickerSheet } from "../game-picker-sheet";
import type { Proposals } from "./use-proposals";

interface ShortlistFieldProps {
	games: Game[];
	proposals: Proposals | undefined;
	onChange: (games: Game[]) => void;
}

function describeProposal(
	game: Game,
	{ ranked, playerCount }: Proposals,
): string {
	const newPlayerCount = ranked.find((proposal) =>
		isSameGame(proposal.game, game),
	)?.newPlayerCount;
	return [
		game.bestPlayerCounts?.includes(playerCount) && `Best at ${playerCount}`,
		newPlayerCount && `New to ${newPlayerCount} of you`,
	]
		.filter(Boolean)
		.join(" · ");
}

export function ShortlistField({
	games,
	proposals,
	onChange,
}: ShortlistFieldProps): ReactNode {
	const [isPickerOpen, setPickerOpen] = useState(false);
	if (!proposals) return <SkeletonRows count={3} />;

	return (
		<View>
			<SectionLabel
				trailing={
					<Text variant="mono">{`For ${proposals.playerCount} players`}</Text>
				}
			>
				Shortlist
			</SectionLabel>
			{games.length === 0 && (
				<Text variant="muted" className="pt-2">
					No games yet. Add some now, or let your friends add theirs.
				</Text>
			)}
			{games.map((game) => (
				<GameRow
					key={game.id}
					game={game}
					note={describeProposal(game, proposals)}
					noteTone="friend"
					actions={
						<IconButton
							icon="close"
							label={`Remove ${game.name}`}
							onPress={() => onChange(games.filter((other) => other !== game))}
						/>
					}
				/>
			))}
			{games.length < MAX_SHORTLIST_LENGTH && (
				<TextButton
					label="Add a game"
					icon="plus"
					className="self-start"
					onPress={() => setPickerOpen(true)}
				/>
			)}
			{isPickerOpen && (
				<GamePickerSheet
					games={proposals.ownedGames.filter(
						(owned) => !games.some((game) => isSameGame(game, owned)),
					)}
					onPick={(game) => onChange([...games, game])}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</View>
	);
}
