import type { ReactNode } from "react";
import { View } from "react-native";
import { tiers } from "@lidlift/core/limits";
import { describeReset, isSpent } from "@lidlift/core/rules/quota";
import type { Quota } from "@lidlift/core/rules/schemas";
import { Card } from "@lidlift/ui/card";
import { cn } from "@lidlift/ui/lib/cn";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";

const MOST_CELLS = 20;

/** A cell for each question, or for each ten of a member's. */
function QuotaCells({
	remaining,
	total,
}: {
	remaining: number;
	total: number;
}): ReactNode {
	const cells = Math.min(total, MOST_CELLS);
	const filled = (remaining / total) * cells;
	return (
		<View
			aria-hidden
			className={cn("flex-row", cells < MOST_CELLS ? "gap-1.5" : "gap-[3px]")}
		>
			{Array.from({ length: cells }, (_, index) => (
				<View key={index} className="h-3 flex-1 bg-line">
					<View
						className="h-full bg-accent"
						style={{
							width: `${Math.min(1, Math.max(0, filled - index)) * 100}%`,
						}}
					/>
				</View>
			))}
		</View>
	);
}

export function QuotaCard({ quota }: { quota: Quota }): ReactNode {
	if (!quota.hasEngine) {
		return (
			<Notice
				icon="text-search"
				tone="accent"
				title="Ask as often as you like"
				message="Here you get the rulebook's own passages with their pages, so no question is counted."
			/>
		);
	}
	const total = tiers[quota.tier].questionsPerMonth;
	const spent = isSpent(quota);
	return (
		<Card className="gap-2.5">
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text variant="muted">
					<Text variant="figure" tone={spent ? "text" : "accent"}>
						{quota.remaining}
					</Text>
					{` of ${total} questions left`}
				</Text>
				<Text variant="mono">Resets {describeReset(quota)}</Text>
			</View>
			<QuotaCells remaining={quota.remaining} total={total} />
			{spent && quota.tier === "free" && (
				<TextButton
					label={`Get ${tiers.member.questionsPerMonth} a month`}
					icon="star-four-points"
					href="/membership?feature=questions"
					className="-mb-2 self-start"
				/>
			)}
		</Card>
	);
}
