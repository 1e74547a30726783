import type { ReactNode } from "react";
import { View } from "react-native";
import { RECENT_PLAY_COUNT } from "@lidlift/core/stats/player-profile";
import { useNarrow } from "@lidlift/ui/lib/use-narrow";
import { Touchable } from "@lidlift/ui/touchable";
import { ChartCard } from "./chart-card";

interface ResultStripProps {
	title: string;
	/** Oldest first. */
	results: readonly {
		label: string;
		renderMark: (size: number) => ReactNode;
	}[];
	href: string;
}

export function ResultStrip({
	title,
	results,
	href,
}: ResultStripProps): ReactNode {
	const size = useNarrow() ? 24 : 28;
	if (results.length === 0) return null;
	return (
		<ChartCard title={title} aside={`last ${results.length}`}>
			<Touchable
				href={href}
				aria-label={`${title}, oldest first: ${results.map(({ label }) => label).join(", ")}`}
				className="-my-1.5 min-h-11 flex-row items-center justify-between web:hover:opacity-80"
			>
				{Array.from({ length: RECENT_PLAY_COUNT }, (_, index) => (
					<View key={index}>
						{results[index]?.renderMark(size) ?? (
							<View
								className="rounded-full border border-line"
								style={{ width: size, height: size }}
							/>
						)}
					</View>
				))}
			</Touchable>
		</ChartCard>
	);
}
