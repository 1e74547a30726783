import { useState, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { OfflineNotice } from "../offline-notice";
import { OfflineRulebooks } from "../pages/offline-rulebooks";
import { QuotaCard } from "../quota-card";
import { RulebookArt } from "../rulebook-art";
import { useQuestions, useQuota, useRulebooks } from "../rules-queries";
import { Unloaded } from "../unloaded";
import { ChooseGameSheet } from "./choose-game-sheet";
import { RecentQuestions } from "./recent-questions";
import { RulebookGames } from "./rulebook-games";

export function RulesScreen(): ReactNode {
	const rulebooks = useRulebooks();
	const questions = useQuestions();
	const quota = useQuota();
	const [choosing, setChoosing] = useState(false);
	const choose = () => setChoosing(true);
	const isEmpty = rulebooks.data?.length === 0 && questions.data?.length === 0;

	function body(): ReactNode {
		if (!rulebooks.data || !questions.data || !quota.data)
			return <Unloaded sources={[rulebooks, questions, quota]} />;
		return (
			<>
				<OfflineNotice />
				{isEmpty ? (
					<EmptyState
						art={<RulebookArt />}
						title="Settle it by the book"
						message="Add a game's rulebook, ask in your own words, and get the page that says so."
					>
						<Button
							label="Choose a game"
							icon="magnify"
							variant="primary"
							onPress={choose}
						/>
						<QuotaCard quota={quota.data} />
					</EmptyState>
				) : (
					<Columns
						left={
							<>
								<QuotaCard quota={quota.data} />
								<RulebookGames rulebooks={rulebooks.data} />
							</>
						}
						right={<RecentQuestions questions={questions.data} />}
					/>
				)}
			</>
		);
	}

	return (
		<Screen
			title="Rules"
			nav="tab"
			scroll
			actions={
				<>
					<SyncIndicator />
					{!isEmpty && (
						<Button
							label="Ask rules"
							icon="chat-question-outline"
							variant="primary"
							onPress={choose}
						/>
					)}
				</>
			}
		>
			<OfflineRulebooks />
			{body()}
			{choosing && (
				<ChooseGameSheet
					rulebooks={rulebooks.data ?? []}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Screen>
	);
}
