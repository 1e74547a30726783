import { useMemo, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Line } from "react-native-svg";
import {
	overlapRegions,
	type OverlapCounts,
	type OverlapRegion,
} from "@lidlift/core/friends/overlap";
import { findRegionAt } from "@lidlift/core/friends/overlap-geometry";
import {
	COVER_GAP,
	getOverlapLayout,
	type OverlapLayout,
} from "@lidlift/core/friends/overlap-layout";
import type { Game } from "@lidlift/core/games/schemas";
import { summarizeNames } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { OverlapShapes } from "./overlap-shapes";
import { RegionButton } from "./region-button";
import { REGION_TONES } from "./region-tones";
import { useAnimatedLayout } from "./use-animated-layout";

interface OverlapDiagramProps {
	width: number;
	counts: OverlapCounts;
	/** The lens shows the covers of the first few, and a line below names them. */
	commonGames: readonly Game[];
	viewerName?: string;
	friendName: string;
	selectedRegion: OverlapRegion | null;
	/** Without it, the diagram is static. */
	onSelect?: (region: OverlapRegion) => void;
}

const ASPECT_RATIO = 1.52;
const MIN_HEIGHT = 208;
const COVER_MARGIN = 8;
const CAPTION_CHARACTER_WIDTH = 7;
const CAPTION_PADDING = 10;

/** "Only Maya" on one line if `width` allows, otherwise on two, and `pronoun` for a name that fits neither way. */
function formatOwnerCaption(
	name: string,
	pronoun: string,
	width: number,
): string {
	const maxLength = (width - CAPTION_PADDING) / CAPTION_CHARACTER_WIDTH;
	const words = ["Only", name.length > maxLength ? pronoun : name];
	return words.join(words.join(" ").length > maxLength ? "\n" : " ");
}

function getCoverRow(games: readonly Game[], covers: OverlapLayout["covers"]) {
	if (covers.count === 0 || games.length === 0) return undefined;
	return {
		height: covers.size + COVER_MARGIN,
		content: (
			<View
				className="flex-row"
				style={{ gap: COVER_GAP, marginTop: COVER_MARGIN }}
			>
				{games.slice(0, covers.count).map(({ id, name, coverUrl }) => (
					<Cover key={id} name={name} url={coverUrl} size={covers.size} />
				))}
			</View>
		),
	};
}

export function OverlapDiagram({
	width,
	counts,
	commonGames,
	viewerName = "you",
	friendName,
	selectedRegion,
	onSelect,
}: OverlapDiagramProps): ReactNode {
	const colors = useColors();
	const height = Math.max(MIN_HEIGHT, Math.round(width / ASPECT_RATIO));
	const { mine, both, theirs } = counts;
	const targetLayout = useMemo(
		() => getOverlapLayout({ mine, both, theirs }, { width, height }),
		[mine, both, theirs, width, height],
	);
	const { circles, labels, covers } = useAnimatedLayout(targetLayout);

	const solidRegion = selectedRegion ?? "both";
	const accessibleNames = {
		mine: `Only ${viewerName}`,
		both: "Both",
		theirs: `Only ${friendName}`,
	};
	const captions = {
		mine: formatOwnerCaption(viewerName, "me", labels.mine.width),
		both: "Both",
		theirs: formatOwnerCaption(friendName, "them", labels.theirs.width),
	};

	function getLabelTone(region: OverlapRegion) {
		const isOnSolidFill =
			region === solidRegion && counts[region] > 0 && !labels[region].isCallout;
		return isOnSolidFill ? "background" : REGION_TONES[region];
	}

	// The buttons serve the keyboard and screen readers. A touch can land anywhere in a region.
	function handleRelease({ nativeEvent }: GestureResponderEvent) {
		const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
		const region = findRegionAt(circles, point);
		if (region) onSelect?.(region);
	}

	const coverNames = commonGames
		.slice(0, Math.max(covers.count, 1))
		.map(({ name }) => name);

	const diagram = (
		<View
			role="group"
			aria-label={`Your shelf compared with ${friendName}'s`}
			className="self-center"
			style={{ width, height }}
		>
			<View
				aria-hidden
				style={{ pointerEvents: "box-only" }}
				onStartShouldSetResponder={() => onSelect !== undefined}
				onResponderRelease={handleRelease}
			>
				<Svg width={width} height={height}>
					{overlapRegions
						.filter((region) => labels[region].isCallout && counts[region] > 0)
						.map((region) => {
							const { start, end } = labels[region].leader;
							return (
								<Line
									key={region}
									x1={start.x}
									y1={start.y}
									x2={end.x}
									y2={end.y}
									stroke={colors[REGION_TONES[region]]}
								/>
							);
						})}
					<OverlapShapes
						circles={circles}
						counts={counts}
						solidRegion={solidRegion}
					/>
				</Svg>
			</View>
			{overlapRegions.map((region) => (
				<RegionButton
					key={region}
					label={labels[region]}
					gameCount={counts[region]}
					caption={captions[region]}
					accessibleName={accessibleNames[region]}
					tone={getLabelTone(region)}
					maxFontSize={region === "both" ? 34 : 28}
					isSelected={region === selectedRegion}
					onPress={onSelect && (() => onSelect(region))}
					footer={
						region === "both" ? getCoverRow(commonGames, covers) : undefined
					}
				/>
			))}
		</View>
	);

	return (
		<View className="gap-1">
			{diagram}
			{coverNames.length > 0 && (
				<Text variant="muted" numberOfLines={2} className="text-center">
					{`You both own ${summarizeNames(coverNames, both)}`}
				</Text>
			)}
		</View>
	);
}
