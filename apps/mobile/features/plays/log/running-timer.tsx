import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useEffect, useState, type ReactNode } from "react";

interface RunningTimerProps {
	startedAt: number;
	onStop: () => void;
}

/** "04:09", and "1:04:09" after an hour. */
function clockFace(elapsedMs: number): string {
	const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
	const hours = Math.floor(seconds / 3600);
	const rest = [Math.floor(seconds / 60) % 60, seconds % 60]
		.map((part) => String(part).padStart(2, "0"))
		.join(":");
	return hours > 0 ? `${hours}:${rest}` : rest;
}

export function RunningTimer({
	startedAt,
	onStop,
}: RunningTimerProps): ReactNode {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const ticks = setInterval(() => setNow(Date.now()), 1000);
		return () => clearInterval(ticks);
	}, []);
	const face = clockFace(now - startedAt);
	return (
		<Touchable
			aria-label={`Stop timer at ${face}`}
			onPress={onStop}
			className="min-h-11 flex-1 flex-row items-center justify-center gap-2 self-stretch bg-tint"
		>
			<Text tone="accent" className="font-mono-bold text-[16px]">
				{face}
			</Text>
			<Icon name="stop" tone="accent" />
		</Touchable>
	);
}
