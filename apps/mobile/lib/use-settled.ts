import { useEffect, useState } from "react";

/** The value once it has stopped changing for a while. */
export function useSettled<Value>(value: Value, waitMs: number): Value {
	const [settled, setSettled] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(value), waitMs);
		return () => clearTimeout(timer);
	}, [value, waitMs]);
	return settled;
}
