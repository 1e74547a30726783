import { useState, type ReactNode } from "react";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Icon } from "@lidlift/ui/icon";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { getFirstName } from "@/features/people/first-name";
import { describeWins, WinBar } from "@/features/people/win-bar";
import { HeadToHeadDetails } from "./head-to-head-details";
import { useHeadToHead } from "./use-head-to-head";

/** A one-line summary that opens the full record. Renders nothing before the first shared play. */
export function HeadToHeadButton({
	friend,
}: {
	friend: PublicProfile;
}): ReactNode {
	const record = useHeadToHead(friend.id);
	const [isOpen, setOpen] = useState(false);
	const name = getFirstName(friend);
	if (record.playCount === 0) return null;

	return (
		<>
			<Touchable
				aria-label={`Head to head: ${describeWins(record, name)}`}
				onPress={() => setOpen(true)}
				className="min-h-11 flex-row items-center gap-2 border border-line bg-card pl-3 pr-2 web:hover:bg-raised"
			>
				<Icon name="crown" tone="win" size={16} />
				<Text variant="label">You</Text>
				<WinBar record={record} />
				<Text variant="label" numberOfLines={1} className="max-w-[28%]">
					{name}
				</Text>
				<Icon name="chevron-right" tone="muted" />
			</Touchable>
			<Sheet open={isOpen} title="Head to head" onClose={() => setOpen(false)}>
				<HeadToHeadDetails friend={friend} />
			</Sheet>
		</>
	);
}
