import type { ReactNode } from "react";
import { View } from "react-native";
import type { OwnScore } from "@lidlift/core/stats/personal-bests";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { BestRow } from "./best-row";

interface LatestBestsProps {
	/** Newest first. */
	bests: readonly OwnScore[];
	count: number;
	onShowAll: () => void;
}

export function LatestBests({
	bests,
	count,
	onShowAll,
}: LatestBestsProps): ReactNode {
	const latest = bests.slice(0, count);
	if (latest.length === 0) return null;
	return (
		<View>
			<SectionLabel
				className="-mb-2 min-h-11"
				trailing={
					bests.length > count && (
						<TextButton label="See all" onPress={onShowAll} />
					)
				}
			>
				{latest.length === 1 ? "Latest record" : "Latest records"}
			</SectionLabel>
			{latest.map((best) => (
				<BestRow key={best.play.id} best={best} />
			))}
		</View>
	);
}
