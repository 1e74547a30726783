import type { ReactNode } from "react";
import { View } from "react-native";
import type { GameFacts } from "@lidlift/core/games/schemas";
import type { GameField } from "@lidlift/forms/game/game-values";
import { useGameForm, type SaveGame } from "@lidlift/forms/game/use-game-form";
import { Button } from "@lidlift/ui/button";
import { useDiscardGuard } from "@lidlift/ui/discard-guard";
import { Sheet } from "@lidlift/ui/sheet";
import { TextField } from "@lidlift/ui/text-field";

interface GameFormSheetProps {
	title: string;
	saveLabel: string;
	hint?: string;
	initial: Partial<GameFacts>;
	onSave: SaveGame;
	onClose: () => void;
}

const INPUT_MODES: Partial<Record<GameField, "decimal" | "text">> = {
	difficulty: "decimal",
	bestPlayerCounts: "text",
	recommendedPlayerCounts: "text",
};

export function GameFormSheet({
	title,
	saveLabel,
	hint = "The rest is optional, and lets filters find the game.",
	initial,
	onSave,
	onClose,
}: GameFormSheetProps): ReactNode {
	const form = useGameForm(initial, (facts, changes) =>
		onSave(facts, changes).then(onClose),
	);
	const discardGuard = useDiscardGuard(form.changed);
	const name = form.field("name");

	function numberField(field: GameField, label: string) {
		return (
			<TextField
				{...form.field(field)}
				label={label}
				inputMode={INPUT_MODES[field] ?? "numeric"}
				onSubmitEditing={form.submit}
				className="flex-1"
				inputClassName="font-mono"
			/>
		);
	}

	return (
		<Sheet
			open
			title={title}
			onClose={() => discardGuard.requestExit(onClose)}
			footer={
				<Button
					label={saveLabel}
					variant="primary"
					busy={form.saving}
					onPress={form.submit}
					className="flex-1"
				/>
			}
		>
			<TextField
				{...name}
				label="Name"
				error={name.error ?? form.failure}
				hint={hint}
				autoFocus
				autoCapitalize="words"
				onSubmitEditing={form.submit}
			/>
			<View className="flex-row gap-2.5">
				{numberField("minPlayers", "Fewest players")}
				{numberField("maxPlayers", "Most players")}
			</View>
			<View className="flex-row gap-2.5">
				{numberField("playMinutes", "Minutes")}
				{numberField("difficulty", "Difficulty, 1–5")}
			</View>
			<View className="flex-row gap-2.5">
				{numberField("year", "Year")}
				{numberField("minAge", "Minimum age")}
			</View>
			<View className="flex-row gap-2.5">
				{numberField("bestPlayerCounts", "Best at")}
				{numberField("recommendedPlayerCounts", "Recommended at")}
			</View>
			<TextField
				{...form.field("designers")}
				label="Designers"
				autoCapitalize="words"
				onSubmitEditing={form.submit}
			/>
			{discardGuard.dialog}
		</Sheet>
	);
}
