import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import type { Campaign } from "@lidlift/core/campaigns/collection";
import type { Game } from "@lidlift/core/games/schemas";
import { listPartyPlayers } from "@lidlift/core/people/party";
import { profilePlayer } from "@lidlift/core/plays/seats";
import { pickChangedFields } from "@lidlift/forms/pick-changed-fields";
import { PartySheet } from "@/features/people/party-sheet";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

const NAME_PLACEHOLDER = "The winter campaign";

/** Opens the campaign once it is saved. */
export function NewCampaignSheet({
	game,
	onClose,
}: {
	game: Game;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const viewerId = useSession().profile.id;
	return (
		<PartySheet
			title={`New campaign of ${game.name}`}
			namePlaceholder={NAME_PLACEHOLDER}
			initialName=""
			initialPlayers={[profilePlayer(viewerId)]}
			onSave={async (fields) => {
				const body = { ...fields, id: newId(), gameId: game.id };
				await edit("createCampaign", { body }, { games: [game] });
				router.push(`/campaigns/${body.id}`);
			}}
			onClose={onClose}
		/>
	);
}

export function EditCampaignSheet({
	campaign,
	onClose,
}: {
	campaign: Campaign;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const library = useLibrary();
	const [initial] = useState(campaign);
	return (
		<PartySheet
			title="Edit campaign"
			namePlaceholder={NAME_PLACEHOLDER}
			initialName={initial.name}
			initialPlayers={listPartyPlayers(initial, library)}
			onSave={(fields) =>
				edit("updateCampaign", {
					params: { id: initial.id },
					body: pickChangedFields(initial, fields),
				})
			}
			onClose={onClose}
		/>
	);
}
