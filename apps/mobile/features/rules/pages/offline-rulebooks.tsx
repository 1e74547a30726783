import type { ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useOnline } from "@/lib/library/use-online";
import { useCachedRulebooks } from "./cached-rulebooks";
import { getReaderHref } from "./page-location";

/** While offline, links to the pages on this device: those of `gameId`, or of all games. */
export function OfflineRulebooks({ gameId }: { gameId?: string }): ReactNode {
	const rulebooks = useCachedRulebooks().filter(
		(rulebook) => !gameId || rulebook.gameId === gameId,
	);
	if (useOnline() || rulebooks.length === 0) return null;
	return (
		<View>
			<SectionLabel className="pb-1">On this device</SectionLabel>
			{rulebooks.map(({ id, name, game, pages, cachedPages }) => (
				<ListRow
					key={id}
					icon="book-open-outline"
					title={game.name}
					subtitle={`${name} · ${cachedPages.length} of ${plural(pages, "page")}`}
					href={getReaderHref({
						rulebookId: id,
						page: Math.min(...cachedPages),
					})}
				/>
			))}
		</View>
	);
}
