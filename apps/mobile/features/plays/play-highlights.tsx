import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	listPlayHighlights,
	type PlayHighlight,
} from "@lidlift/core/stats/play-highlights";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";

const ICONS: Record<PlayHighlight["kind"], { name: IconName; tone: Tone }> = {
	record: { name: "trophy-outline", tone: "win" },
	streak: { name: "fire", tone: "win" },
	headToHead: { name: "sword-cross", tone: "friend" },
	challenge: { name: "grid", tone: "accent" },
	playCount: { name: "dice-multiple-outline", tone: "accent" },
};

const COMPACT_ROW_COUNT = 2;

/** What `play` changed: records, streaks and tallies. */
export function PlayHighlights({
	play,
	isCompact,
}: {
	play: Play;
	isCompact?: boolean;
}): ReactNode {
	const library = useLibrary();
	const { ready } = useLoadState("plays");
	const highlights = useMemo(
		() => (ready ? listPlayHighlights(play, library) : []),
		[ready, play, library],
	);
	return (
		<View>
			{highlights
				.slice(0, isCompact ? COMPACT_ROW_COUNT : undefined)
				.map(({ kind, text }) => (
					<View
						key={kind}
						className={cn(
							"flex-row items-center",
							isCompact ? "gap-2" : "min-h-12 gap-3 border-b border-line py-2",
						)}
					>
						<Icon {...ICONS[kind]} size={isCompact ? 16 : 22} />
						<Text
							variant={isCompact ? "muted" : "body"}
							tone="text"
							numberOfLines={isCompact ? 1 : undefined}
							className="flex-1"
						>
							{text}
						</Text>
					</View>
				))}
		</View>
	);
}
