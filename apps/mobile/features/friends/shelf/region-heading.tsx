import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { OverlapGame, OverlapRegion } from "@lidlift/core/friends/overlap";
import { findAwayGameIds } from "@lidlift/core/loans/open-loans";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { getFirstName } from "@/features/people/first-name";
import { PickSheet } from "@/features/shelf/pick-sheet";
import { useLibrary } from "@/lib/library/use-library";

interface RegionHeadingProps {
	friend: PublicProfile;
	region: OverlapRegion | null;
	rows: readonly OverlapGame[];
	/** The games of `region` before filtering, without expansions. */
	totalGameCount: number;
	isAwayFromFriend: (item: OverlapGame) => boolean;
}

export function RegionHeading({
	friend,
	region,
	rows,
	totalGameCount,
	isAwayFromFriend,
}: RegionHeadingProps): ReactNode {
	const [isPickerOpen, setPickerOpen] = useState(false);
	const name = getFirstName(friend);
	const suffixes = {
		mine: "only you own",
		both: "in common",
		theirs: `only ${name} owns`,
	};
	const ownerNotes = {
		mine: "You bring it",
		both: "You both own it",
		theirs: `${name} brings it`,
	};
	const baseGames = rows.filter(({ game }) => !game.isExpansion);
	const { loans, copies } = useLibrary();
	const awayGameIds = findAwayGameIds(loans, copies);
	// Here a game's region says who has a copy at home.
	const playableGames = baseGames.flatMap((item): OverlapGame[] => {
		const hasMine = item.region !== "theirs" && !awayGameIds.has(item.game.id);
		const hasTheirs = item.region !== "mine" && !isAwayFromFriend(item);
		if (hasMine === hasTheirs) return hasMine ? [item] : [];
		return [{ ...item, region: hasMine ? "mine" : "theirs" }];
	});
	const total = plural(totalGameCount, "game");
	const expansionCount = rows.length - baseGames.length;
	const count =
		baseGames.length < totalGameCount
			? `${formatCount(baseGames.length)} of ${total}`
			: total;

	return (
		<View aria-live="polite">
			<SectionLabel
				className="min-h-11"
				trailing={
					playableGames.length > 0 && (
						<TextButton
							label="Pick for us"
							icon="dice-multiple"
							onPress={() => setPickerOpen(true)}
						/>
					)
				}
			>
				{`${count} ${region ? suffixes[region] : `${name} owns`}`}
			</SectionLabel>
			{expansionCount > 0 && (
				<Text variant="label" className="-mt-1.5 self-start pb-1">
					{plural(expansionCount, "expansion")}
				</Text>
			)}
			{isPickerOpen && (
				<PickSheet
					title={`For you and ${name}`}
					items={playableGames}
					noteOf={(item) => ownerNotes[item.region]}
					friendIds={[friend.id]}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</View>
	);
}
