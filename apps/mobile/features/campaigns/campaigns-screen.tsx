import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { HeaderButton } from "@lidlift/ui/header-button";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { Sheet } from "@lidlift/ui/sheet";
import { GamePicker } from "@/features/plays/log/game-picker";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useCampaigns } from "@/features/plays/use-campaigns";
import { useLibrary } from "@/lib/library/use-library";
import { CampaignRow } from "./campaign-row";
import { NewCampaignSheet } from "./campaign-sheet";

function NewCampaignFlow({ onClose }: { onClose: () => void }): ReactNode {
	const [game, setGame] = useState<Game>();
	if (game) return <NewCampaignSheet game={game} onClose={onClose} />;
	return (
		<Sheet open tall title="Choose a game" onClose={onClose}>
			<GamePicker onPick={setGame} />
		</Sheet>
	);
}

export function CampaignsScreen(): ReactNode {
	const campaigns = useCampaigns();
	const games = useLibrary((library) => library.games);
	const [isCreating, setCreating] = useState(false);
	const createButtonProps = {
		label: "New campaign",
		icon: "plus",
		variant: "primary",
		onPress: () => setCreating(true),
	} as const;

	return (
		<Screen
			title="Campaigns"
			backTo="/plays"
			width="narrow"
			actions={
				campaigns.length > 0 && (
					<HeaderButton {...createButtonProps} shortLabel="New" />
				)
			}
		>
			<PlaysLoader>
				<ScreenList
					data={campaigns}
					renderItem={({ item }) => (
						<CampaignRow {...item} game={games.get(item.campaign.gameId)} />
					)}
					ListEmptyComponent={
						<EmptyState
							icon="map-marker-path"
							title="No campaigns yet"
							message="Follow a legacy game or a long story from play to play. Continue brings back the party, their roles and your last notes."
						>
							<Button {...createButtonProps} />
						</EmptyState>
					}
				/>
			</PlaysLoader>
			{isCreating && <NewCampaignFlow onClose={() => setCreating(false)} />}
		</Screen>
	);
}
