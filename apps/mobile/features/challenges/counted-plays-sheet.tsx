import { useMemo, type ReactNode } from "react";
import { describeDay } from "@lidlift/core/days";
import { describeResult } from "@lidlift/core/stats/describe-result";
import { ListRow } from "@lidlift/ui/list-row";
import { ScreenList } from "@lidlift/ui/screen-list";
import { Sheet } from "@lidlift/ui/sheet";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import type { PlaySelection } from "./grid/plays-link";

export function CountedPlaysSheet({
	title,
	plays,
	onClose,
}: PlaySelection & { onClose: () => void }): ReactNode {
	const today = useToday();
	const { account, games, people, plays: allPlays } = useLibrary();
	// Read from the library again, because the user can edit or delete a play and come back.
	const currentPlays = useMemo(() => {
		const playIds = new Set(plays.map(({ id }) => id));
		return allPlays.filter(({ id }) => playIds.has(id));
	}, [plays, allPlays]);
	return (
		<Sheet open tall title={title} onClose={onClose}>
			<ScreenList
				data={currentPlays}
				renderItem={({ item: play }) => (
					<ListRow
						href={`/plays/${play.id}`}
						title={`${games.get(play.gameId)?.name} · ${describeDay(play.playedOn, today)}`}
						subtitle={describeResult(play, people, account.profile.id)}
					/>
				)}
			/>
		</Sheet>
	);
}
