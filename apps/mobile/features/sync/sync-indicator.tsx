import { useEffect, useState, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { plural } from "@lidlift/core/words";
import { Icon, type IconName } from "@lidlift/ui/icon";
import type { Tone } from "@lidlift/ui/lib/colors";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useOnline } from "@/lib/library/use-online";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { useLostEdits } from "./use-lost-edits";

interface Sign {
	icon: IconName;
	tone: Tone;
	label: string;
	count: number;
}

const USUAL_SYNC_MS = 1500;

/** An edit that goes straight through should not make the header flicker. */
function useOverdue(isWaiting: boolean): boolean {
	const [overdue, setOverdue] = useState(false);
	useEffect(() => {
		if (!isWaiting) return;
		const timer = setTimeout(() => setOverdue(true), USUAL_SYNC_MS);
		return () => {
			clearTimeout(timer);
			setOverdue(false);
		};
	}, [isWaiting]);
	return isWaiting && overdue;
}

function useSign(): Sign | null {
	const { waiting, refused } = useSyncStatus();
	const online = useOnline();
	const overdue = useOverdue(waiting > 0);
	const queued = `${formatCount(waiting)} waiting`;
	const lostCount = useLostEdits()?.length;
	if (lostCount)
		return {
			icon: "backup-restore",
			tone: "danger",
			label: `${plural(lostCount, "change")} to send again`,
			count: lostCount,
		};
	if (refused) {
		const label = `Couldn't sync ${plural(refused, "change")}`;
		return {
			icon: "cloud-alert-outline",
			tone: "danger",
			label,
			count: refused,
		};
	}
	if (!online) {
		const label = waiting ? `Offline, ${queued}` : "Offline";
		return { icon: "cloud-off-outline", tone: "muted", label, count: waiting };
	}
	return overdue
		? {
				icon: "cloud-upload-outline",
				tone: "accent",
				label: queued,
				count: waiting,
			}
		: null;
}

/** For a tab's header. It draws nothing while all is well. */
export function SyncIndicator(): ReactNode {
	const sign = useSign();
	const wide = useWide();
	if (!sign) return null;
	const { icon, tone, label, count } = sign;
	return (
		<Touchable
			href="/sync"
			aria-label={label}
			className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 px-1.5 web:hover:bg-raised"
		>
			<Icon name={icon} tone={tone} />
			{wide || count ? (
				<Text variant="label" tone={tone}>
					{wide ? label : formatCount(count)}
				</Text>
			) : null}
		</Touchable>
	);
}
