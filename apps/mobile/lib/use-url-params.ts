import type { UrlParams } from "@lidlift/core/shelf/filter-params";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";

const SETTLE_MS = 120;

/**
 * The screen's URL parameters as state. A change shows at once and reaches the address a moment
 * later, since that renders every navigator again and browsers ration changes to their history.
 */
export function useUrlParams(): [UrlParams, (changes: UrlParams) => void] {
	const navigation = useNavigation<{
		setParams: (params: UrlParams) => void;
	}>();
	const inAddress = useLocalSearchParams();
	const [unwritten, setUnwritten] = useState<UrlParams | null>(null);

	useEffect(() => {
		if (!unwritten) return;
		const timer = setTimeout(() => {
			navigation.setParams(unwritten);
			setUnwritten((latest) => (latest === unwritten ? null : latest));
		}, SETTLE_MS);
		return () => clearTimeout(timer);
	}, [navigation, unwritten]);

	// Through text, so that equal parameters keep one identity and can key a memo.
	const merged = { ...inAddress, ...unwritten };
	const text = JSON.stringify(merged, Object.keys(merged).sort());
	return [
		useMemo(() => JSON.parse(text) as UrlParams, [text]),
		useCallback(
			(changes) => setUnwritten((earlier) => ({ ...earlier, ...changes })),
			[],
		),
	];
}
