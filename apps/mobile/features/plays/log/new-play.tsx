import { router } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { startPlay } from "@lidlift/forms/play/start-play";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useGame } from "@/features/games/use-game";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useRecentPlays } from "@/lib/library/use-recent-plays";
import { DraftList } from "./draft-list";
import { GamePicker } from "./game-picker";
import type { LogPlayPreset } from "./log-play-href";
import { PlayEditor } from "./play-editor";
import { usePlayDrafts, type InitialDraft } from "./use-play-drafts";

interface NewPlayProps {
	preset: LogPlayPreset;
	draftId: string | undefined;
}

/** Resumes the draft `draftId` or else the chosen game's latest draft, and otherwise starts a play from `preset`. */
export function NewPlay({ preset, draftId }: NewPlayProps): ReactNode {
	const library = useLibrary();
	const plays = useRecentPlays();
	const { drafts, storeDraft } = usePlayDrafts();
	const hasUnknownExpansion = preset.expansionIds.some(
		(id) => !library.games.has(id),
	);
	const lookup = useGame(preset.gameId ?? "", {
		needsRelatives: hasUnknownExpansion,
	});
	const history = useLoadState("plays");
	const arePlaysPending = !history.ready && !history.error;
	// While plays are loading, the editor opens without its score sheet, and waits for the catalog itself.
	const catalog = useStarterCatalog(!arePlaysPending);
	const findReadySheet = catalog.data?.findReadySheet;
	// Undefined while loading; null while the game picker is shown, which waits for nothing.
	const [initialDraft, setInitialDraft] = useState<
		InitialDraft | null | undefined
	>(preset.gameId || draftId ? undefined : null);
	const [pickedGame, setPickedGame] = useState<Game>();
	const chosenGame = pickedGame ?? lookup.game;

	const catalogExpansions = lookup.relatives?.expansions;
	const createDraft = useCallback(
		(game: Game): InitialDraft => {
			const expansions = preset.expansionIds
				.flatMap(
					(id) =>
						library.games.get(id) ??
						catalogExpansions?.find((expansion) => expansion.id === id) ??
						[],
				)
				.filter((expansion) => expansion.baseGameIds.includes(game.id));
			const values = startPlay(
				{ ...library, plays },
				{ ...preset, game, expansions, findReadySheet },
				newId,
			);
			return { values, original: null, isResumed: false };
		},
		[library, plays, preset, catalogExpansions, findReadySheet],
	);
	const resetDraft = useCallback(
		(game: Game) => setInitialDraft(createDraft(game)),
		[createDraft],
	);

	function findOrCreateDraft(game: Game): InitialDraft {
		const draft = drafts?.find(
			({ values, original }) =>
				!original &&
				values.game.id === game.id &&
				(!preset.campaignId || values.campaignId === preset.campaignId),
		);
		return draft ? { ...draft, isResumed: true } : createDraft(game);
	}

	const isGamePending = preset.gameId && !chosenGame && !lookup.error;
	const areExpansionsPending = lookup.loading && hasUnknownExpansion;
	// A campaign continues from its last play, which can be of any age.
	const isCampaignPending = preset.campaignId && arePlaysPending;
	const isLoading =
		!drafts ||
		isGamePending ||
		areExpansionsPending ||
		isCampaignPending ||
		catalog.isLoading;
	if (initialDraft === undefined && !isLoading) {
		const draft = drafts.find(
			({ values, original }) => !original && values.id === draftId,
		);
		if (draft) setInitialDraft({ ...draft, isResumed: true });
		else setInitialDraft(chosenGame ? findOrCreateDraft(chosenGame) : null);
	}

	if (initialDraft) {
		return (
			<PlayEditor
				key={initialDraft.values.id}
				title="Log play"
				initialDraft={initialDraft}
				storeDraft={storeDraft}
				onStartOver={resetDraft}
				leadsToHistory
			/>
		);
	}
	return (
		<Screen title="Log play" nav="close" backTo="/plays" width="narrow">
			{initialDraft === undefined ? (
				<SkeletonRows />
			) : (
				<GamePicker
					header={<DraftList navigate={router.replace} />}
					onPick={(game) => {
						setPickedGame(game);
						setInitialDraft(undefined);
						router.setParams({ gameId: game.id });
					}}
				/>
			)}
		</Screen>
	);
}
