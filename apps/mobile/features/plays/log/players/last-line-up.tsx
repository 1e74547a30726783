import { useMemo, type ReactNode } from "react";
import { lastLineUp } from "@lidlift/core/plays/habits";
import { seatLineUp } from "@lidlift/forms/play/player-steps";
import { haptic } from "@lidlift/ui/lib/haptics";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import { useRecentPlays } from "@/lib/library/use-recent-plays";
import { GroupChips } from "./group-chips";
import type { SeatingProps } from "./seating-props";

/** The saved groups and the last play's players. Shown until a second player is added. */
export function LastLineUp({ seats, change }: SeatingProps): ReactNode {
	const { account, people } = useLibrary();
	const plays = useRecentPlays();
	const loggerId = account.profile.id;
	const lookOf = usePlayerLook();
	const players = useMemo(
		() => lastLineUp({ plays, people }, loggerId),
		[plays, people, loggerId],
	);
	const hasCompany = seats.some((seat) => seat.profileId !== loggerId);
	if (hasCompany) return null;
	return (
		<>
			<GroupChips change={change} />
			{players.length > 0 && (
				<ListRow
					icon="history"
					tone="accent"
					title="Same players as last time"
					subtitle={
						<Text variant="muted" numberOfLines={1}>
							{players.map((player) => lookOf(player).name).join(" · ")}
						</Text>
					}
					onPress={() => {
						haptic();
						change(seatLineUp(players, newId));
					}}
					className="mt-1 border px-3"
				/>
			)}
		</>
	);
}
