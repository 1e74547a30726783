import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import { formatDate, formatDecimal } from "@lidlift/core/formats";
import type {
	Correction,
	CorrectionDecision,
	FieldChange,
} from "@lidlift/core/imports/correction-schemas";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { Labelled } from "@lidlift/ui/labelled";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { useDecideCorrections } from "./use-decide-corrections";

const BADGES: Record<Correction["state"], ReactNode> = {
	pending: null,
	applied: <Badge label="Applied" icon="check" tone="friend" />,
	added: <Badge label="Added" icon="plus" tone="friend" />,
	dismissed: <Badge label="Ignored" />,
	outdated: <Badge label="Outdated" />,
};

function formatValue(value: FieldChange["before"], isDate = false): string {
	if (value === null) return "None";
	if (typeof value === "number") return formatDecimal(value);
	return isDate ? formatDate(value, "long") : value;
}

function ChangeRow({ change }: { change: FieldChange }): ReactNode {
	const before = formatValue(change.before, change.isDate);
	const after = formatValue(change.after, change.isDate);
	return (
		<View
			accessible
			role="group"
			aria-label={`${change.label}: from ${before} to ${after}`}
			className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-line py-2"
		>
			<Text variant="muted" className="shrink">
				{change.label}
			</Text>
			<View className="shrink flex-row flex-wrap items-center gap-x-2">
				<Text tone="muted" className="shrink line-through">
					{before}
				</Text>
				<Icon name="arrow-right" tone="muted" size={16} />
				<Text className="shrink font-semibold">{after}</Text>
			</View>
		</View>
	);
}

interface CorrectionCardProps {
	jobId: string;
	correction: Correction;
}

export function CorrectionCard({
	jobId,
	correction,
}: CorrectionCardProps): ReactNode {
	const { id, kind, gameName, playedOn, changes, changeCount, state, canAdd } =
		correction;
	const today = useToday();
	const decide = useDecideCorrections(jobId);
	const getActionProps = (action: CorrectionDecision["action"]) => ({
		busy: decide.isPending && decide.variables.action === action,
		onPress: () => {
			if (!decide.isPending) decide.mutate({ action, ids: [id] });
		},
	});
	return (
		<Card role="group" aria-label={`Correction to ${gameName}`}>
			<View className="flex-row items-center gap-3">
				<Cover name={gameName} size={40} />
				<Labelled
					label={gameName}
					hint={
						kind === "play"
							? describeDay(playedOn, today)
							: "In your collection"
					}
				/>
				{BADGES[state]}
			</View>
			<View>
				{changes.map((change, index) => (
					<ChangeRow key={index} change={change} />
				))}
			</View>
			{changeCount > changes.length && (
				<Text variant="muted">
					And {plural(changeCount - changes.length, "more change")}
				</Text>
			)}
			{state === "outdated" && (
				<Text variant="muted">
					Not applied: you have changed this since, or imported it again.
				</Text>
			)}
			{(state === "pending" || state === "dismissed") && (
				<View className="flex-row flex-wrap gap-2">
					<Button
						label="Apply"
						icon="check"
						size="small"
						{...getActionProps("apply")}
					/>
					{/* Stays in the row, so that a second tap cannot reach the next button. */}
					<Button
						label="Ignore"
						size="small"
						disabled={state === "dismissed"}
						{...getActionProps("dismiss")}
					/>
					{canAdd && (
						<Button
							label="It's another play"
							size="small"
							variant="ghost"
							{...getActionProps("add")}
						/>
					)}
				</View>
			)}
		</Card>
	);
}
