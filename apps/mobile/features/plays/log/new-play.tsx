import type { Game } from "@lidlift/core/shapes/game";
import { startPlay, type Invited } from "@lidlift/forms/play/start-play";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { router } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { useGame } from "@/features/shelf/use-game";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { GamePicker } from "./game-picker";
import { PlayEditor } from "./play-editor";
import { usePlayDrafts } from "./use-play-drafts";
import type { Opening } from "./use-play-editor";

interface NewPlayProps {
	gameId: string | undefined;
	invited: Invited;
}

/** Takes up an unsaved play where there is one, and otherwise starts from the game. */
export function NewPlay({ gameId, invited }: NewPlayProps): ReactNode {
	const library = useLibrary();
	const { drafts, keep } = usePlayDrafts();
	const named = useGame(gameId ?? "");
	const history = useLoadState("plays");
	// Undefined until what it depends on has loaded; null while a game is being chosen.
	const [opening, setOpening] = useState<Opening | null>();

	function open(game: Game | undefined): Opening | null {
		const draft = drafts?.find(
			({ values, original }) =>
				!original && (!game || values.game.id === game.id),
		);
		if (draft) return { ...draft, resumed: true };
		if (!game) return null;
		const values = startPlay(library, game, invited, newId);
		return { values, original: null, resumed: false };
	}

	const { friends, guests } = invited;
	const startOver = useCallback(
		(game: Game) => {
			const values = startPlay(library, game, { friends, guests }, newId);
			setOpening(gameId ? { values, original: null, resumed: false } : null);
		},
		[library, gameId, friends, guests],
	);

	const ready =
		drafts &&
		(history.ready || history.error) &&
		(!gameId || named.game || named.error);
	if (opening === undefined && ready) setOpening(open(named.game));

	if (opening) {
		return (
			<PlayEditor
				key={opening.values.id}
				title="Log play"
				opening={opening}
				keep={keep}
				onStartOver={startOver}
				leadsToHistory
			/>
		);
	}
	return (
		<Screen title="Log play" nav="close" backTo="/plays" width="narrow">
			{opening === undefined ? (
				<SkeletonRows />
			) : (
				<GamePicker
					onPick={(game) => {
						setOpening(open(game));
						router.setParams({ gameId: game.id });
					}}
				/>
			)}
		</Screen>
	);
}
