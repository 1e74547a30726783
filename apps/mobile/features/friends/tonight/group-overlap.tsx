import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse } from "react-native-svg";
import {
	EVERYONE_REGION,
	selectGroupRegion,
	SEVERAL_REGION,
} from "@lidlift/core/friends/group-overlap";
import type { TonightGame } from "@lidlift/core/friends/tonight";
import { profilePlayer } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Chip } from "@lidlift/ui/chip";
import { playerColors } from "@lidlift/ui/lib/colors";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { RegionButton } from "../overlap/region-button";
import { getOwnerName } from "./owner-names";

const SIZE = 288;
const CENTER = SIZE / 2;
const CENTER_RADIUS = 42;
const PETAL_OFFSET = 52;
const PETAL_LENGTH_RADIUS = 90;
const LABEL_DISTANCE = 100;
const LABEL_SIZE = { width: 64, height: 54 };
const MAX_PETAL_COUNT = 8;

interface GroupOverlapProps {
	games: readonly TonightGame[];
	/** The viewer first. */
	ownerIds: readonly string[];
	friends: readonly PublicProfile[];
	selectedRegion: string | undefined;
	onToggleRegion: (region: string) => void;
}

function getLabelLayout(degrees: number, distance: number) {
	const radians = (degrees * Math.PI) / 180;
	const point = {
		x: CENTER + distance * Math.cos(radians),
		y: CENTER + distance * Math.sin(radians),
	};
	return {
		...point,
		...LABEL_SIZE,
		isCallout: false,
		leader: { start: point, end: point },
	};
}

/** One ellipse for each shelf, all overlapping in the center. Areas are not to scale: circles can't show that for three or more sets. */
export function GroupOverlap({
	games,
	ownerIds,
	friends,
	selectedRegion,
	onToggleRegion,
}: GroupOverlapProps): ReactNode {
	const colors = useColors();
	const getPlayerLook = usePlayerLook();
	const drawnIds = ownerIds.slice(0, MAX_PETAL_COUNT);
	const firstDegrees = drawnIds.length === 2 ? 180 : -90;
	const petals = drawnIds.map((ownerId, index) => ({
		ownerId,
		degrees: firstDegrees + (360 * index) / drawnIds.length,
		color: playerColors[getPlayerLook(profilePlayer(ownerId)).color],
		caption:
			index === 0 ? "Only you" : `Only ${getOwnerName(ownerId, friends)}`,
	}));
	const petalWidthRadius = Math.min(
		PETAL_LENGTH_RADIUS,
		22 + 180 / petals.length,
	);
	const isEveryoneSelected = selectedRegion === EVERYONE_REGION;
	const countGames = (region: string) =>
		selectGroupRegion(games, region, ownerIds.length).length;
	const severalCount = countGames(SEVERAL_REGION);

	function getButtonProps(region: string, caption: string) {
		return {
			caption,
			accessibleName: caption,
			gameCount: countGames(region),
			maxFontSize: 22,
			isSelected: region === selectedRegion,
			onPress: () => onToggleRegion(region),
		};
	}

	return (
		<View className="items-center gap-1">
			<View style={{ width: SIZE, height: SIZE }}>
				<Svg aria-hidden width={SIZE} height={SIZE}>
					{petals.map(({ ownerId, degrees, color }) => (
						<Ellipse
							key={ownerId}
							cx={CENTER + PETAL_OFFSET}
							cy={CENTER}
							rx={PETAL_LENGTH_RADIUS}
							ry={petalWidthRadius}
							transform={`rotate(${degrees} ${CENTER} ${CENTER})`}
							fill={color}
							fillOpacity={ownerId === selectedRegion ? 0.34 : 0.14}
							stroke={color}
							strokeWidth={ownerId === selectedRegion ? 3 : 1.25}
						/>
					))}
					<Circle
						cx={CENTER}
						cy={CENTER}
						r={CENTER_RADIUS}
						fill={isEveryoneSelected ? colors.text : colors.raised}
						stroke={colors.text}
						strokeWidth={1.25}
					/>
				</Svg>
				<RegionButton
					{...getButtonProps(EVERYONE_REGION, "Everyone")}
					label={getLabelLayout(0, 0)}
					tone={isEveryoneSelected ? "background" : "text"}
				/>
				{petals.map(({ ownerId, degrees, caption }) => (
					<RegionButton
						key={ownerId}
						{...getButtonProps(ownerId, caption)}
						label={getLabelLayout(degrees, LABEL_DISTANCE)}
						tone="text"
					/>
				))}
			</View>
			{severalCount > 0 && (
				<Chip
					label={`Some of you: ${plural(severalCount, "game")}`}
					selected={selectedRegion === SEVERAL_REGION}
					onPress={() => onToggleRegion(SEVERAL_REGION)}
				/>
			)}
			{ownerIds.length > MAX_PETAL_COUNT && (
				<Text variant="muted">{`${MAX_PETAL_COUNT} of ${ownerIds.length} shelves are drawn. The list has them all.`}</Text>
			)}
		</View>
	);
}
