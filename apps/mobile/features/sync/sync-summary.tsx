import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Icon, type IconName } from "@lidlift/ui/icon";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { useOnline } from "@/lib/library/use-online";
import { usePull } from "@/lib/library/use-pull";
import { useReplicaState } from "@/lib/library/use-replica";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { useToday } from "@/lib/use-today";

interface SummaryContent {
	icon: IconName;
	tone: Tone;
	title: string;
	message: string;
}

function useSummaryContent(): SummaryContent {
	const { waiting, refused } = useSyncStatus();
	const isOnline = useOnline();
	const syncError = useReplicaState((state) => state.syncError);
	const hasLoadedPlays = useReplicaState(({ loaded }) => loaded.plays);
	const isStorageFull = useReplicaState((state) => state.isStorageFull);
	if (!isOnline)
		return {
			icon: "cloud-off-outline",
			tone: "muted",
			title: "You're offline",
			message:
				"Carry on. Your changes are saved on this device, and sync once you're connected.",
		};
	if (syncError)
		return {
			icon: "cloud-alert-outline",
			tone: "win",
			title: "Syncing is held up",
			message: `Your changes are safe on this device. ${syncError.message}`,
		};
	if (waiting || !hasLoadedPlays)
		return {
			icon: "cloud-sync-outline",
			tone: "accent",
			title: "Syncing",
			message: "You can keep using Lidlift meanwhile.",
		};
	if (refused)
		return {
			icon: "cloud-alert-outline",
			tone: "danger",
			title: `${plural(refused, "change needs", "changes need")} you`,
			message: "Everything else is synced.",
		};
	if (isStorageFull)
		return {
			icon: "cloud-check-outline",
			tone: "win",
			title: "Everything is synced",
			message:
				"But this device has no room for a full copy. Free some space to use Lidlift with no connection.",
		};
	return {
		icon: "cloud-check-outline",
		tone: "friend",
		title: "Everything is synced",
		message:
			"Your shelf and plays are on this device too, so they work with no connection.",
	};
}

export function SyncSummary(): ReactNode {
	const today = useToday();
	const { icon, tone, title, message } = useSummaryContent();
	const lastSyncedAt = useReplicaState((state) => state.lastSyncedAt);
	const sync = useMutation({ mutationFn: usePull() });
	return (
		<Card className="gap-3 p-4">
			<View className="flex-row items-center gap-3.5">
				<View className="h-14 w-14 items-center justify-center bg-raised">
					<Icon name={icon} tone={tone} size={28} />
				</View>
				<View aria-live="polite" className="flex-1 gap-0.5">
					<Text variant="heading">{title}</Text>
					<Text variant="muted">{message}</Text>
				</View>
			</View>
			<View className="flex-row items-center gap-3 border-t border-line pt-3">
				<View className="flex-1">
					<Text variant="label">Last synced</Text>
					<Text>
						{lastSyncedAt ? describeMoment(lastSyncedAt, today) : "Not yet"}
					</Text>
				</View>
				<Button
					label="Sync now"
					icon="sync"
					variant="primary"
					busy={sync.isPending}
					onPress={() => sync.mutate()}
				/>
			</View>
		</Card>
	);
}
