import type { FlashListRef } from "@shopify/flash-list";
import {
	Fragment,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { limits } from "@lidlift/core/limits";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SearchField } from "@lidlift/ui/search-field";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { BggCredit } from "./bgg-credit";
import { GameRow } from "./game-row";
import { LoadNotice } from "./load-notice";
import { useGameSearch } from "./use-game-search";

const LINK_PATTERN = /https?:\/\/|\w\.(com|cc)\//i;

interface GameSearchProps {
	onPick?: (game: Game) => void;
	/** A row of your own, in place of one that picks. */
	renderGame?: (game: Game) => ReactElement;
	accept?: (game: Game) => boolean;
	initialQuery?: string;
	onQueryChange?: (query: string) => void;
	/** Shown while nothing is typed. */
	idle?: ReactNode;
	/** Shown under the results. `typedName` is empty for a pasted link. */
	footer?: (typedName: string) => ReactNode;
}

/** Catalog search as you type. It fills its parent. */
export function GameSearch({
	onPick,
	renderGame,
	accept,
	initialQuery = "",
	onQueryChange,
	idle,
	footer,
}: GameSearchProps): ReactNode {
	const [typed, setTyped] = useState(initialQuery);
	const list = useRef<FlashListRef<Game>>(null);
	const query = typed.trim();
	const { games, searching, moreComing, error, retry } = useGameSearch(query);
	const shown = accept ? games.filter(accept) : games;

	function handleChangeText(text: string) {
		setTyped(text);
		onQueryChange?.(text);
		list.current?.scrollToTop();
	}

	return (
		<View className="flex-1 gap-2">
			<SearchField
				label="Search games"
				value={typed}
				onChangeText={handleChangeText}
				maxLength={limits.nameLength}
				autoFocus
				selectTextOnFocus
			/>
			{query === "" ? (
				<ScrollArea className="gap-0 pb-4">{idle}</ScrollArea>
			) : (
				<VirtualList
					ref={list}
					data={shown}
					renderItem={({ item }) => (
						// The key ends a press when later results put another game in this cell.
						<Fragment key={item.id}>
							{renderGame?.(item) ?? (
								<GameRow game={item} showYear onPress={() => onPick?.(item)} />
							)}
						</Fragment>
					)}
					ListHeaderComponent={
						<LoadNotice
							error={error}
							onRetry={retry}
							offlineMessage="You can still find your own games and 1,500 popular ones."
						/>
					}
					ListFooterComponent={
						<View className="gap-3 pb-4">
							{searching && <SkeletonRows count={shown.length > 0 ? 1 : 3} />}
							{moreComing && (
								<Text variant="muted" className="text-center">
									Asking BoardGameGeek…
								</Text>
							)}
							{!searching && shown.length === 0 && (
								<Text tone="muted" className="pb-2 pt-8 text-center">
									No game found for “{query}”.
								</Text>
							)}
							{footer?.(LINK_PATTERN.test(query) ? "" : query)}
							{shown.length > 0 && <BggCredit />}
						</View>
					}
				/>
			)}
		</View>
	);
}
