import { useCallback, useMemo, useState } from "react";
import { haptic } from "@lidlift/ui/lib/haptics";
import { useHardwareBack } from "@lidlift/ui/lib/use-hardware-back";

export interface Selection {
	/** Null while not selecting. */
	ids: ReadonlySet<string> | null;
	select: (ids: readonly string[] | null) => void;
	toggle: (id: string) => void;
}

export function useSelection(): Selection {
	const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
	useHardwareBack(ids ? () => setIds(null) : undefined);

	const toggle = useCallback((id: string) => {
		haptic();
		setIds((earlier) => {
			const next = new Set(earlier);
			if (!next.delete(id)) next.add(id);
			return next;
		});
	}, []);

	return useMemo(
		() => ({
			ids,
			toggle,
			select: (chosen) => setIds(chosen && new Set(chosen)),
		}),
		[ids, toggle],
	);
}
