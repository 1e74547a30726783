import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { ImportJob, ImportStep } from "@lidlift/core/imports/job-schemas";
import { Card } from "@lidlift/ui/card";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { ProgressBar } from "@lidlift/ui/progress-bar";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";

type StepState = "done" | "running" | "failed" | "pending";

interface StepView extends Partial<Omit<ImportStep, "name">> {
	label: string;
	state: StepState;
}

const STEP_LABELS: Record<ImportStep["name"], string> = {
	read: "Reading the file",
	games: "Games, wishlist and ratings",
	plays: "Plays",
	photos: "Score photos",
};

const MARKERS: Record<StepState, { className: string; content: ReactNode }> = {
	done: {
		className: "border-primary bg-primary",
		content: <Icon name="check" tone="white" label="Done" />,
	},
	running: {
		className: "border-accent bg-tint",
		content: <Spinner label="In progress" />,
	},
	failed: {
		className: "border-danger",
		content: <Icon name="close" tone="danger" label="Failed" />,
	},
	pending: { className: "border-dashed border-muted", content: null },
};

function getStepViews({
	source,
	state,
	steps,
	preview,
}: ImportJob): StepView[] {
	// The steps of a file are unknown until it has been parsed.
	const expectedNames: ImportStep["name"][] =
		source === "bgg" ? ["read", "games", "plays"] : ["read"];
	const names = new Set([...expectedNames, ...steps.map((step) => step.name)]);
	const currentIndex = Math.max(0, steps.length - 1);

	function getState(index: number): StepState {
		if (index < currentIndex) return "done";
		if (index > currentIndex) return "pending";
		return state === "failed" ? "failed" : "running";
	}

	const views = [...names].map((name, index) => ({
		...steps.find((step) => step.name === name),
		label:
			source === "bgg" && name === "read"
				? "Asking BoardGameGeek"
				: STEP_LABELS[name],
		state: getState(index),
	}));
	return [
		...views,
		{ label: preview ? "Preview" : "Summary", state: "pending" },
	];
}

function StepRow({
	step,
	isLast,
}: {
	step: StepView;
	isLast: boolean;
}): ReactNode {
	const { label, state, done = 0, total, note } = step;
	const marker = MARKERS[state];
	return (
		<View role="listitem" className="flex-row gap-3">
			<View className="items-center">
				<View
					className={cn(
						"h-8 w-8 items-center justify-center border",
						marker.className,
					)}
				>
					{marker.content}
				</View>
				{!isLast && (
					<View
						className={cn(
							"min-h-6 w-0.5 flex-1",
							state === "done" ? "bg-primary" : "bg-line",
						)}
					/>
				)}
			</View>
			<View className={cn("flex-1 gap-2 pt-1", !isLast && "pb-5")}>
				<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text
						tone={state === "pending" ? "muted" : "text"}
						className="shrink font-medium"
					>
						{label}
					</Text>
					{total ? (
						<Text variant="mono">
							{formatCount(done)} of {formatCount(total)}
						</Text>
					) : null}
				</View>
				{total ? <ProgressBar label={label} value={done} max={total} /> : null}
				{note && state === "running" ? (
					<Text variant="muted">{note}</Text>
				) : null}
			</View>
		</View>
	);
}

export function ProgressList({ job }: { job: ImportJob }): ReactNode {
	const steps = getStepViews(job);
	return (
		<Card role="list" aria-label="Progress" className="gap-0 p-4">
			{steps.map((step, index) => (
				<StepRow
					key={step.label}
					step={step}
					isLast={index === steps.length - 1}
				/>
			))}
		</Card>
	);
}
