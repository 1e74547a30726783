import { useState, type ReactNode } from "react";
import { profilePlayer } from "@lidlift/core/plays/seats";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { getPlanNightHref } from "@/features/friends/tonight/use-tonight-plan";
import { GroupSheet } from "@/features/people/group-sheet";
import { PartyAvatars } from "@/features/people/party-avatars";
import { useGroups } from "@/features/people/use-groups";
import { usePlayerLook } from "@/features/people/use-player-look";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useSession } from "@/lib/session";

export function GroupsScreen(): ReactNode {
	const viewerId = useSession().profile.id;
	const groups = useGroups();
	const getPlayerLook = usePlayerLook();
	const [isCreating, setCreating] = useState(false);
	const createButton = (
		<Button
			label="New group"
			icon="plus"
			variant="primary"
			onPress={() => setCreating(true)}
		/>
	);

	return (
		<Screen
			title="Groups"
			backTo="/you"
			width="narrow"
			actions={groups.length > 0 && createButton}
		>
			<PlaysLoader>
				<ScreenList
					data={groups}
					renderItem={({ item }) => (
						<ListRow
							title={item.group.name}
							subtitle={item.players
								.map((player) => getPlayerLook(player).name)
								.join(" · ")}
							trailing={<PartyAvatars players={item.players} />}
							actions={
								<IconButton
									icon="calendar-plus"
									tone="accent"
									label={`Plan a night with ${item.group.name}`}
									href={getPlanNightHref(item.players, item.group.name)}
								/>
							}
							href={`/league/${item.group.id}`}
						/>
					)}
					ListEmptyComponent={
						<EmptyState
							icon="account-group-outline"
							title="No groups yet"
							message="Save the people you play with regularly, to add them to a play with one tap and keep a league table."
						>
							{createButton}
						</EmptyState>
					}
				/>
			</PlaysLoader>
			{isCreating && (
				<GroupSheet
					players={[profilePlayer(viewerId)]}
					onClose={() => setCreating(false)}
				/>
			)}
		</Screen>
	);
}
