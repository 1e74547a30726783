import { useEffect, useState } from "react";

function formatElapsedTime(elapsedMs: number): string {
	const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
	const hours = Math.floor(seconds / 3600);
	const minutesAndSeconds = [Math.floor(seconds / 60) % 60, seconds % 60]
		.map((part) => String(part).padStart(2, "0"))
		.join(":");
	return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the time since `startedAt` (epoch ms) as "04:09" or "1:04:09", updated every second. */
export function useElapsedTime(startedAt: number): string {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const interval = setInterval(() => setNow(Date.now()), 1000);
		return () => clearInterval(interval);
	}, []);
	return formatElapsedTime(now - startedAt);
}
