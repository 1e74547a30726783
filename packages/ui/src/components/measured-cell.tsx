import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Sends layout events to the current `onLayout` only. They are asynchronous, and FlashList's handler for an index
 * that was removed meanwhile throws "not enough layouts" (Shopify/flash-list#2291).
 */
export function MeasuredCell({ onLayout, ...props }: ViewProps): ReactNode {
	const handlerRef = useRef(onLayout);
	useLayoutEffect(() => {
		handlerRef.current = onLayout;
		return () => {
			handlerRef.current = undefined;
		};
	}, [onLayout]);
	return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
