import type { ReactNode } from "react";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useElapsedTime } from "./use-elapsed-time";

export function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
	return (
		<Text tone="accent" className="font-mono-bold text-[16px]">
			{useElapsedTime(startedAt)}
		</Text>
	);
}

interface RunningTimerProps {
	startedAt: number;
	onStop: () => void;
}

export function RunningTimer({
	startedAt,
	onStop,
}: RunningTimerProps): ReactNode {
	const elapsedTime = useElapsedTime(startedAt);
	return (
		<Touchable
			aria-label={`Stop timer at ${elapsedTime}`}
			onPress={onStop}
			className="min-h-11 flex-1 flex-row items-center justify-center gap-2 self-stretch bg-tint"
		>
			<Text tone="accent" className="font-mono-bold text-[16px]">
				{elapsedTime}
			</Text>
			<Icon name="stop" tone="accent" />
		</Touchable>
	);
}
