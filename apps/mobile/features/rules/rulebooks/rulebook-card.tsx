import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { RulebookFacts } from "./rulebook-facts";
import { RulebooksSheet } from "./rulebooks-sheet";
import { UploadStatus } from "./upload-status";
import type { GameRulebooks } from "./use-game-rulebooks";

/** The selected rulebook, with a button that lists the game's other rulebooks. */
export function RulebookCard({
	rulebook,
	rulebooks,
}: {
	rulebook: Rulebook;
	rulebooks: GameRulebooks;
}): ReactNode {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { upload } = rulebooks;
	return (
		<>
			<Card className="flex-row items-center gap-3">
				<Cover
					name={rulebook.game.name}
					url={rulebook.game.coverUrl}
					size={44}
				/>
				<View aria-live="polite" className="flex-1 gap-0.5">
					<Text variant="strong" numberOfLines={1}>
						{rulebook.name}
					</Text>
					<RulebookFacts rulebook={rulebook} />
				</View>
				{rulebook.status === "processing" && (
					<Spinner label="Reading the rulebook" />
				)}
				<TextButton
					label="Change"
					aria-label="Change rulebook"
					onPress={() => setIsSheetOpen(true)}
				/>
			</Card>
			<UploadStatus upload={upload} />
			{isSheetOpen && (
				<RulebooksSheet
					rulebooks={rulebooks}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
