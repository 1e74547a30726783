import type { ReactNode } from "react";
import { View } from "react-native";
import { listRecentOutcomes } from "@lidlift/core/stats/player-profile";
import { Icon } from "@lidlift/ui/icon";
import { colors } from "@lidlift/ui/lib/colors";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import type { FigureProps } from "./figure-props";
import { ResultStrip } from "./result-strip";

interface RecentFormCardProps extends FigureProps {
	playerKey: string;
	title: string;
}

/** A win is amber in both schemes, like an avatar, so its icon takes the scheme's darkest tone. */
function OutcomeMark({
	isWin,
	size,
}: {
	isWin: boolean;
	size: number;
}): ReactNode {
	const { raised } = useColors();
	const darkTone = useScheme() === "dark" ? "background" : "text";
	return (
		<View
			className="items-center justify-center rounded-full"
			style={{
				width: size,
				height: size,
				backgroundColor: isWin ? colors.dark.win : raised,
			}}
		>
			<Icon
				name={isWin ? "crown" : "minus"}
				tone={isWin ? darkTone : "muted"}
				size={16}
			/>
		</View>
	);
}

export function RecentFormCard({
	plays,
	filter,
	playerKey,
	title,
}: RecentFormCardProps): ReactNode {
	return (
		<ResultStrip
			title={title}
			href={getHistoryHref(filter, { player: playerKey, subset: "decided" })}
			results={listRecentOutcomes(plays, playerKey).map((outcome) => ({
				label: outcome,
				renderMark: (size) => (
					<OutcomeMark size={size} isWin={outcome === "win"} />
				),
			}))}
		/>
	);
}
