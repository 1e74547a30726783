import type { ReactNode } from "react";
import { EMPTY_FILTER } from "@lidlift/core/stats/play-filter";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import type { PlaysViewProps } from "@/features/plays/use-plays-params";

export function NoMatchingPlays({
	change,
}: Pick<PlaysViewProps, "change">): ReactNode {
	return (
		<EmptyState
			icon="calendar-blank-outline"
			title="No plays to count"
			message="Try another period, or fewer filters."
		>
			<Button label="Clear filters" onPress={() => change(EMPTY_FILTER)} />
		</EmptyState>
	);
}
