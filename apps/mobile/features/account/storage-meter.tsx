import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatBytes } from "@lidlift/core/format-bytes";
import { tiers } from "@lidlift/core/limits";
import {
	storageRoutes,
	type StorageUsage,
	type StoredFileKind,
} from "@lidlift/core/storage/routes";
import { NoConnection } from "@lidlift/sync/api-client";
import { ProgressBar } from "@lidlift/ui/progress-bar";
import { Skeleton } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { api } from "@/lib/api";
import { RowGroup } from "./row-group";

const KIND_LABELS: Record<StoredFileKind, string> = {
	photos: "Score photos",
	rulebooks: "Rulebooks",
	covers: "Cover photos",
};

const NEARLY_FULL_SHARE = 0.9;

function UsageDetails({ usedBytes, maxBytes, kinds }: StorageUsage): ReactNode {
	const isNearlyFull = usedBytes >= maxBytes * NEARLY_FULL_SHARE;
	const memberBytes = tiers.member.storageBytes;
	return (
		<>
			<Text className="font-medium" tone={isNearlyFull ? "danger" : undefined}>
				{`${formatBytes(usedBytes)} of ${formatBytes(maxBytes)} used`}
			</Text>
			<ProgressBar
				label="Storage used"
				value={usedBytes}
				max={maxBytes}
				tone={isNearlyFull ? "danger" : "accent"}
			/>
			{kinds
				.filter((usage) => usage.usedBytes > 0)
				.map((usage) => (
					<View
						key={usage.kind}
						className="flex-row flex-wrap justify-between gap-x-3"
					>
						<Text variant="muted">
							{KIND_LABELS[usage.kind] ?? "Other files"}
						</Text>
						<Text variant="muted">{formatBytes(usage.usedBytes)}</Text>
					</View>
				))}
			<Text variant="muted">Only files count, never your shelf or plays.</Text>
			{isNearlyFull && maxBytes < memberBytes && (
				<TextButton
					label={`Get ${formatBytes(memberBytes)}`}
					icon="star-four-points"
					href="/membership"
					className="-mb-2 self-start"
				/>
			)}
		</>
	);
}

function UsageContent(): ReactNode {
	const { data, error, refetch } = useQuery({
		queryKey: ["storage"],
		queryFn: () => api.call(storageRoutes.getStorageUsage, {}),
		subscribed: useIsFocused(),
	});
	if (data) return <UsageDetails {...data} />;
	if (!error) return <Skeleton className="h-16" />;
	return (
		<View className="flex-row items-center gap-3">
			<Text variant="muted" className="flex-1">
				{error instanceof NoConnection
					? "Connect to see your storage."
					: "Your storage couldn't be loaded."}
			</Text>
			<TextButton label="Check again" onPress={() => void refetch()} />
		</View>
	);
}

export function StorageMeter(): ReactNode {
	return (
		<RowGroup label="Storage">
			<View className="gap-2 border-b border-line pb-3 pt-2">
				<UsageContent />
			</View>
		</RowGroup>
	);
}
