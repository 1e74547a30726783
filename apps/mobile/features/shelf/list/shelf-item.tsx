import { memo } from "react";
import { Platform } from "react-native";
import { describePriority } from "@lidlift/core/copies/wishes";
import type { Day } from "@lidlift/core/days";
import { formatDecimal } from "@lidlift/core/formats";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import type { ShelfOrder } from "@lidlift/core/shelf/sorting";
import { CheckMark } from "@lidlift/ui/check-mark";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { GameTile } from "@/features/games/game-tile";
import { useToday } from "@/lib/use-today";
import { ExpansionsToggle } from "../expansions/expansions-toggle";
import { describeNesting, type Nesting } from "../expansions/use-nested-rows";
import { describeAddition, useAdder, type Adder } from "../use-adder";
import { describePlays } from "./describe-plays";

/** The game's fields are separate props, so that `memo` skips a row whose values are unchanged. */
interface ShelfItemProps extends ShelfGame, Nesting {
	order: ShelfOrder;
	/** False until all plays are loaded. */
	hasPlayCounts: boolean;
	/** Undefined in the list layout. */
	tileSize?: number;
	/** Undefined while not selecting. */
	selected?: boolean;
	onToggle: (gameId: string) => void;
	onToggleGroup?: (gameId: string) => void;
}

/** The value that the shelf is sorted by, where a row doesn't show it anyway. */
function describeSortValue(
	item: ShelfGame & Pick<ShelfItemProps, "hasPlayCounts">,
	order: ShelfOrder,
	today: Day,
	adder?: Adder,
): string | undefined {
	if (order === "added") return describeAddition(item.addedAt, today, adder);
	if (item.hasPlayCounts && (order === "lastPlayed" || order === "mostPlayed"))
		return describePlays(item, today);
}

export const ShelfItem = memo(function ShelfItem({
	order,
	tileSize,
	selected,
	onToggle,
	onToggleGroup,
	...item
}: ShelfItemProps) {
	const today = useToday();
	const { game, favorite, rating, hasNamesake } = item;
	const adder = useAdder(item.addedBy);
	const toggle = () => onToggle(game.id);
	const press =
		selected === undefined
			? // In a browser, holding a link belongs to the browser's own menu.
				{
					href: `/games/${game.id}`,
					onLongPress: Platform.OS === "web" ? undefined : toggle,
				}
			: ({
					role: "checkbox",
					"aria-checked": selected,
					onPress: toggle,
				} as const);
	const mark =
		selected !== undefined ? (
			<CheckMark checked={selected} />
		) : (
			rating && (
				<Text
					role="img"
					aria-label={`Rated ${formatDecimal(rating)}`}
					variant="mono"
					tone="accent"
					className={tileSize ? undefined : "text-[15px]"}
				>
					{formatDecimal(rating)}
				</Text>
			)
		);

	const nestingNote =
		tileSize || item.requiredExpansion
			? describeNesting(game, item)
			: undefined;
	const loanNote = item.borrowerNames && `Lent to ${item.borrowerNames}`;
	const props = {
		game,
		favorite,
		showYear: hasNamesake,
		note: [
			loanNote || describePriority(item),
			nestingNote,
			describeSortValue(item, order, today, adder),
		]
			.filter(Boolean)
			.join("\n"),
		noteTone: loanNote
			? ("win" as const)
			: item.requiredExpansion && ("accent" as const),
		trailing: mark,
		...press,
	};
	if (tileSize) return <GameTile {...props} size={tileSize} />;
	return (
		<GameRow
			{...props}
			baseGame={item.baseGame}
			footer={<ExpansionsToggle {...item} onToggle={onToggleGroup} />}
		/>
	);
});
