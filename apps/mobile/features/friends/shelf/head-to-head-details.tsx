import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { HeadToHead } from "@lidlift/core/friends/head-to-head";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { StatCells } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";
import { getFirstName } from "@/features/people/first-name";
import { describeWins, GameWins } from "@/features/people/win-bar";
import {
	getHistoryHref,
	getPlayerHref,
} from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useHeadToHead } from "./use-head-to-head";

const MAX_GAME_COUNT = 5;

interface GameRecordProps {
	record: HeadToHead["games"][number];
	friendName: string;
}

function GameRecord({ record, friendName }: GameRecordProps): ReactNode {
	const game = useLibrary(({ games }) => games.get(record.gameId));
	if (!game) return null;
	const plays = plural(record.playCount, "play");
	return (
		<View
			accessible
			role="img"
			aria-label={`${game.name}, ${plays}: ${describeWins(record, friendName)}`}
			className="flex-row items-center gap-3"
		>
			<Cover name={game.name} url={game.coverUrl} size={40} />
			<View className="flex-1">
				<View className="flex-row items-center gap-2">
					<Text numberOfLines={1} className="flex-1 font-medium">
						{game.name}
					</Text>
					<Text variant="mono">{plays}</Text>
				</View>
				<GameWins record={record} />
			</View>
		</View>
	);
}

export function HeadToHeadDetails({
	friend,
}: {
	friend: PublicProfile;
}): ReactNode {
	const record = useHeadToHead(friend.id);
	const viewerId = useLibrary(({ account }) => account.profile.id);
	const name = getFirstName(friend);
	const { ready } = useLoadState("plays");
	if (!ready) return <SkeletonRows count={3} />;
	if (record.playCount === 0) {
		return (
			<Text variant="muted">
				No plays together yet. Tag {name} in a play to start the record.
			</Text>
		);
	}

	return (
		<View className="gap-3">
			<StatCells
				cells={[
					{
						label: "You won",
						value: formatCount(record.myWinCount),
						tone: "accent",
					},
					{ label: "Both won", value: formatCount(record.sharedWinCount) },
					{
						label: `${name} won`,
						value: formatCount(record.theirWinCount),
						tone: "friend",
					},
				]}
			/>
			{record.games.slice(0, MAX_GAME_COUNT).map((gameRecord) => (
				<GameRecord
					key={gameRecord.gameId}
					record={gameRecord}
					friendName={name}
				/>
			))}
			<Button
				label={`See ${plural(record.playCount, "play")} together`}
				href={getHistoryHref({ player: friend.id }, { player: viewerId })}
			/>
			<Button
				label={`More stats with ${name}`}
				href={getPlayerHref(friend.id)}
			/>
		</View>
	);
}
