import type { ReactNode } from "react";
import type { CampaignWithPlays } from "@lidlift/core/campaigns/campaign-plays";
import { describeTimeSince } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { useToday } from "@/lib/use-today";
import { ContinueButton } from "./continue-button";

/** Omit `game` on the game's own screen. */
export function CampaignRow({
	campaign,
	plays,
	game,
}: CampaignWithPlays & { game?: Game }): ReactNode {
	const today = useToday();
	const lastPlayedOn = plays[0]?.playedOn;
	const facts = [
		game?.name,
		plural(plays.length, "play"),
		lastPlayedOn && describeTimeSince(lastPlayedOn, today),
	];
	return (
		<ListRow
			href={`/campaigns/${campaign.id}`}
			title={campaign.name}
			subtitle={facts.filter(Boolean).join(" · ")}
			leading={game && <Cover name={game.name} url={game.coverUrl} size={48} />}
			trailing={campaign.isFinished && <Badge label="Finished" />}
			actions={
				!campaign.isFinished && (
					<ContinueButton campaign={campaign} plays={plays} size="small" />
				)
			}
		/>
	);
}
