import type { Rulebook } from "@lidlift/core/shapes/rules";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { Notice } from "@lidlift/ui/notice";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RulebookFacts } from "./rulebook-facts";
import { RulebooksSheet } from "./rulebooks-sheet";
import { UploadStatus } from "./upload-status";
import type { GameRulebooks } from "./use-game-rulebooks";

/** The rulebook in use, and the way to the game's others. */
export function RulebookCard({
	rulebook,
	rulebooks,
}: {
	rulebook: Rulebook;
	rulebooks: GameRulebooks;
}): ReactNode {
	const [changing, setChanging] = useState(false);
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
					onPress={() => setChanging(true)}
				/>
			</Card>
			{rulebook.message && !upload.transfer ? (
				<Notice tone="danger" message={rulebook.message}>
					<Button
						label="Upload another PDF"
						size="small"
						onPress={upload.start}
					/>
				</Notice>
			) : null}
			<UploadStatus upload={upload} />
			{changing && (
				<RulebooksSheet
					rulebooks={rulebooks}
					onClose={() => setChanging(false)}
				/>
			)}
		</>
	);
}
