import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@lidlift/ui/screen";
import { useGame } from "@/features/games/use-game";
import { OfflineNotice } from "../offline-notice";
import { OfflineRulebooks } from "../pages/offline-rulebooks";
import { AddRulebook } from "../rulebooks/add-rulebook";
import { useGameRulebooks } from "../rulebooks/use-game-rulebooks";
import { useQuestions, useQuota } from "../rules-queries";
import { Unloaded } from "../unloaded";
import { Assistant } from "./assistant";
import { EarlierQuestions } from "./earlier-questions";

export function AssistantScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { game, error, retry } = useGame(id);
	const rulebooks = useGameRulebooks(id);
	const questions = useQuestions(id);
	const quota = useQuota();
	// A housemate's rulebook may be for a manual game that only they can open.
	const name = (game ?? rulebooks.chosen?.game ?? questions.data?.[0]?.game)
		?.name;
	const header = {
		title: name ?? "Rules",
		backTo: "/rules",
	};

	if (!name || !rulebooks.stored.data || !questions.data || !quota.data) {
		return (
			<Screen {...header} scroll>
				<OfflineRulebooks gameId={id} />
				<Unloaded
					sources={[
						{ error, refetch: retry },
						rulebooks.stored,
						questions,
						quota,
					]}
				/>
			</Screen>
		);
	}
	if (!rulebooks.chosen) {
		return (
			<Screen {...header} scroll>
				<OfflineNotice />
				<AddRulebook
					message="Answers come from the game's own rulebook, with their pages."
					upload={rulebooks.upload}
				/>
				<EarlierQuestions questions={questions.data} />
			</Screen>
		);
	}
	return (
		<Assistant
			header={header}
			rulebook={rulebooks.chosen}
			rulebooks={rulebooks}
			questions={questions.data}
			quota={quota.data}
		/>
	);
}
