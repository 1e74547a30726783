import type { ReactNode } from "react";
import { View } from "react-native";
import type { TonightGame } from "@lidlift/core/friends/tonight";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Card } from "@lidlift/ui/card";
import { Cover, MIN_TITLED_SIZE } from "@lidlift/ui/cover";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useSession } from "@/lib/session";

const MAX_COVER_COUNT = 5;

interface OwnerSummaryProps {
	games: readonly TonightGame[];
	friends: readonly PublicProfile[];
}

/** For the viewer and each attending friend, the number of matching `games` that they own and the first covers. */
export function OwnerSummary({ games, friends }: OwnerSummaryProps): ReactNode {
	const { profile } = useSession();
	if (games.length === 0) return null;
	return (
		<Card className="gap-3">
			<SectionLabel>Who can bring what</SectionLabel>
			{[profile, ...friends].map(({ id, displayName }) => {
				const isViewer = id === profile.id;
				const ownedGames = games.filter(({ ownerIds }) =>
					ownerIds.includes(id),
				);
				return (
					<View key={id} className="gap-1.5">
						<View className="flex-row items-center gap-3">
							<Text
								variant="strong"
								tone={isViewer ? "accent" : "friend"}
								numberOfLines={1}
								className="flex-1"
							>
								{isViewer ? "You" : displayName}
							</Text>
							<Text variant="mono">{plural(ownedGames.length, "game")}</Text>
						</View>
						<View className="flex-row gap-1">
							{ownedGames.slice(0, MAX_COVER_COUNT).map(({ game }) => (
								<Cover
									key={game.id}
									name={game.name}
									url={game.coverUrl}
									size={MIN_TITLED_SIZE}
								/>
							))}
						</View>
					</View>
				);
			})}
		</Card>
	);
}
