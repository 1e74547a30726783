import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { Sheet } from "@lidlift/ui/sheet";
import { GamePicker } from "@/features/plays/log/game-picker";
import { RecordListScreen } from "@/features/plays/record-list-screen";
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
	return (
		<RecordListScreen
			title="Campaigns"
			items={campaigns}
			renderItem={(item) => (
				<CampaignRow {...item} game={games.get(item.campaign.gameId)} />
			)}
			emptyState={{
				icon: "map-marker-path",
				title: "No campaigns yet",
				message:
					"Follow a legacy game or a long story from play to play. Continue brings back the party, their roles and your last notes.",
			}}
			createLabel="New campaign"
			CreateFlow={NewCampaignFlow}
		/>
	);
}
