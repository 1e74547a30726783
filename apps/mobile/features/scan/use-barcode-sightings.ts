import { useCallback, useRef } from "react";
import { barcode } from "@lidlift/core/scan/schemas";
import { haptic } from "@lidlift/ui/lib/haptics";

const OUT_OF_SIGHT_MS = 5000;

/** A camera reports a code many times a second. This passes it on once each time that it comes into view. */
export function useBarcodeSightings(
	onCode: (code: string) => void,
): (scan: { data: string }) => void {
	const lastSeen = useRef(new Map<string, number>());
	return useCallback(
		({ data }) => {
			const code = barcode.safeParse(data).data;
			if (!code) return;
			const now = performance.now();
			const unseenFor = now - (lastSeen.current.get(code) ?? -Infinity);
			lastSeen.current.set(code, now);
			if (unseenFor < OUT_OF_SIGHT_MS) return;
			haptic("success");
			onCode(code);
		},
		[onCode],
	);
}
