import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { SkipGroup } from "@lidlift/core/imports/job-schemas";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { PagedList } from "./paged-list";

/** Groups with at most this many names start expanded. */
const AUTO_EXPAND_LIMIT = 3;

function SkipGroupRow({ group }: { group: SkipGroup }): ReactNode {
	const [isExpanded, setIsExpanded] = useState(
		group.names.length <= AUTO_EXPAND_LIMIT,
	);
	const listedCount = group.names.reduce((sum, { count }) => sum + count, 0);
	return (
		<View className="border-b border-line">
			<ListRow
				title={group.reason}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
				className="border-b-0"
				trailing={
					<>
						<Text variant="mono">{formatCount(group.count)}</Text>
						<Icon
							name={isExpanded ? "chevron-up" : "chevron-down"}
							tone="muted"
						/>
					</>
				}
			/>
			{isExpanded && (
				<View className="mb-3 gap-1.5 border-l-2 border-line pl-3">
					<PagedList
						items={group.names}
						omittedCount={group.count - listedCount}
						renderItem={({ name, count }) => (
							<Text key={name} variant="muted">
								{count > 1 ? `${name} × ${formatCount(count)}` : name}
							</Text>
						)}
					/>
				</View>
			)}
		</View>
	);
}

export function SkippedList({ groups }: { groups: SkipGroup[] }): ReactNode {
	if (groups.length === 0) return null;
	return (
		<View>
			<SectionLabel>Why some were skipped</SectionLabel>
			{groups.map((group) => (
				<SkipGroupRow key={group.reason} group={group} />
			))}
		</View>
	);
}
