import { useState, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import type { Game } from "@lidlift/core/games/schemas";
import type { NightPlan } from "@lidlift/core/nights/collection";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Night, ShortlistEntry } from "@lidlift/core/nights/schemas";
import { matchFacts } from "@lidlift/core/shelf/filters";
import { byName } from "@lidlift/core/shelf/sorting";
import { TextButton } from "@lidlift/ui/text-button";
import { api } from "@/lib/api";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { GamePickerSheet } from "../game-picker-sheet";
import { Shortlist } from "../shortlist";

function AddGameButton({
	night,
	onPick,
}: {
	night: Night;
	onPick: (game: Game) => void;
}): ReactNode {
	const library = useLibrary();
	const [isPickerOpen, setPickerOpen] = useState(false);

	/** Those that fit the head count first. */
	function listCandidates(): Game[] {
		const getFitRank = (game: Game) =>
			matchFacts(game, { players: night.headCount }) ? 0 : 1;
		return listShelfCopies(library, "owned")
			.map(({ game }) => game)
			.filter(
				({ id, isExpansion }) =>
					!isExpansion && !night.shortlist.some(({ game }) => game.id === id),
			)
			.sort((a, b) => getFitRank(a) - getFitRank(b) || byName(a, b));
	}

	return (
		<>
			<TextButton
				label="Add a game from your shelf"
				icon="plus"
				className="self-start"
				onPress={() => setPickerOpen(true)}
			/>
			{isPickerOpen && (
				<GamePickerSheet
					games={listCandidates()}
					onPick={onPick}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</>
	);
}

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
