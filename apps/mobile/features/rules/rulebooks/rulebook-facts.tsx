import type { ReactNode } from "react";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";

const STATUSES = {
	processing: { label: "Processing", tone: "muted" },
	ready: { label: "Ready", tone: "accent" },
	failed: { label: "Failed", tone: "danger" },
} as const;

/** "Ready · 12 pages · from Maya". */
export function RulebookFacts({
	rulebook: { status, pages, uploadedBy },
}: {
	rulebook: Rulebook;
}): ReactNode {
	const housemate = useLibrary(({ account, people }) =>
		uploadedBy === account.profile.id ? undefined : people.get(uploadedBy),
	);
	const { label, tone } = STATUSES[status];
	return (
		<Text variant="mono">
			<Text variant="mono" tone={tone}>
				{label}
			</Text>
			{` · ${plural(pages, "page")}`}
			{housemate && (
				<Text
					variant="mono"
					tone="friend"
				>{` · from ${housemate.displayName}`}</Text>
			)}
		</Text>
	);
}
