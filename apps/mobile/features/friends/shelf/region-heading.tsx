import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { OverlapGame, OverlapRegion } from "@lidlift/core/friends/overlap";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { formatCount, plural } from "@lidlift/core/words";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { getFirstName } from "@/features/people/first-name";
import { PickSheet } from "@/features/shelf/pick-sheet";

interface RegionHeadingProps {
	friend: PublicProfile;
	region: OverlapRegion | null;
	rows: readonly OverlapGame[];
	/** How many games of `region` the filters exclude. */
	hiddenCount: number;
}

export function RegionHeading({
	friend,
	region,
	rows,
	hiddenCount,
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
	const total = plural(rows.length + hiddenCount, "game");
	const count =
		hiddenCount > 0 ? `${formatCount(rows.length)} of ${total}` : total;

	return (
		<View aria-live="polite">
			<SectionLabel
				className="min-h-11"
				trailing={
					baseGames.length > 0 && (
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
			{isPickerOpen && (
				<PickSheet
					title={`For you and ${name}`}
					items={baseGames}
					noteOf={(item) => ownerNotes[item.region]}
					friendIds={[friend.id]}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</View>
	);
}
