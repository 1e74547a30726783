import type { ReactNode } from "react";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { PartyAvatars } from "@/features/people/party-avatars";
import { useGroups } from "@/features/people/use-groups";
import { getFilteredHref } from "@/features/plays/filter/filter-hrefs";
import { ChartCard } from "../chart-card";
import type { FigureProps } from "../figure-props";
import { PagedRows } from "../paged-rows";

export function LeagueLinks({
	filter,
}: Pick<FigureProps, "filter">): ReactNode {
	const groups = useGroups();
	if (groups.length === 0) return null;
	return (
		<ChartCard title="League tables">
			<PagedRows
				entries={groups}
				renderRow={({ group, players }) => (
					<Touchable
						href={getFilteredHref(`/league/${group.id}`, filter)}
						aria-label={`${group.name} league table`}
						className="min-h-11 flex-row items-center gap-2 web:hover:opacity-80"
					>
						<Text numberOfLines={1} className="flex-1 font-medium">
							{group.name}
						</Text>
						<PartyAvatars players={players} />
						<Icon name="chevron-right" tone="muted" />
					</Touchable>
				)}
			/>
		</ChartCard>
	);
}
