import type { ReactNode } from "react";
import { View } from "react-native";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { Unloaded } from "@/features/rules/unloaded";
import { useCorrections } from "../import-queries";
import { CorrectionCard } from "./correction-card";
import { useDecideCorrections } from "./use-decide-corrections";

function BulkActions({ jobId }: { jobId: string }): ReactNode {
	const { mutate, isPending, variables } = useDecideCorrections(jobId);
	return (
		<View className="flex-row gap-2">
			{(["apply", "dismiss"] as const).map((action) => (
				<Button
					key={action}
					label={action === "apply" ? "Apply all" : "Ignore all"}
					busy={isPending && variables.action === action}
					disabled={isPending && variables.action !== action}
					onPress={() => mutate({ action })}
					className="flex-1"
				/>
			))}
		</View>
	);
}

export function CorrectionList({ job }: { job: ImportJob }): ReactNode {
	const { id, correctionCount } = job;
	const query = useCorrections(id);
	if (correctionCount === 0 && !query.data?.length) return null;
	return (
		<View className="gap-3">
			<SectionLabel>
				{correctionCount > 0
					? `${plural(correctionCount, "correction")} to review`
					: "Corrections"}
			</SectionLabel>
			<Text variant="muted">
				{job.source === "bgg" ? "BoardGameGeek" : "This file"} differs from what
				you imported earlier. Nothing changes until you apply it, and what you
				edited here always stays.
			</Text>
			{correctionCount > 1 && <BulkActions jobId={id} />}
			{query.data?.map((correction) => (
				<CorrectionCard
					key={correction.id}
					jobId={id}
					correction={correction}
				/>
			))}
			{(!query.data || query.isError) && <Unloaded sources={[query]} />}
			{query.hasNextPage && (
				<Button
					label="Show more"
					variant="ghost"
					busy={query.isFetchingNextPage}
					onPress={() => void query.fetchNextPage()}
				/>
			)}
		</View>
	);
}
