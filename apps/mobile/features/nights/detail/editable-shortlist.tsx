import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import type { NightPlan } from "@lidlift/core/nights/collection";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Night, ShortlistEntry } from "@lidlift/core/nights/schemas";
import { TextButton } from "@lidlift/ui/text-button";
import { api } from "@/lib/api";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { Shortlist } from "../shortlist";
import { AddGameButton } from "./add-game-button";

interface EditableShortlistProps extends ComponentProps<typeof Shortlist> {
	/** Defined for the host. */
	plan: NightPlan | undefined;
	setNight: (night: Night) => Promise<void>;
}

export function EditableShortlist({
	plan,
	setNight,
	...shortlistProps
}: EditableShortlistProps): ReactNode {
	const { night, canVote } = shortlistProps;
	const edit = useEdit();
	const hostId = night.attendees[0]?.profile?.id ?? "";
	const isHostFriend = useLibrary(({ people }) => people.get(hostId)?.isFriend);

	function addGame(gameId: string): Promise<void> {
		const { id } = night;
		if (plan)
			return edit("updateGameNight", {
				params: { id },
				body: { gameIds: [...plan.gameIds, gameId] },
			});
		return api
			.call(nightRoutes.suggestNightGame, { params: { id, gameId } })
			.then(setNight);
	}

	function renderRemoveButton({ game, suggesterId }: ShortlistEntry) {
		const canRemove =
			canVote &&
			suggesterId &&
			(plan || suggesterId === night.viewerAttendeeId);
		if (!canRemove) return null;
		const params = { id: night.id, gameId: game.id };
		return (
			<TextButton
				label="Remove"
				aria-label={`Remove ${game.name}`}
				className="-my-2 self-start"
				onPress={() =>
					toastFailure(
						api
							.call(nightRoutes.removeNightSuggestion, { params })
							.then(setNight),
					)
				}
			/>
		);
	}

	return (
		<View>
			<Shortlist {...shortlistProps} renderActions={renderRemoveButton} />
			{canVote && (plan || isHostFriend) && (
				<AddGameButton
					night={night}
					onPick={({ id }) => toastFailure(addGame(id))}
				/>
			)}
		</View>
	);
}
