import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import { plural } from "@lidlift/core/words";
import { cn } from "@lidlift/ui/lib/cn";
import { StatCells } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";

function BreakdownBar({ job }: { job: ImportJob }): ReactNode {
	const { owned, wishlist, plays, ratings, rulebooks, questions } = job.counts;
	const savedCounts = {
		rating: ratings,
		rulebook: rulebooks,
		"rules question": questions,
	};
	const segments = [
		{
			count: owned,
			label: `${formatCount(owned)} owned`,
			className: "bg-primary",
		},
		{
			count: wishlist,
			label: `${formatCount(wishlist)} on the wishlist`,
			className: "border border-accent bg-tint",
		},
		{
			count: plays,
			label: plural(plays, "play"),
			className: "bg-accent opacity-60",
		},
		{
			count: job.skipped,
			label: `${formatCount(job.skipped)} skipped`,
			className: "border border-dashed border-muted",
		},
	].filter((segment) => segment.count > 0);
	return (
		<View className="gap-2">
			<View aria-hidden className="h-7 flex-row gap-0.5">
				{segments.map(({ count, label, className }) => (
					<View
						key={label}
						style={{ flexGrow: count }}
						className={cn("min-w-1.5", className)}
					/>
				))}
			</View>
			<View className="flex-row flex-wrap gap-x-4 gap-y-1">
				{segments.map(({ label, className }) => (
					<View key={label} className="flex-row items-center gap-1.5">
						<View className={cn("h-3 w-3", className)} />
						<Text variant="muted">{label}</Text>
					</View>
				))}
				{Object.entries(savedCounts).map(
					([noun, count = 0]) =>
						count > 0 && (
							<Text key={noun} variant="muted">
								{plural(count, noun)} saved
							</Text>
						),
				)}
			</View>
		</View>
	);
}

export function JobTotals({ job }: { job: ImportJob }): ReactNode {
	return (
		<View role="group" aria-label="Totals" className="gap-4">
			<StatCells
				cells={[
					{ label: "Added", value: formatCount(job.added), tone: "accent" },
					{ label: "Skipped", value: formatCount(job.skipped) },
					{ label: "Unmatched", value: formatCount(job.unmatchedCount) },
				]}
			/>
			<BreakdownBar job={job} />
		</View>
	);
}
