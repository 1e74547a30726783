import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { isPlainSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { hasScores } from "@lidlift/forms/play/cells";
import { findCategoryProblem } from "@lidlift/forms/play/find-problems";
import {
	addCategory,
	removeCategory,
	renameCategory,
} from "@lidlift/forms/play/score-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { FieldError } from "@lidlift/ui/field-error";
import { IconButton } from "@lidlift/ui/icon-button";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";

interface CategoriesSheetProps {
	form: PlayForm;
	onClose: () => void;
}

export function CategoriesSheet({
	form,
	onClose,
}: CategoriesSheetProps): ReactNode {
	const { values, change } = form;
	const [typed, setTyped] = useState("");
	const [refusal, setRefusal] = useState<string>();
	const [doomedRow, setDoomedRow] = useState<number>();
	const isUnused =
		isPlainSheet(values.categories) && !values.seats.some(hasScores);
	const categories = isUnused ? [] : values.categories;

	/** False when the typed name can't be added. */
	function addTyped(): boolean {
		if (typed.trim() === "") return true;
		const problem = findCategoryProblem([...categories, typed]);
		setRefusal(problem);
		if (problem) return false;
		change(addCategory(typed.trim()));
		setTyped("");
		return true;
	}

	function remove(row: number) {
		const losesScores =
			categories.length > 1 && values.seats.some((seat) => seat.scores[row]);
		if (losesScores) setDoomedRow(row);
		else change(removeCategory(row));
	}

	return (
		<Sheet
			open
			title="Score categories"
			onClose={onClose}
			footer={
				<Button
					label="Done"
					variant="primary"
					onPress={() => addTyped() && onClose()}
					className="flex-1"
				/>
			}
		>
			<Text variant="muted">
				They are remembered for your next play of {values.game.name}.
			</Text>
			<View className="gap-2">
				{categories.map((category, row) => (
					<View key={row} className="flex-row gap-2">
						<TextField
							label={`Category ${row + 1}`}
							hideLabel
							maxLength={limits.nameLength}
							value={category}
							onChangeText={(name) => change(renameCategory(row, name))}
							className="flex-1"
						/>
						<IconButton
							outlined
							icon="trash-can-outline"
							tone="muted"
							label={`Remove ${category}`}
							onPress={() => remove(row)}
						/>
					</View>
				))}
				<View className="flex-row gap-2">
					<TextField
						label="New category"
						hideLabel
						placeholder="New category"
						autoFocus
						autoComplete="off"
						enterKeyHint="next"
						blurOnSubmit={false}
						value={typed}
						onChangeText={(name) => {
							setTyped(name);
							setRefusal(undefined);
						}}
						onSubmitEditing={addTyped}
						className="flex-1"
					/>
					<IconButton
						outlined
						icon="plus"
						tone="accent"
						label="Add"
						onPress={addTyped}
					/>
				</View>
				<FieldError message={refusal ?? findCategoryProblem(categories)} />
			</View>
			{doomedRow !== undefined && (
				<Dialog
					open
					title={`Remove ${categories[doomedRow]}?`}
					message="The scores in that row go too."
					confirmLabel="Remove"
					danger
					onConfirm={() => {
						change(removeCategory(doomedRow));
						setDoomedRow(undefined);
					}}
					onClose={() => setDoomedRow(undefined)}
				/>
			)}
		</Sheet>
	);
}
