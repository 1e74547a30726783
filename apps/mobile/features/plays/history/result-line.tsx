import type { ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeResult } from "@lidlift/core/stats/describe-result";
import { Icon, type IconName } from "@lidlift/ui/icon";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

interface SmallLineProps {
	icon?: IconName;
	iconTone?: Tone;
	tone?: Tone;
	children: string;
}

export function SmallLine({
	icon,
	tone = "muted",
	iconTone = tone,
	children,
}: SmallLineProps): ReactNode {
	const text = (
		<Text
			tone={tone}
			numberOfLines={1}
			className="shrink text-[13px] leading-[18px]"
		>
			{children}
		</Text>
	);
	if (!icon) return text;
	return (
		<View className="max-w-full flex-row items-center gap-1">
			<Icon name={icon} tone={iconTone} size={14} />
			{text}
		</View>
	);
}

export function ResultLine({ play }: { play: Play }): ReactNode {
	const people = useLibrary((library) => library.people);
	const { profile } = useSession();
	const hasWinner =
		!play.unfinished && play.participants.some((seat) => seat.isWinner);
	return (
		<SmallLine icon={hasWinner ? "crown" : undefined} iconTone="win">
			{describeResult(play, people, profile.id)}
		</SmallLine>
	);
}
