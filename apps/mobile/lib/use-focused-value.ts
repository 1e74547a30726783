import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value` while the screen is focused, and otherwise the last value that it had while focused. */
export function useFocusedValue<Value>(value: Value): Value {
	const isFocused = useIsFocused();
	const [lastValue, setLastValue] = useState(value);
	if (isFocused && lastValue !== value) setLastValue(value);
	return isFocused ? value : lastValue;
}
