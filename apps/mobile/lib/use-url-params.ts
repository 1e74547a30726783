import {
	useFocusEffect,
	useLocalSearchParams,
	useNavigation,
} from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import type { UrlParams } from "@lidlift/core/shelf/filter-params";

const DEBOUNCE_MS = 120;

/**
 * The screen's URL parameters as state. A change renders at once, but the write to the URL is
 * debounced, since it renders every navigator again and browsers rate-limit history updates.
 */
export function useUrlParams(): [UrlParams, (changes: UrlParams) => void] {
	const navigation = useNavigation<{
		setParams: (params: UrlParams) => void;
		addListener: (type: "tabPress", listener: () => void) => () => void;
	}>();
	const urlParams = useLocalSearchParams();
	const [pendingParams, setPendingParams] = useState<UrlParams | null>(null);

	// If the screen is left first, the write waits for its return: only the current history entry can be updated.
	useFocusEffect(
		useCallback(() => {
			if (!pendingParams) return;
			const timer = setTimeout(() => {
				navigation.setParams(pendingParams);
				setPendingParams((latest) =>
					latest === pendingParams ? null : latest,
				);
			}, DEBOUNCE_MS);
			return () => clearTimeout(timer);
		}, [navigation, pendingParams]),
	);

	// Serialized, so that equal parameters keep one identity and can key a memo.
	const merged = { ...urlParams, ...pendingParams };
	const json = JSON.stringify(merged, Object.keys(merged).sort());
	const params = useMemo(() => JSON.parse(json) as UrlParams, [json]);

	// A tap on the native tab bar clears that tab's parameters, so they are written again.
	useEffect(
		() => navigation.addListener("tabPress", () => setPendingParams(params)),
		[navigation, params],
	);

	return [
		params,
		useCallback(
			(changes) =>
				setPendingParams((previous) => ({ ...previous, ...changes })),
			[],
		),
	];
}
