import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Group } from "@lidlift/core/people/groups";
import {
	getLeagueTable,
	listMemberKeys,
} from "@lidlift/core/stats/league-table";
import { periodStats } from "@lidlift/core/stats/period-stats";
import { isFilterActive } from "@lidlift/core/stats/play-filter";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { GroupSheet } from "@/features/people/group-sheet";
import { useBotIds } from "@/features/people/use-bot-ids";
import { useGroups, type GroupWithPlayers } from "@/features/people/use-groups";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { PlayFilterBar } from "@/features/plays/filter/play-filter-bar";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "../chart-card";
import { DeferredColumns } from "../deferred-columns";
import type { FigureProps } from "../figure-props";
import { NoMatchingPlays } from "../no-matching-plays";
import { GameRanking } from "../rankings";
import { useScopedPlays } from "../use-scoped-plays";
import { LeagueTableRow } from "./league-table-row";

function MostPlayedGames({ plays, filter }: FigureProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const stats = useMemo(
		() => periodStats(plays, profileId, ""),
		[plays, profileId],
	);
	return <GameRanking stats={stats} filter={filter} />;
}

function League({ group }: { group: Group }): ReactNode {
	const botIds = useBotIds();
	const { plays, filter, filterBarProps } = useScopedPlays("group", group.id);
	const { rows, playCount } = useMemo(
		() => getLeagueTable(plays, listMemberKeys(group, botIds)),
		[plays, group, botIds],
	);
	const maxMargin = Math.max(1, ...rows.map(({ margin }) => Math.abs(margin)));

	const emptyState = isFilterActive(filterBarProps.params) ? (
		<NoMatchingPlays change={filterBarProps.change} />
	) : (
		<EmptyState
			icon="podium"
			title="No results yet"
			message="The table starts when two of this group finish a competitive game together."
		>
			<Button label="Log play" variant="primary" href="/log-play" />
		</EmptyState>
	);
	const table = (
		<ChartCard
			title="League table"
			aside={plural(playCount, "play")}
			asideHref={getHistoryHref(filter, { subset: "contested" })}
		>
			<Text variant="muted">
				Wins above or below what luck alone would give: 1 in 2 with two players,
				1 in 5 with five.
			</Text>
			<View className="-mb-3">
				{rows.map((row) => (
					<LeagueTableRow
						key={row.key}
						row={row}
						maxMargin={maxMargin}
						href={getHistoryHref(filter, {
							player: row.key,
							subset: "contested",
						})}
					/>
				))}
			</View>
		</ChartCard>
	);
	return (
		<>
			<PlayFilterBar {...filterBarProps} fixedField="group" />
			{rows.length === 0 ? (
				emptyState
			) : (
				<DeferredColumns
					left={table}
					right={<MostPlayedGames plays={plays} filter={filter} />}
				/>
			)}
		</>
	);
}

export function LeagueScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const current = useGroups().find(({ group }) => group.id === id);
	const [edited, setEdited] = useState<GroupWithPlayers>();
	return (
		<Screen
			title={current?.group.name ?? "Group"}
			backTo="/groups"
			scroll
			actions={
				current && (
					<TextButton
						label="Edit"
						aria-label="Edit group"
						onPress={() => setEdited(current)}
					/>
				)
			}
		>
			<PlaysLoader>
				{current ? (
					<League group={current.group} />
				) : (
					<EmptyState
						icon="account-group-outline"
						title="Group not found"
						message="It may have been deleted."
					>
						<Button label="See your groups" href="/groups" />
					</EmptyState>
				)}
			</PlaysLoader>
			{edited && (
				<GroupSheet {...edited} onClose={() => setEdited(undefined)} />
			)}
		</Screen>
	);
}
