import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
	createRoundCategories,
	isRoundSheet,
} from "@lidlift/core/plays/round-sheet";
import { PLAIN_SCORE } from "@lidlift/core/plays/scores";
import { isPlainSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { hasRowScores } from "@lidlift/forms/play/cells";
import { replaceSheet } from "@lidlift/forms/play/score-steps";
import { Dialog } from "@lidlift/ui/dialog";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { useReadySheet } from "../use-ready-sheet";
import { CategoriesSheet } from "./categories-sheet";
import type { ScoringProps } from "./use-score-pad";

const LAYOUT_OPTIONS = [
	{ value: "total", label: "Totals only", hint: "One score for each player" },
	{
		value: "categories",
		label: "By category",
		hint: "Rows that add up to the total",
	},
	{ value: "rounds", label: "By round", hint: "With a running total" },
] as const;
type Layout = (typeof LAYOUT_OPTIONS)[number]["value"];

function getLayout(categories: string[]): Layout {
	if (isRoundSheet(categories)) return "rounds";
	return isPlainSheet(categories) ? "total" : "categories";
}

/** Edits the rows of the score sheet, or replaces them with another layout. */
export function SheetActions({ form, pad }: ScoringProps): ReactNode {
	const { values, change } = form;
	const [sheet, setSheet] = useState<"layout" | "categories">();
	const [unconfirmedLayout, setUnconfirmedLayout] = useState<Layout>();
	const layout = getLayout(values.categories);
	const readySheet = useReadySheet(values);
	const readyRows = readySheet?.categories.length
		? [
				...new Set([
					...readySheet.categories,
					...readySheet.expansionCategories,
				]),
			]
		: undefined;
	const isReadySheet =
		layout === "rounds"
			? Boolean(readySheet?.rounds)
			: readyRows?.join() === values.categories.join();

	function openSheet(name: typeof sheet) {
		pad.close();
		setSheet(name);
	}

	function applyLayout(next: Layout) {
		setUnconfirmedLayout(undefined);
		const rows = {
			total: [PLAIN_SCORE],
			categories: readyRows,
			rounds: createRoundCategories(1),
		}[next];
		change(replaceSheet(rows ?? [PLAIN_SCORE]));
		if (!rows) setSheet("categories");
	}

	function requestLayout(next: Layout) {
		if (next === layout) return;
		if (layout !== "total" && values.seats.some(hasRowScores))
			setUnconfirmedLayout(next);
		else applyLayout(next);
	}

	return (
		<>
			{isReadySheet && (
				<Text variant="muted" className="text-[13px]">
					Ready sheet, model-compiled. Check it against your rulebook.
				</Text>
			)}
			<View className="flex-row flex-wrap items-center justify-between">
				<TextButton
					label={
						LAYOUT_OPTIONS.find(({ value }) => value === layout)?.label ?? ""
					}
					tone="muted"
					dropdown
					onPress={() => openSheet("layout")}
				/>
				{layout !== "rounds" && (
					<TextButton
						label="Category"
						aria-label="Add or change a category"
						icon="plus"
						onPress={() => openSheet("categories")}
					/>
				)}
			</View>
			<OptionSheet
				open={sheet === "layout"}
				title="Score sheet"
				options={LAYOUT_OPTIONS}
				value={layout}
				onChange={requestLayout}
				onClose={() =>
					setSheet((current) => (current === "layout" ? undefined : current))
				}
			/>
			{sheet === "categories" && (
				<CategoriesSheet form={form} onClose={() => setSheet(undefined)} />
			)}
			{unconfirmedLayout && (
				<Dialog
					open
					title="Change the score sheet?"
					message="Each player keeps their total. The scores in each row are removed."
					confirmLabel="Change sheet"
					danger
					onConfirm={() => applyLayout(unconfirmedLayout)}
					onClose={() => setUnconfirmedLayout(undefined)}
				/>
			)}
		</>
	);
}
