import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { Game } from "@lidlift/core/games/schemas";
import { Cover } from "@lidlift/ui/cover";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";

interface CoverGridProps {
	games: readonly Game[];
	/** By default a cover opens Game detail, and is labelled with the game's name. */
	getLink?: (game: Game) => { href: string; "aria-label": string };
}

const INITIAL_COVER_COUNT = 8;
const PAGE_SIZE = 48;

export function CoverGrid({ games, getLink }: CoverGridProps): ReactNode {
	const [coverCount, setCoverCount] = useState(INITIAL_COVER_COUNT);
	const nextPageSize = Math.min(PAGE_SIZE, games.length - coverCount);
	return (
		<View>
			<View className="-m-1 flex-row flex-wrap">
				{games.slice(0, coverCount).map((game) => (
					<Touchable
						key={game.id}
						href={`/games/${game.id}`}
						aria-label={game.name}
						className="w-1/4 p-1 web:hover:opacity-80"
						{...getLink?.(game)}
					>
						<Cover name={game.name} url={game.coverUrl} estimatedSize={76} />
					</Touchable>
				))}
			</View>
			{nextPageSize > 0 && (
				<TextButton
					label={`Show ${formatCount(nextPageSize)} more`}
					className="-mb-2 self-start"
					onPress={() => setCoverCount(coverCount + PAGE_SIZE)}
				/>
			)}
		</View>
	);
}
