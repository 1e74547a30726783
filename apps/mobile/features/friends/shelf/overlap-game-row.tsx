import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { OverlapGame, OverlapRegion } from "@lidlift/core/friends/overlap";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import type { Game } from "@lidlift/core/games/schemas";
import { Button } from "@lidlift/ui/button";
import { IconButton } from "@lidlift/ui/icon-button";
import { GameRow } from "@/features/games/game-row";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";
import { ExpansionsToggle } from "@/features/shelf/expansions/expansions-toggle";
import {
	describeNesting,
	type Nesting,
} from "@/features/shelf/expansions/use-nested-rows";
import { useShelve } from "@/features/shelf/use-shelve";
import { toastFailure } from "@/lib/toast-failure";

interface OverlapGameRowProps extends Nesting {
	onToggleGroup?: (gameId: string) => void;
	item: OverlapGame;
	friendId: string;
	theirCopy?: OwnedGame;
	listedRegion: OverlapRegion | null;
	isFavorite: boolean;
}

/** The window width from which a row fits the text of "Log play" beside its facts. */
const MIN_WIDTH_FOR_TEXT_BUTTON = 346;
const WISHLIST_BUTTON_WIDTH = 44;

function WishlistButton({ game }: { game: Game }): ReactNode {
	const shelve = useShelve();
	return (
		<IconButton
			icon="heart-plus-outline"
			tone="muted"
			className="-ml-2"
			label={`Add to wishlist: ${game.name}`}
			onPress={() => toastFailure(shelve(game, "wishlist"))}
		/>
	);
}

function getNoteProps(item: OverlapGame, listedRegion: OverlapRegion | null) {
	if (item.isWishlisted)
		return { note: "On your wishlist", noteTone: "accent" } as const;
	if (item.region === "both" && listedRegion === null)
		return { note: "You both own it", noteTone: "friend" } as const;
	return {};
}

export const OverlapGameRow = memo(function OverlapGameRow({
	item,
	friendId,
	theirCopy,
	listedRegion,
	isFavorite,
	onToggleGroup,
	...nesting
}: OverlapGameRowProps) {
	const { game } = item;
	const { width, fontScale } = useWindowDimensions();
	// Depends on the list and not on the row, so that the buttons of all rows line up.
	const hasWishlistColumn = listedRegion === null || listedRegion === "theirs";
	const availableWidth =
		width - (hasWishlistColumn ? WISHLIST_BUTTON_WIDTH : 0);
	const hasTextButton = availableWidth >= MIN_WIDTH_FOR_TEXT_BUTTON * fontScale;
	const baseGameId = nesting.baseGame?.id ?? game.expansionOfId;
	const href = getLogPlayHref({
		gameId: baseGameId ?? game.id,
		expansionIds: baseGameId ? [game.id] : [],
		friendIds: [friendId],
	});
	const label = `Log play: ${game.name}`;
	const noteProps = getNoteProps(item, listedRegion);
	const notes = [
		noteProps.note,
		theirCopy?.isForTrade && "For trade",
		theirCopy?.isAway && "Away on loan",
	];

	return (
		<GameRow
			game={game}
			favorite={isFavorite}
			showYear={item.hasNamesake}
			note={notes.filter(Boolean).join(" · ") || undefined}
			noteTone={noteProps.noteTone}
			{...(nesting.requiredExpansion && {
				note: describeNesting(game, nesting),
				noteTone: "accent",
			})}
			baseGame={nesting.baseGame}
			footer={
				<ExpansionsToggle {...nesting} game={game} onToggle={onToggleGroup} />
			}
			actions={
				<View className="flex-row items-center">
					{item.region === "theirs" && !item.isWishlisted && (
						<WishlistButton game={game} />
					)}
					{hasTextButton ? (
						<Button
							label="Log play"
							aria-label={label}
							size="small"
							className="px-2"
							href={href}
						/>
					) : (
						<IconButton
							tone="accent"
							className="-mr-2.5"
							icon="dice-5-outline"
							label={label}
							href={href}
						/>
					)}
				</View>
			}
		/>
	);
});
