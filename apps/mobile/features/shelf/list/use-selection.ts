import { haptic } from "@lidlift/ui/lib/haptics";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface Selection {
	/** Null while not selecting. */
	ids: ReadonlySet<string> | null;
	select: (ids: readonly string[] | null) => void;
	toggle: (id: string) => void;
}

export function useSelection(): Selection {
	const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
	const selecting = ids !== null;

	useFocusEffect(
		useCallback(() => {
			if (!selecting || Platform.OS !== "android") return;
			const back = BackHandler.addEventListener("hardwareBackPress", () => {
				setIds(null);
				return true;
			});
			return () => back.remove();
		}, [selecting]),
	);

	const toggle = useCallback((id: string) => {
		haptic();
		setIds((earlier) => {
			const next = new Set(earlier);
			if (!next.delete(id)) next.add(id);
			return next;
		});
	}, []);

	return { ids, toggle, select: (chosen) => setIds(chosen && new Set(chosen)) };
}
