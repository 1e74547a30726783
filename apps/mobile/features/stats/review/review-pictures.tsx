import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount, formatDate } from "@lidlift/core/formats";
import { busiestCount } from "@lidlift/core/stats/activity";
import type { Review } from "@lidlift/core/stats/review";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { plural } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import { Card } from "@lidlift/ui/card";
import { colors, playerColors } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { CoverGrid } from "@/features/pictures/cover-grid";
import { PictureFrame } from "@/features/pictures/picture-frame";
import { PictureText } from "@/features/pictures/picture-text";
import { useLibrary } from "@/lib/library/use-library";

interface ReviewPictureProps {
	label: string;
	review: Review;
	isYear: boolean;
}

const MAX_PERSON_COUNT = 6;
const MAX_TOTAL_COUNT = 3;

export function GamesPicture({ label, review }: ReviewPictureProps): ReactNode {
	const games = useLibrary((library) => library.games);
	const { plays, people, minutes, newGames, playedDayCount, wins } = review;
	const hours = Math.round(minutes / 60);
	const company =
		people.length > 0
			? `, with ${plural(people.length, "person", "people")}`
			: "";
	const totals = [
		{
			label: hours === 1 ? "Hour" : "Hours",
			value: formatCount(hours),
			isShown: hours > 0,
		},
		{
			label: newGames === 1 ? "New game" : "New games",
			value: formatCount(newGames),
			isShown: newGames > 0,
		},
		{ label: "Won", value: describeWinRate(review), isShown: wins > 0 },
		{
			label: playedDayCount === 1 ? "Day" : "Days",
			value: formatCount(playedDayCount),
			isShown: true,
		},
	];
	return (
		<PictureFrame
			label={label}
			figure={formatCount(plays.length)}
			caption={`${plays.length === 1 ? "play" : "plays"} of ${plural(review.games.length, "game")}${company}`}
			totals={totals.filter(({ isShown }) => isShown).slice(0, MAX_TOTAL_COUNT)}
		>
			<CoverGrid
				games={review.games.flatMap(({ gameId }) => games.get(gameId) ?? [])}
			/>
		</PictureFrame>
	);
}

export function PeoplePicture({
	label,
	review: { people },
}: ReviewPictureProps): ReactNode {
	const getPlayerLook = usePlayerLook();
	const maxPlayCount = people[0]?.plays.length ?? 1;
	return (
		<PictureFrame
			label={label}
			figure={formatCount(people.length)}
			caption={`${people.length === 1 ? "person" : "people"} at the table`}
		>
			<Card className="gap-3.5 border-0 p-4">
				{people.slice(0, MAX_PERSON_COUNT).map(({ key, player, plays }) => {
					const { name, initials, color } = getPlayerLook(player);
					return (
						<View key={key} className="flex-row items-center gap-3">
							<Avatar initials={initials} color={color} size={40} />
							<View className="flex-1 gap-1">
								<View className="flex-row items-center gap-2">
									<Text
										variant="strong"
										numberOfLines={1}
										className="flex-1 text-left"
									>
										{name}
									</Text>
									<Text variant="mono">{plural(plays.length, "play")}</Text>
								</View>
								<View
									className="h-2"
									style={{
										width: `${(100 * plays.length) / maxPlayCount}%`,
										backgroundColor: playerColors[color],
									}}
								/>
							</View>
						</View>
					);
				})}
			</Card>
		</PictureFrame>
	);
}

export function DaysPicture({
	label,
	review,
	isYear,
}: ReviewPictureProps): ReactNode {
	const { timeline, playedDayCount } = review;
	const maxCount = busiestCount(timeline);
	const busiest = timeline.find(({ count }) => count === maxCount);
	const formatBar = (bar?: { startsOn: string }) =>
		bar ? formatDate(bar.startsOn, isYear ? "month" : "dayAndMonth") : "";
	return (
		<PictureFrame
			label={label}
			figure={formatCount(playedDayCount)}
			caption={`${playedDayCount === 1 ? "day" : "days"} with a game on the table`}
			totals={[
				{
					label: "Most in a day",
					value: formatCount(review.maxDailyPlayCount),
				},
				{
					label: "Longest streak",
					value: plural(review.maxStreakDayCount, "day"),
				},
			]}
		>
			<View className="gap-1.5">
				<View
					aria-hidden
					className="h-40 flex-row items-end gap-[3px] border-b border-white"
				>
					{timeline.map((bar) => (
						<View
							key={bar.startsOn}
							className="flex-1"
							style={{
								height: `${(100 * bar.count) / maxCount}%`,
								backgroundColor: colors.dark[bar === busiest ? "win" : "white"],
							}}
						/>
					))}
				</View>
				<View className="flex-row justify-between">
					<PictureText variant="label">{formatBar(timeline[0])}</PictureText>
					<PictureText variant="label">
						{formatBar(timeline.at(-1))}
					</PictureText>
				</View>
			</View>
			<PictureText variant="strong">
				Busiest: {formatBar(busiest)}, with {plural(maxCount, "play")}
			</PictureText>
		</PictureFrame>
	);
}
