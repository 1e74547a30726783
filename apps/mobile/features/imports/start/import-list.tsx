import type { ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import {
	isUnderWay,
	type ImportHeadline,
} from "@lidlift/core/imports/job-schemas";
import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Spinner } from "@lidlift/ui/spinner";
import { useToday } from "@/lib/use-today";
import { formatCounts } from "../format-counts";
import { SOURCES } from "../sources";

function formatOutcome(job: ImportHeadline): string {
	if (isUnderWay(job))
		return job.preview ? "Getting your preview" : "Importing";
	if (job.state === "failed") return "Didn't finish";
	if (job.preview) return "Ready for you to check";
	if (job.correctionCount > 0)
		return `${plural(job.correctionCount, "correction")} to review`;
	return formatCounts(job.counts) || "Nothing new";
}

interface ImportListProps {
	title: string;
	imports: ImportHeadline[];
}

export function ImportList({ title, imports }: ImportListProps): ReactNode {
	const today = useToday();
	if (imports.length === 0) return null;
	return (
		<View className="pt-2">
			<SectionLabel>{title}</SectionLabel>
			{imports.map((job) => (
				<ListRow
					key={job.id}
					href={`/imports/${job.id}`}
					icon={
						job.state === "failed"
							? "alert-circle-outline"
							: SOURCES[job.source].icon
					}
					title={job.name}
					subtitle={`${formatOutcome(job)} · ${describeMoment(Date.parse(job.createdAt), today)}`}
					trailing={isUnderWay(job) ? <Spinner /> : undefined}
				/>
			))}
		</View>
	);
}
